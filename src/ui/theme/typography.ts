import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_700Bold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

export const typography = {
  largeTitle: {
    fontFamily: 'Manrope_800ExtraBold',
    fontSize: 34,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  title: { fontFamily: 'Manrope_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: 'Manrope_700Bold', fontSize: 18, lineHeight: 25, letterSpacing: -0.15 },
  body: { fontFamily: 'DMSans_400Regular', fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: 'DMSans_500Medium', fontSize: 16, lineHeight: 22 },
  button: { fontFamily: 'DMSans_700Bold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'DMSans_700Bold', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'DMSans_500Medium', fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: 'DMSans_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: 'DMSans_700Bold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
