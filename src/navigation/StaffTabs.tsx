import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { useVisitQueue } from '@/features/checkout/hooks/useStaffVisits';
import { CheckinCodeScreen } from '@/features/checkout/screens/CheckinCodeScreen';
import { CheckoutListScreen } from '@/features/checkout/screens/CheckoutListScreen';
import { QueueScreen } from '@/features/checkout/screens/QueueScreen';
import { SalonEditorScreen } from '@/features/salon-editor/screens/SalonEditorScreen';
import { ScheduleScreen } from '@/features/schedule/screens/ScheduleScreen';
import type { StaffTabRoutes } from '@/types/staffRoutes';

import { createTabOptions, useTabBarOptions } from './tabBar';

const Tabs = createBottomTabNavigator<StaffTabRoutes>();

export function StaffTabs(): ReactElement {
  const { t } = useTranslation();
  const visitCount = useVisitQueue().data?.length ?? 0;
  const queueBadgeOptions = visitCount > 0 && {
    tabBarBadge: visitCount,
    tabBarAccessibilityLabel: `${t('common.tabs.queue')}, ${t('checkout.queue.waiting', { visitCount })}`,
  };

  return (
    <Tabs.Navigator
      screenOptions={useTabBarOptions()}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={createTabOptions(t('common.tabs.schedule'), 'today', 'today-outline')}
      />
      <Tabs.Screen
        name="Queue"
        component={QueueScreen}
        options={{
          ...createTabOptions(t('common.tabs.queue'), 'people', 'people-outline'),
          ...queueBadgeOptions,
        }}
      />
      <Tabs.Screen
        name="Checkouts"
        component={CheckoutListScreen}
        options={createTabOptions(t('common.tabs.checkouts'), 'receipt', 'receipt-outline')}
      />
      <Tabs.Screen
        name="CheckinCode"
        component={CheckinCodeScreen}
        options={createTabOptions(t('common.tabs.checkinCode'), 'qr-code', 'qr-code-outline')}
      />
      <Tabs.Screen
        name="SalonEditor"
        component={SalonEditorScreen}
        options={createTabOptions(t('common.tabs.salonEditor'), 'storefront', 'storefront-outline')}
      />
    </Tabs.Navigator>
  );
}
