import type { ReactElement } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { playHaptic, PressableScale } from '../motion';
import { createStyles, radius, sizes, spacing } from '../theme';
import { AppText } from './app-text';
import { ColorDot } from './color-dot';
import { Icon, type IconComponent } from './icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set it, to true or false, for a chip that is one option of a choice. */
  isSelected?: boolean;
  /** Defaults to `radio` for an option and to `button` otherwise. */
  role?: Role;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  dotColor?: string;
  accessibilityLabel?: string;
}

/** A 36-point pill inside a 44-point touch target, so wrapped rows of chips need no row gap. */
export function Chip(props: ChipProps): ReactElement {
  const { label, onPress, isSelected, icon, trailingIcon, dotColor } = props;
  const styles = useStyles();
  const iconColor = isSelected ? 'onPrimary' : 'primary';
  return (
    <PressableScale
      role={props.role ?? (isSelected === undefined ? 'button' : 'radio')}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {dotColor ? <ColorDot color={dotColor} /> : null}
        {icon ? <Icon icon={icon} size={16} color={iconColor} /> : null}
        <AppText
          variant="label"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon ? <Icon icon={trailingIcon} size={14} color={iconColor} /> : null}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xxs },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
