import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useIsMotionReduced } from './reduced-motion';

export const ENTER_DURATION_MS = 240;

const FADE_KEYFRAMES = css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } });
const RISE_KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ translateY: 8 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
});

/** Animates its content in on mount. Change its `key` to play it again. */
export function FadeIn({ style, ...props }: ViewProps): ReactElement {
  const animationName = useIsMotionReduced() ? FADE_KEYFRAMES : RISE_KEYFRAMES;
  return (
    <Animated.View
      {...props}
      style={[
        style,
        {
          animationName,
          animationDuration: ENTER_DURATION_MS,
          animationTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
