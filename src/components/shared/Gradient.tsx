import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme';

/** The brand gradient of the current role. Content on it uses the onGradient colours. */
export function Gradient(props: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      {...props}
    />
  );
}
