import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
