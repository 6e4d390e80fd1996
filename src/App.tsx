import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootView } from '@/navigation/RootView';
import { ApiProvider } from '@/services/api/ApiProvider';
import { PendingLinkProvider } from '@/services/PendingLinkProvider';
import { loadPreferences, PreferencesProvider, type StoredPreferences } from '@/services/preferences';
import { type Services, ServicesContext } from '@/services/ServicesContext';
import { SessionProvider } from '@/services/SessionProvider';
import type { StoredSession } from '@/services/sessionStore';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

interface LaunchState {
  session: StoredSession | null;
  preferences: StoredPreferences;
}

async function loadLaunchState({ sessionStore }: Services): Promise<LaunchState> {
  const [session, preferences] = await Promise.all([
    // Android cannot decrypt the session after a keystore reset. The user then signs in again.
    sessionStore.loadSession().catch(() => null),
    loadPreferences(),
    loadFonts({ ...fontAssets, ...Ionicons.font }),
  ]);
  return { session, preferences };
}

/** The entry point supplies `services` and the safe area context. */
export function App({ services }: { services: Services }): ReactElement | null {
  const [launchState, setLaunchState] = useState<LaunchState>();
  useEffect(() => {
    void loadLaunchState(services).then(setLaunchState).finally(SplashScreen.hide);
  }, [services]);

  if (!launchState) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <PreferencesProvider initialPreferences={launchState.preferences}>
            <SessionProvider initialSession={launchState.session}>
              <PendingLinkProvider>
                <ApiProvider>
                  <RootView />
                </ApiProvider>
              </PendingLinkProvider>
            </SessionProvider>
          </PreferencesProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
