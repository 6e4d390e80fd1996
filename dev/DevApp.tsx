import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Session } from '@/services/api/schema';
import type { Services } from '@/services/ServicesContext';

const testLogins = { Customer: 'customer@tenfold.test', Staff: 'staff@tenfold.test' };

/** Signs in through the real endpoints, with the code from the dev mailbox. */
async function signIn(apiUrl: string, email: string): Promise<Session> {
  function postJson(path: string, body: object): Promise<Response> {
    return fetch(apiUrl + path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
  }
  await postJson('/auth/code', { email });
  const messages = (await (await fetch(`${apiUrl}/dev/mail?to=${email}`)).json()) as { subject: string }[];
  const code = messages.map(({ subject }) => /^\d{6}/.exec(subject)?.[0]).find(Boolean);
  return (await (await postJson('/auth/verify', { email, code })).json()) as Session;
}

/** The app, with a one-tap button for each test login while nobody is signed in. */
export function DevApp({ services }: { services: Services }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const { sessionStore } = services;

  useEffect(() => {
    void sessionStore.loadSession().then((session) => setIsSignedOut(!session));
  }, [sessionStore]);

  const observedServices = useMemo<Services>(
    () => ({
      ...services,
      sessionStore: {
        loadSession: () => sessionStore.loadSession(),
        saveSession: (session) => sessionStore.saveSession(session).then(() => setIsSignedOut(false)),
        deleteSession: () => sessionStore.deleteSession().then(() => setIsSignedOut(true)),
      },
    }),
    [services, sessionStore],
  );

  async function handleSignIn(email: string): Promise<void> {
    const { token, user } = await signIn(services.apiUrl, email);
    await observedServices.sessionStore.saveSession({ token, userId: user.id });
    setLaunchCount(launchCount + 1);
  }

  return (
    <>
      <App key={launchCount} services={observedServices} />
      {isSignedOut && (
        <View style={[styles.bar, { bottom }]}>
          {Object.entries(testLogins).map(([roleName, email]) => (
            <Pressable
              key={email}
              role="button"
              onPress={() => void handleSignIn(email)}
              style={styles.button}
            >
              <Text style={styles.label}>Dev: {roleName}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', alignSelf: 'center', flexDirection: 'row', gap: 8 },
  button: { paddingHorizontal: 16, paddingVertical: 10, borderRadius: 20, backgroundColor: '#26161B' },
  label: { color: '#FFFFFF', fontSize: 13 },
});
