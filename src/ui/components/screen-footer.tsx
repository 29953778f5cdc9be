import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../theme';
import { useToastAvoidance } from './toast-context';

interface ScreenFooterProps {
  children: ReactNode;
  /** Called with the measured height, which includes the bottom inset. */
  onHeightChange?: (height: number) => void;
}

/** The buttons at the bottom edge of a screen. Toasts appear above it. */
export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const [height, setHeight] = useState(0);
  useToastAvoidance(height);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setHeight(nativeEvent.layout.height);
    onHeightChange?.(nativeEvent.layout.height);
  }

  return (
    <View onLayout={handleLayout} style={[styles.footer, { paddingBottom }]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    gap: spacing.xxs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
}));
