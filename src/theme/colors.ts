export type ColorScheme = 'light' | 'dark';
export type ThemeRole = 'customer' | 'staff';

const schemeColors = {
  light: {
    background: '#FAF6F4',
    surface: '#FFFFFF',
    surfaceVariant: '#F3EBE8',
    surfaceRaised: '#FFFFFF',
    outline: '#E9DEDA',
    onSurface: '#26161B',
    onSurfaceVariant: '#6B5860',
    success: '#17694A',
    successContainer: '#E1F2E9',
    warning: '#835308',
    warningContainer: '#FCF0D7',
    error: '#B3261E',
    errorContainer: '#FCE8E6',
  },
  dark: {
    background: '#161013',
    surface: '#231B1F',
    surfaceVariant: '#2F2529',
    surfaceRaised: '#57474E',
    outline: '#3D3136',
    onSurface: '#F8F0F2',
    onSurfaceVariant: '#BFAFB5',
    success: '#6FD6A6',
    successContainer: '#16332A',
    warning: '#F0C36B',
    warningContainer: '#3A2D12',
    error: '#FF9C94',
    errorContainer: '#451B19',
  },
};

const accentColors = {
  customer: {
    light: { primary: '#A3173F', onPrimary: '#FFFFFF', primaryContainer: '#FBE7EC' },
    dark: { primary: '#FF93AE', onPrimary: '#3D0617', primaryContainer: '#451A2B' },
  },
  staff: {
    light: { primary: '#0D5B58', onPrimary: '#FFFFFF', primaryContainer: '#DFF0ED' },
    dark: { primary: '#7AD7CE', onPrimary: '#04302E', primaryContainer: '#123634' },
  },
};

const gradientColors = {
  customer: { gradientStart: '#B81D4A', gradientEnd: '#5E0C27', onGradientVariant: '#FFD9E2' },
  staff: { gradientStart: '#12726D', gradientEnd: '#083B3A', onGradientVariant: '#CDEBE6' },
};

/** Colours for content on a gradient, a photo or the camera, which do not depend on the scheme. */
const fixedColors = {
  onGradient: '#FFFFFF',
  gradientOverlay: '#FFFFFF26',
  gold: '#F3D58C',
  photoOverlay: '#26161BD9',
  onPhoto: '#FFFFFF',
  scrim: '#00000099',
  transparent: 'transparent',
};

export type Colors = typeof schemeColors.light &
  typeof accentColors.customer.light &
  typeof gradientColors.customer &
  typeof fixedColors;
export type ColorName = keyof Colors;

export function createColors(scheme: ColorScheme, role: ThemeRole): Colors {
  return { ...schemeColors[scheme], ...accentColors[role][scheme], ...gradientColors[role], ...fixedColors };
}

/** A meaning with a foreground colour and a matching container colour. */
export type Tone = keyof typeof toneColors;

export const toneColors = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  neutral: { foreground: 'onSurface', background: 'surfaceVariant' },
  photo: { foreground: 'onPhoto', background: 'photoOverlay' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;
