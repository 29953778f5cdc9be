import { memo, useId, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import type { Box, Drawing, Gradient, Shape } from './art/drawing';

/** Positions a view at `box` within a parent that represents `frame`. */
export function getBoxStyle(
  [x, y, width, height]: Box,
  [, , frameWidth, frameHeight]: Box,
): ViewStyle {
  return {
    position: 'absolute',
    left: `${(x / frameWidth) * 100}%`,
    top: `${(y / frameHeight) * 100}%`,
    width: `${(width / frameWidth) * 100}%`,
    height: `${(height / frameHeight) * 100}%`,
  };
}

function GradientPath({ shape, gradient }: { shape: Shape; gradient: Gradient }): ReactElement {
  const id = useId();
  const stops = gradient.stops.map(({ offset, color, opacity = 1 }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return (
    <>
      <Defs>
        {gradient.kind === 'radial' ? (
          <RadialGradient id={id}>{stops}</RadialGradient>
        ) : (
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {stops}
          </LinearGradient>
        )}
      </Defs>
      <Path {...shape} fill={`url(#${id})`} />
    </>
  );
}

/** A static SVG that fills its parent. */
export const DrawingView = memo(function DrawingView({ drawing }: { drawing: Drawing }) {
  return (
    <Svg width="100%" height="100%" viewBox={drawing.box.join(' ')} preserveAspectRatio="none">
      {drawing.shapes.map(({ fill = 'none', ...shape }, index) =>
        typeof fill === 'string' ? (
          <Path key={index} {...shape} fill={fill} strokeLinecap="round" strokeLinejoin="round" />
        ) : (
          <GradientPath key={index} shape={shape} gradient={fill} />
        ),
      )}
    </Svg>
  );
});
