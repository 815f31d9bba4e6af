export { avatarColors, gradients, toneColors, type ColorName, type Tone } from './colors';
export { ThemeProvider, useAppTheme, useNavigationTheme } from './ThemeProvider';
export { durations, radius, shadows, sizes, spacing } from './tokens';
export {
  fontAssets,
  fontFamilies,
  typography,
  type FontWeight,
  type TextVariant,
} from './typography';
