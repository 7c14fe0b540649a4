import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { fonts } from './typography';

export function buildPaperTheme({ isDark, colors, tints }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onTone,
      primaryContainer: tints.primary,
      onPrimaryContainer: colors.primary,
      error: colors.danger,
      onError: colors.onTone,
      background: colors.background,
      surface,
      surfaceVariant: tints.neutral,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.inputBorder,
      outlineVariant: colors.divider,
      backdrop: colors.scrim,
      elevation: {
        ...base.colors.elevation,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
