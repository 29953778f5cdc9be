import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { Icon } from '@/ui/components/icon';
import { useIsMotionReduced } from '@/ui/motion';
import { createStyles, radius } from '@/ui/theme';

const CIRCLE_SIZE = 26;
/** The width of the touch target, which spans the height of the row. */
export const CHECK_TARGET_WIDTH = 56;

const FILL_ANIMATION = {
  animationName: css.keyframes({
    from: { transform: [{ scale: 0.7 }] },
    '55%': { transform: [{ scale: 1.18 }] },
    to: { transform: [{ scale: 1 }] },
  }),
  animationDuration: 260,
  animationTimingFunction: 'ease-out',
} satisfies CSSAnimationProperties;

interface CheckCircleProps {
  label: string;
  isChecked: boolean;
  /** Plays the fill animation. */
  isJustChecked: boolean;
  /** A check that cannot be undone. */
  isLocked: boolean;
  onPress?: () => void;
}

export const CheckCircle = memo(function CheckCircle(props: CheckCircleProps): ReactElement {
  const { label, isChecked, isJustChecked, isLocked, onPress } = props;
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const mark = isChecked ? (
    <Icon icon={Check} size={15} strokeWidth={3} color={isLocked ? 'primary' : 'onPrimary'} />
  ) : null;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress?.()}
      style={styles.target}
    >
      {({ pressed }) =>
        isJustChecked && !isMotionReduced ? (
          <Animated.View style={[styles.circle, styles.checked, FILL_ANIMATION]}>
            {mark}
          </Animated.View>
        ) : (
          <View
            style={[
              styles.circle,
              isChecked && (isLocked ? styles.locked : styles.checked),
              pressed && styles.pressed,
            ]}
          >
            {mark}
          </View>
        )
      }
    </Pressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: CHECK_TARGET_WIDTH,
    paddingLeft: 15,
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  locked: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  pressed: { borderColor: colors.primary, transform: [{ scale: 0.88 }] },
}));
