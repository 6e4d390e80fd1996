import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { BookingsScreen } from '@/features/bookings/screens/BookingsScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { RewardsScreen } from '@/features/rewards/screens/RewardsScreen';
import { usePositionTracking } from '@/features/salons/hooks/usePosition';
import { DiscoverScreen } from '@/features/salons/screens/DiscoverScreen';
import { TryOnStartScreen } from '@/features/try-on/screens/TryOnStartScreen';
import type { CustomerTabRoutes } from '@/types/customerRoutes';

import { createTabOptions, useTabBarOptions } from './tabBar';

const Tabs = createBottomTabNavigator<CustomerTabRoutes>();

export function CustomerTabs(): ReactElement {
  const { t } = useTranslation();
  usePositionTracking();
  return (
    <Tabs.Navigator
      screenOptions={useTabBarOptions()}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions(t('common.tabs.home'), 'home', 'home-outline')}
      />
      <Tabs.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createTabOptions(t('common.tabs.discover'), 'compass', 'compass-outline')}
      />
      <Tabs.Screen
        name="TryOnStart"
        component={TryOnStartScreen}
        options={createTabOptions(t('common.tabs.tryOn'), 'sparkles', 'sparkles-outline')}
      />
      <Tabs.Screen
        name="Bookings"
        component={BookingsScreen}
        options={createTabOptions(t('common.tabs.bookings'), 'calendar', 'calendar-outline')}
      />
      <Tabs.Screen
        name="Rewards"
        component={RewardsScreen}
        options={createTabOptions(t('common.tabs.rewards'), 'ribbon', 'ribbon-outline')}
      />
    </Tabs.Navigator>
  );
}
