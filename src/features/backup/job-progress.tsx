import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { createStyles, radius, sizes, spacing } from '@/ui/theme';

interface JobProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function JobProgress({ label, progress, onCancel }: JobProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {percent}%
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button isCompact variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.primaryContainer },
  fill: { flex: 1, minWidth: 8, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
