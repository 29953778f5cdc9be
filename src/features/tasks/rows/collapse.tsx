import { useState, type ReactElement, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { useIsMotionReduced } from '@/ui/motion';
import { LEAVING_DURATION_MS } from './rows-store';

/** Fades its content out and closes the gap. Unmounting it discards the animated values. */
export function Collapse({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState<number>();
  const isMotionReduced = useIsMotionReduced();
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => setHeight(height ?? nativeEvent.layout.height)}
      style={
        height !== undefined && {
          overflow: 'hidden',
          animationName: {
            from: { height, opacity: 1 },
            to: { height: isMotionReduced ? height : 0, opacity: 0 },
          },
          animationDuration: LEAVING_DURATION_MS,
          animationTimingFunction: 'ease-out',
          animationFillMode: 'forwards',
        }
      }
    >
      {children}
    </Animated.View>
  );
}
