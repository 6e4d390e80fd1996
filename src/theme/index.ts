export { type ColorName, type Tone, toneColors } from './colors';
export { createStylesHook } from './createStylesHook';
export { controlHeight, radius, spacing, type SpacingName } from './dimensions';
export { durationMs } from './motion';
export { shadows } from './shadows';
export { appearancePreference, ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, type TextVariant, typography } from './typography';
