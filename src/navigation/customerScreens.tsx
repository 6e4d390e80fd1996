import type { PathConfigMap } from '@react-navigation/native';

import type { CustomerRoutes } from '@/types/customerRoutes';

import { CustomerTabs } from './CustomerTabs';
import { Stack } from './Stack';

export const customerScreens = (
  <Stack.Group>
    <Stack.Screen name="CustomerTabs" component={CustomerTabs} />
  </Stack.Group>
);

export const customerLinkPaths: PathConfigMap<CustomerRoutes> = {
  CustomerTabs: { screens: { TryOnStart: 'try-on' } },
};
