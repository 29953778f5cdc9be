import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme';

/** The root view of a full screen: the background and the top inset. It does not scroll. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
