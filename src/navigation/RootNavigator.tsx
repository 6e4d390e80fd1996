import { NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { CompleteProfileScreen } from '@/features/auth/screens/CompleteProfileScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { VerifyCodeScreen } from '@/features/auth/screens/VerifyCodeScreen';
import { NotificationListener } from '@/features/notifications/components/NotificationListener';
import type { User } from '@/services/api/schema';

import { accountLinkPaths, accountScreens } from './accountScreens';
import { customerLinkPaths, customerScreens } from './customerScreens';
import { PendingLinkHandler } from './PendingLinkHandler';
import { Stack } from './Stack';
import { staffLinkPaths, staffScreens } from './staffScreens';
import { tryOnLinkPaths, tryOnScreens } from './tryOnScreens';
import { useNavigationTheme } from './useNavigationTheme';

const customerLinkConfig = { screens: { ...customerLinkPaths, ...tryOnLinkPaths, ...accountLinkPaths } };
const staffLinkConfig = { screens: { ...staffLinkPaths, ...accountLinkPaths } };

function getFlow(user: User | null): 'signIn' | 'signUp' | 'customer' | 'staff' {
  if (!user) return 'signIn';
  if (!user.displayName) return 'signUp';
  return user.role === 'staff' ? 'staff' : 'customer';
}

export function RootNavigator({ user }: { user: User | null }): ReactElement {
  const navigationTheme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const flow = getFlow(user);
  const isSignedIn = flow === 'customer' || flow === 'staff';

  return (
    <NavigationContainer
      key={flow}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(isSignedIn)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        {flow === 'signIn' && (
          <Stack.Group>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </Stack.Group>
        )}
        {flow === 'signUp' && <Stack.Screen name="CompleteProfile" component={CompleteProfileScreen} />}
        {flow === 'customer' && customerScreens}
        {flow === 'customer' && tryOnScreens}
        {flow === 'staff' && staffScreens}
        {isSignedIn && accountScreens}
      </Stack.Navigator>
      {isReady && isSignedIn && (
        <>
          <PendingLinkHandler linkConfig={flow === 'staff' ? staffLinkConfig : customerLinkConfig} />
          <NotificationListener />
        </>
      )}
    </NavigationContainer>
  );
}
