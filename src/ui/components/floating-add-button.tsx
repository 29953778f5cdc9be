import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { PressableScale } from '../motion';
import { useTabBarClearance } from '../navigation/tab-bar-metrics';
import { createStyles, radius, spacing } from '../theme';
import { Icon } from './icon';
import { useToastHeight } from './toast-context';

const BUTTON_SIZE = 56;
/** Extra bottom padding for a list that scrolls under the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.sm;

/** The "+" above the tab bar. It moves up while a toast is shown. */
export function FloatingAddButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const toastHeight = useToastHeight();
  const bottom = useTabBarClearance() + (toastHeight ? toastHeight + spacing.sm : 0);
  return (
    <PressableScale
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom }]}
    >
      <Icon icon={Plus} size={26} color="onPrimary" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.screen,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
