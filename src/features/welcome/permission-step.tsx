import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '@/core/domain/format';
import type { LocalTime } from '@/core/domain/local-date';
import { useAppState } from '@/core/store/store-context';
import { PetFace } from '@/features/pet';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { sizes, spacing } from '@/ui/theme';
import { StepQuestion } from './step-question';
import { SAMPLE_RUNDOWN_LINE } from './welcome-lines';

interface PermissionStepProps {
  petName: string;
  rundownTime: LocalTime;
}

export function PermissionStep({ petName, rundownTime }: PermissionStepProps): ReactElement {
  const timeText = useAppState((state) => formatTime(rundownTime, state.locale));
  return (
    <StepQuestion
      title="May I say hello?"
      description="Your rundown, your reminders and a kind word now and then. I never nag."
    >
      <Card accessible accessibilityHint="An example notification" style={styles.notification}>
        <PetFace mood="happy" size={sizes.iconTile} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="label" numberOfLines={1} style={styles.text}>
              {petName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {timeText}
            </AppText>
          </View>
          <AppText variant="caption">{SAMPLE_RUNDOWN_LINE}</AppText>
        </View>
      </Card>
    </StepQuestion>
  );
}

const styles = StyleSheet.create({
  notification: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.xs },
});
