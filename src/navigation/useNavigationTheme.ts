import { DefaultTheme, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useTheme } from '@/theme';

/** Returns the app's colours for React Navigation, and applies the background to the native root view. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return useMemo(
    () => ({
      fonts: DefaultTheme.fonts,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outline,
        notification: colors.primary,
      },
    }),
    [scheme, colors],
  );
}
