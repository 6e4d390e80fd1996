import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const notchedPhoneInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const smallPhoneInsets = { top: 20, right: 0, bottom: 0, left: 0 };

/** Supplies the insets of a phone with the window's height, since a browser reports none. */
export function SimulatedSafeArea({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={height > 700 ? notchedPhoneInsets : smallPhoneInsets}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
