import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../theme';

/** Gives the navigators the app's background, so no other color shows during a transition. */
export function NavigationTheme({ children }: { children: ReactNode }): ReactElement {
  const { isDark, colors } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary },
    };
  }, [isDark, colors]);
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
