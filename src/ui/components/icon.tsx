import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { useTheme, type ColorName } from '../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative Lucide icon in a theme color. Import icons by path: `lucide-react-native/icons/x`. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'primary',
  strokeWidth = 2,
  isFilled,
}: IconProps): ReactElement {
  const value = useTheme().colors[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={value}
      fill={isFilled ? value : 'none'}
      strokeWidth={strokeWidth}
    />
  );
});
