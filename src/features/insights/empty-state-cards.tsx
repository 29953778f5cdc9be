import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/core/domain/format';
import { MIN_COMPLETION_COUNT, RECENT_DAY_COUNT } from '@/core/domain/insights/hours';
import { SceneCard } from '@/features/scene-card';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { createStyles, radius, spacing } from '@/ui/theme';
import { INACTIVE_LINES, LEARNING_LINES } from './insights-lines';

function TodayButton(): ReactElement {
  const styles = useStyles();
  return (
    <Button
      variant="secondary"
      label="See today’s tasks"
      onPress={() => router.navigate('/')}
      style={styles.button}
    />
  );
}

export function LearningCard({ totalCount }: { totalCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <SceneCard
      speechLines={LEARNING_LINES}
      title="Still learning your rhythm."
      subtitle={`Your best hours and your week appear here after ${MIN_COMPLETION_COUNT} finished tasks. Tiny ones count.`}
    >
      <View
        accessible
        role="progressbar"
        aria-label="Tasks finished"
        aria-valuemin={0}
        aria-valuemax={MIN_COMPLETION_COUNT}
        aria-valuenow={totalCount}
        aria-valuetext={`${totalCount} of ${MIN_COMPLETION_COUNT}`}
        style={styles.progress}
      >
        <View style={styles.segments}>
          {Array.from({ length: MIN_COMPLETION_COUNT }, (_, index) => (
            <View key={index} style={[styles.segment, index < totalCount && styles.filled]} />
          ))}
        </View>
        <AppText variant="label" color="primary">
          {totalCount} of {MIN_COMPLETION_COUNT}
        </AppText>
      </View>
      <TodayButton />
    </SceneCard>
  );
}

export function InactiveCard({ totalCount }: { totalCount: number }): ReactElement {
  return (
    <SceneCard
      speechLines={INACTIVE_LINES}
      title={`${formatCount(totalCount, 'task')} finished together`}
      subtitle={`The charts follow your latest ${RECENT_DAY_COUNT} days, so the next task you finish starts a fresh picture.`}
    >
      <TodayButton />
    </SceneCard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { marginHorizontal: spacing.md, marginBottom: spacing.md },
  progress: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  segments: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 10, borderRadius: radius.pill, backgroundColor: colors.separator },
  filled: { backgroundColor: colors.primary },
}));
