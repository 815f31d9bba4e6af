/** Colours that are the same in both themes: fills, gradients and anything drawn over a photo. */
const fixedColors = {
  barHigh: '#2FA55A',
  barLow: '#F4B942',
  onGradient: '#FFFFFF',
  camera: '#17120E',
  overlay: 'rgba(28, 28, 33, 0.86)',
  onOverlay: '#FFFFFF',
  photoChip: '#FFFFFF',
  onPhotoChip: '#1E293B',
  photoAccent: '#1565C0',
  wordHighlight: 'rgba(66, 165, 245, 0.2)',

  savedWordHighlight: 'rgba(244, 185, 66, 0.42)',
  savedWordUnderline: '#8A5300',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  outline: '#E2E8F0',
  text: '#1E293B',
  textSecondary: '#566579',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2FD',
  success: '#1E7B34',
  successContainer: '#EAF9EE',
  warning: '#8A5300',
  warningContainer: '#FFF4D9',
  error: '#C62828',
  errorContainer: '#FEECEC',
  inverseSurface: '#1E293B',
  onInverseSurface: '#F1F5F9',
  inversePrimary: '#90CAF9',
  backdrop: 'rgba(15, 23, 42, 0.55)',
  /** Top of the sign-in screen's gradient, which fades into `background`. */
  backgroundTint: '#D6EBFD',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceVariant: '#2A374B',
  outline: '#334155',
  text: '#F1F5F9',
  textSecondary: '#A8B5C7',
  primary: '#90CAF9',
  onPrimary: '#0B2545',
  primaryContainer: '#173455',
  success: '#87EFA7',
  successContainer: '#16352A',
  warning: '#FFDF87',
  warningContainer: '#3D3218',
  error: '#FEB1B1',
  errorContainer: '#43212A',
  inverseSurface: '#F1F5F9',
  onInverseSurface: '#1E293B',
  inversePrimary: '#1565C0',
  backdrop: 'rgba(2, 6, 23, 0.7)',
  backgroundTint: '#173455',
};

export const gradients = {
  progress: ['#42A5F5', '#1E88E5'],
  hero: ['#1976D2', '#0D47A1'],
  /** Keeps the status bar legible over a bright photo. */
  statusBarScrim: ['rgba(15, 23, 42, 0.5)', 'rgba(15, 23, 42, 0)'],
  /** The band that sweeps over a photo while it is analysed. */
  sweep: ['rgba(144, 202, 249, 0)', 'rgba(144, 202, 249, 0.75)'],
} as const;

export const avatarColors = [
  { background: '#BBDEFB', foreground: '#0D47A1' },
  { background: '#B9F8E7', foreground: '#006D59' },
  { background: '#FFE7A3', foreground: '#7A4A00' },
  { background: '#FFD1D1', foreground: '#9B1C1C' },
  { background: '#DCEDC8', foreground: '#33691E' },
] as const;

/** Foreground and background of each tone that tags and banners share. */
export const toneColors = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;
