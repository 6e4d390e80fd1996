import type { PathConfigMap } from '@react-navigation/native';

import { InboxScreen } from '@/features/notifications/screens/InboxScreen';
import { DeleteAccountScreen } from '@/features/profile/screens/DeleteAccountScreen';
import { EditProfileScreen } from '@/features/profile/screens/EditProfileScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';
import type { AccountRoutes } from '@/types/accountRoutes';

import { Stack } from './Stack';

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Inbox" component={InboxScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

export const accountLinkPaths: PathConfigMap<AccountRoutes> = { Inbox: 'inbox', Profile: 'profile' };
