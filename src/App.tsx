import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootView } from '@/navigation/RootView';
import { ApiProvider } from '@/services/api/ApiProvider';
import { PendingLinkProvider } from '@/services/PendingLinkProvider';
import {
  emptyPreferences,
  loadPreferences,
  PreferencesProvider,
  type StoredPreferences,
} from '@/services/preferences';
import { type Services, ServicesContext } from '@/services/ServicesContext';
import { SessionProvider } from '@/services/SessionProvider';
import type { StoredSession } from '@/services/sessionStore';
import { fontAssets } from '@/theme';

void SplashScreen.preventAutoHideAsync();

interface LaunchState {
  session: StoredSession | null;
  preferences: StoredPreferences;
}

/** A failed read must not block the launch. For example, Android cannot decrypt the session after a keystore reset. */
async function loadLaunchState({ sessionStore }: Services): Promise<LaunchState> {
  const [session, preferences] = await Promise.allSettled([
    sessionStore.loadSession(),
    loadPreferences(),
    loadFonts({ ...fontAssets, ...Ionicons.font }),
  ]);
  return {
    session: session.status === 'fulfilled' ? session.value : null,
    preferences: preferences.status === 'fulfilled' ? preferences.value : emptyPreferences,
  };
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
