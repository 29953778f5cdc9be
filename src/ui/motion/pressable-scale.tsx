import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsMotionReduced } from './reduced-motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_DURATION_MS = 110;

type PressableScaleProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

export function PressableScale({ style, ...props }: PressableScaleProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useIsMotionReduced();
  const pressedOpacity = isPressed ? 0.85 : 1;
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: props.disabled ? 0.45 : pressedOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: PRESS_DURATION_MS,
        },
      ]}
    />
  );
}
