import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../motion';
import { createStyles, radius, sizes } from '../theme';
import { Icon, type IconComponent } from './icon';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** Shows a badge dot. The text is read to VoiceOver as the button's value. */
  badgeLabel?: string;
  /** No background or border. */
  isPlain?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeLabel,
  isPlain,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={label}
      accessibilityValue={{ text: badgeLabel }}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.outlined]}
    >
      <Icon icon={icon} color={isPlain ? 'textSecondary' : 'primary'} />
      {badgeLabel ? <View style={styles.badge} /> : null}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  badge: {
    position: 'absolute',
    top: 7,
    right: 6,
    width: 11,
    height: 11,
    borderRadius: radius.pill,
    backgroundColor: colors.highlight,
  },
}));
