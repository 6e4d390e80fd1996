import { act, renderHook } from '@testing-library/react-native';

import { PreferencesProvider } from './preferences';
import { ServicesContext } from './ServicesContext';
import { SessionProvider, useSession } from './SessionProvider';

const services = { sessionStore: { saveSession: jest.fn(), deleteSession: jest.fn() } };

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <PreferencesProvider initialPreferences={{ device: {}, user: {} }}>
        <SessionProvider initialSession={{ token: 'first-token', userId: 'user-1' }}>
          {children}
        </SessionProvider>
      </PreferencesProvider>
    </ServicesContext>
  );
}

test('endSession of an earlier session does not end the current one', async () => {
  const { result } = renderHook(useSession, { wrapper: Providers });
  const endFirstSession = result.current.endSession;
  await act(endFirstSession);
  await act(() => result.current.startSession({ token: 'second-token', userId: 'user-2' }));

  await act(endFirstSession);

  expect(result.current.session).toMatchObject({ token: 'second-token' });
});
