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

/** Returns a hook for the current theme's style sheet, which is built on its first use. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const stylesByTheme = new Map<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(build(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
