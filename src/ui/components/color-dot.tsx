import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
}

export const ColorDot = memo(function ColorDot({ color, size = 8 }: ColorDotProps): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
  );
});
