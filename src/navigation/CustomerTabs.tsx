import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { TryOnStartScreen } from '@/features/try-on/screens/TryOnStartScreen';
import type { CustomerTabRoutes } from '@/types/customerRoutes';

import { createTabOptions, useTabBarOptions } from './tabBar';

const Tabs = createBottomTabNavigator<CustomerTabRoutes>();

export function CustomerTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={useTabBarOptions()}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tabs.Screen
        name="TryOnStart"
        component={TryOnStartScreen}
        options={createTabOptions(t('common.tabs.tryOn'), 'sparkles', 'sparkles-outline')}
      />
    </Tabs.Navigator>
  );
}
