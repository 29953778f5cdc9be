import { useTheme } from '@/ui/theme';

/** Illustration colors. Text on `paper` and `envelope` uses the theme's text colors. */
export const LIGHT_PALETTE = {
  paper: '#FFF9EA',
  envelope: '#FAEBC8',
  flap: '#F4DDA8',
  fold: '#E2C78E',
  seal: '#1D5A43',
  sealRim: '#337458',
  sealMark: '#FBF0D3',
  stamp: '#D3E8DA',
  stripes: ['#E28670', '#79A98D'],
};

type StationeryPalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: StationeryPalette = {
  paper: '#23281E',
  envelope: '#3B3420',
  flap: '#4C4226',
  fold: '#62552F',
  seal: '#8DD2AD',
  sealRim: '#6DB590',
  sealMark: '#10241A',
  stamp: '#35553F',
  stripes: ['#B9705E', '#5F9A79'],
};

export function useStationeryPalette(): StationeryPalette {
  return useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
}
