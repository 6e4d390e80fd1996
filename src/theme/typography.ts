import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Fraunces_600SemiBold,
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
};

// Each weight is its own family: with fontWeight, Android falls back to the system font.
const serif = 'Fraunces_600SemiBold';
const regular = 'PlusJakartaSans_400Regular';
const medium = 'PlusJakartaSans_500Medium';
const bold = 'PlusJakartaSans_700Bold';

export const typography = {
  balance: { fontFamily: serif, fontSize: 48, lineHeight: 56 },
  display: { fontFamily: serif, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  headline: { fontFamily: serif, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: serif, fontSize: 20, lineHeight: 26 },
  subtitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  bodySmallBold: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: bold, fontSize: 11, lineHeight: 14, letterSpacing: 0.8, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
