import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Colors } from './colors';
import { fontFamilies } from './typography';

export type AppTheme = { isDark: boolean; colors: Colors };

/** The app uses only Paper's Portal and Modal, and gives the modal's surface its own colour. */
export function createPaperTheme({ isDark, colors }: AppTheme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, backdrop: colors.backdrop } };
}

export function createNavigationTheme({ isDark, colors }: AppTheme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
