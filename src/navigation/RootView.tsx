import type { ReactElement } from 'react';

import { ToastHost } from '@/components/feedback/ToastHost';
import { CurrentUserContext, useCurrentUserQuery } from '@/features/auth/hooks/useCurrentUser';
import { useLanguageSync } from '@/features/auth/hooks/useLanguageSync';
import { LaunchScreen } from '@/features/auth/screens/LaunchScreen';
import { useLanguageSelection } from '@/i18n/useLanguageSelection';
import { useSession } from '@/services/SessionProvider';
import { ThemeProvider } from '@/theme';

import { RootNavigator } from './RootNavigator';

/** Loads the user of the session, whose role selects the theme and the screens. */
export function RootView(): ReactElement {
  const { session } = useSession();
  const userQuery = useCurrentUserQuery();
  const user = userQuery.data ?? null;
  useLanguageSelection();
  useLanguageSync(user);

  return (
    <ThemeProvider themeRole={user?.role === 'staff' ? 'staff' : 'customer'}>
      <CurrentUserContext value={user}>
        {session && !user ? <LaunchScreen userQuery={userQuery} /> : <RootNavigator user={user} />}
      </CurrentUserContext>
      <ToastHost />
    </ThemeProvider>
  );
}
