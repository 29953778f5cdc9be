import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/ui/components/icon-button';
import { createStyles, radius, sizes, spacing } from '@/ui/theme';

interface WelcomeHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  /** A compact button at the trailing edge. */
  children?: ReactNode;
}

export function WelcomeHeader({
  stepIndex,
  stepCount,
  onBack,
  children,
}: WelcomeHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        {stepIndex > 0 ? <IconButton icon={ChevronLeft} label="Back" onPress={onBack} /> : null}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.dots}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.dot,
              index <= stepIndex && styles.reachedDot,
              index === stepIndex && styles.currentDot,
            ]}
          />
        ))}
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    paddingHorizontal: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
  },
  leading: { flex: 1 },
  trailing: { flex: 1, alignItems: 'flex-end' },
  dots: { paddingHorizontal: spacing.xs, flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.separator },
  reachedDot: { backgroundColor: colors.primary },
  currentDot: { width: 24 },
}));
