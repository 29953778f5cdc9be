import { memo, useId } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { MAX_SCORE } from '@/core/domain/mood';
import { useIsMotionReduced } from '@/ui/motion';
import { createStyles, radius, useTheme } from '@/ui/theme';

const WIDTH = 84;
const HEIGHT = 10;
const FILL_DURATION_MS = 600;

const MeterFill = memo(function MeterFill() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0.3} stopColor={colors.chartFill} />
          <Stop offset={1} stopColor={colors.highlight} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} rx={HEIGHT / 2} fill={`url(#${gradientId})`} />
    </Svg>
  );
});

interface MoodMeterProps {
  score: number;
  /** Draws nothing and takes no space, but stays in the accessibility tree. */
  isVisuallyHidden: boolean;
}

export const MoodMeter = memo(function MoodMeter({ score, isVisuallyHidden }: MoodMeterProps) {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Mood"
      aria-valuemin={0}
      aria-valuemax={MAX_SCORE}
      aria-valuenow={score}
      style={isVisuallyHidden ? styles.hidden : styles.track}
    >
      {!isVisuallyHidden && (
        <Animated.View
          style={{
            transform: [{ translateX: (score / MAX_SCORE - 1) * WIDTH }],
            transitionProperty: 'transform',
            transitionDuration: isMotionReduced ? 0 : FILL_DURATION_MS,
          }}
        >
          <MeterFill />
        </Animated.View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: WIDTH,
    height: HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.separator,
    overflow: 'hidden',
  },
  // VoiceOver skips a view with no size or no opacity.
  hidden: { position: 'absolute', top: 0, right: 0, width: WIDTH, height: HEIGHT },
}));
