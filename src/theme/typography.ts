import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const tabularDigits: TextStyle = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] };

export const typography = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  figureSmall: { ...tabularDigits, fontSize: 17, lineHeight: 22 },
  figure: { ...tabularDigits, fontSize: 26, lineHeight: 32 },
  figureLarge: { ...tabularDigits, fontSize: 36, lineHeight: 44 },
  figureHero: { ...tabularDigits, fontSize: 52, lineHeight: 60 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
