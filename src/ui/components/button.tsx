import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { PressableScale } from '../motion';
import { MAX_FONT_SCALE, radius, sizes, spacing, useTheme, type ColorName } from '../theme';
import { AppText } from './app-text';
import { Icon, type IconComponent } from './icon';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'destructiveContainer', foreground: 'destructive' },
  plain: { background: undefined, foreground: 'primary' },
} satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  /** A pill of touch-target height, for use inside rows and cards. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  /** Lower it where the button shares a row that cannot wrap. */
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    onPress,
    variant = 'primary',
    icon,
    isCompact,
    isDisabled,
    isLoading,
    style,
  } = props;
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[foreground]} /> : null}
      {icon && !isLoading ? (
        <Icon icon={icon} size={isCompact ? 16 : 20} color={foreground} />
      ) : null}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={props.maxFontScale ?? MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
