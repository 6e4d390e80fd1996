import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { type Preference, usePreference } from '@/services/preferences';

import { type Colors, type ColorScheme, createColors, type ThemeRole } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const appearancePreference: Preference<ColorScheme | 'system'> = {
  key: 'appearance',
  scope: 'device',
  defaultValue: 'system',
};

const ThemeContext = createContext<Theme | null>(null);

interface Props {
  themeRole: ThemeRole;
  children: ReactNode;
}

export function ThemeProvider({ themeRole, children }: Props): ReactElement {
  const [appearance] = usePreference(appearancePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo<Theme>(
    () => ({ scheme, colors: createColors(scheme, themeRole) }),
    [scheme, themeRole],
  );

  // System pickers, scroll indicators and Android's navigation bar follow the native scheme.
  useEffect(
    () => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
