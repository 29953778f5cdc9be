export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  screen: 20,
} as const;

export const radius = { tile: 11, control: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, row: 60, iconTile: 36, tabBar: 66 } as const;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 2;
/** The limit for large titles and for text in bars of fixed height. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
