import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string };
}

const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 4px 14px rgba(37, 43, 38, 0.05)',
    floating: '0 8px 24px rgba(37, 43, 38, 0.14)',
  },
};

const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: { card: '0 4px 14px rgba(0, 0, 0, 0.2)', floating: '0 8px 24px rgba(0, 0, 0, 0.45)' },
};

const ThemeContext = createContext(lightTheme);

/** Subscribes to the system's color scheme once, in place of each themed component. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that selects the current one. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const lightStyles = StyleSheet.create(build(lightTheme));
  const darkStyles = StyleSheet.create(build(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
