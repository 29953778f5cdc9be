export type { ColorName } from './colors';
export { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, radius, sizes, spacing } from './metrics';
export { createStyles, ThemeProvider, useTheme, type Theme } from './theme';
export { FONT_ASSETS, typography, type TextVariant } from './typography';
