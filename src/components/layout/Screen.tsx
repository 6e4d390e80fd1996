import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import { OfflineBanner } from '../feedback/OfflineBanner';
import { Gradient } from '../shared/Gradient';

type StatusBarStyle = 'light' | 'dark';

interface Props {
  children: ReactNode;
  /** A fullBleed screen draws under the status bar, and positions the OfflineBanner itself. */
  variant?: 'plain' | 'gradient' | 'fullBleed';
  /** Overrides the style that suits the variant's background. */
  statusBarStyle?: StatusBarStyle;
}

/** The root of every screen: background, top safe area, status bar and offline banner. */
export function Screen({ children, variant = 'plain', statusBarStyle }: Props): ReactElement {
  const { colors, scheme } = useTheme();
  const { top } = useSafeAreaInsets();
  const isInNavigator = use(NavigationContext) !== undefined;
  const isFullBleed = variant === 'fullBleed';
  const Background = variant === 'gradient' ? Gradient : View;
  const defaultStatusBarStyle = variant === 'gradient' || scheme === 'dark' ? 'light' : 'dark';

  return (
    <Background style={{ flex: 1, paddingTop: isFullBleed ? 0 : top, backgroundColor: colors.background }}>
      {isInNavigator && <FocusedStatusBar barStyle={statusBarStyle ?? defaultStatusBarStyle} />}
      {!isFullBleed && <OfflineBanner />}
      {children}
    </Background>
  );
}

/** Screens stay mounted behind the focused one, so only that one may set the status bar. */
function FocusedStatusBar({ barStyle }: { barStyle: StatusBarStyle }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={barStyle} /> : null;
}
