import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useIsMotionReduced } from '@/ui/motion';
import type { Box } from './art/drawing';
import { resolveBindings, type Bindings, type Layer, type LoopName } from './art/layer';
import type { Pose } from './art/pose';
import { DrawingView, getBoxStyle } from './drawing-view';
import { LOOPS } from './motion/loops';

/** The tempo of the loops below it. At 0 they are paused. */
export const TempoContext = createContext(0);

interface GroupProps {
  style: ViewStyle;
  children: ReactNode;
}

function LoopGroup({
  name,
  phase,
  style,
  children,
}: GroupProps & { name: LoopName; phase: number }): ReactElement {
  const tempo = use(TempoContext);
  const isMotionReduced = useIsMotionReduced();
  const { keyframes, durationMs, followsTempo } = LOOPS[name];
  return (
    <Animated.View
      style={[
        style,
        !isMotionReduced && {
          animationName: keyframes,
          animationDuration: followsTempo && tempo > 0 ? durationMs / tempo : durationMs,
          animationDelay: -phase * durationMs,
          animationIterationCount: 'infinite',
          animationTimingFunction: 'ease-in-out',
          animationPlayState: tempo > 0 ? 'running' : 'paused',
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}

interface PosedGroupProps extends GroupProps {
  bindings: Bindings;
  pose: DerivedValue<Pose>;
  frameHeight: number;
}

function PosedGroup({
  bindings,
  pose,
  frameHeight,
  style,
  children,
}: PosedGroupProps): ReactElement {
  const poseStyle = useAnimatedStyle(() => {
    const { y, angle, scaleY, opacity } = resolveBindings(bindings, pose.get());
    return {
      opacity,
      transform: [
        { translateY: `${(y / frameHeight) * 100}%` },
        { rotate: `${angle}deg` },
        { scaleY },
      ],
    };
  });
  return <Animated.View style={[style, poseStyle]}>{children}</Animated.View>;
}

interface LayerViewProps {
  layer: Layer;
  /** The coordinate space of `layer`, which the parent view represents. */
  frame: Box;
  pose?: DerivedValue<Pose>;
}

/** Renders `layer` once, as static SVGs in views that animate only transform and opacity. */
export const LayerView = memo(function LayerView({
  layer,
  frame,
  pose,
}: LayerViewProps): ReactElement {
  const { drawing, children, pivot = [0, 0], bindings, isMirrored, loop, loopPhase = 0 } = layer;
  const [, , frameWidth, frameHeight] = frame;
  const groupStyle: ViewStyle = {
    ...StyleSheet.absoluteFill,
    transformOrigin: [`${(pivot[0] / frameWidth) * 100}%`, `${(pivot[1] / frameHeight) * 100}%`, 0],
  };

  let content = (
    <>
      {drawing && (
        <View style={getBoxStyle(drawing.box, frame)}>
          <DrawingView drawing={drawing} />
        </View>
      )}
      {children?.map((child, index) => (
        <LayerView key={index} layer={child} frame={frame} pose={pose} />
      ))}
    </>
  );
  if (isMirrored) content = <View style={[groupStyle, styles.mirrored]}>{content}</View>;
  if (loop) {
    content = (
      <LoopGroup name={loop} phase={loopPhase} style={groupStyle}>
        {content}
      </LoopGroup>
    );
  }
  if (!bindings || !pose) return content;
  return (
    <PosedGroup bindings={bindings} pose={pose} frameHeight={frameHeight} style={groupStyle}>
      {content}
    </PosedGroup>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
