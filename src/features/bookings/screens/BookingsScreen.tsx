import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { FindSalonButton } from '@/features/salons/components/FindSalonButton';
import { spacing } from '@/theme';
import type { CustomerTabRoutes } from '@/types/customerRoutes';

import { BookingCard } from '../components/BookingCard';
import { useBookings } from '../hooks/useBookings';

const periods = ['upcoming', 'past'] as const;

export function BookingsScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<CustomerTabRoutes, 'Bookings'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const period = route.params?.period ?? 'upcoming';
  const bookingsQuery = useBookings(period);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.bookings')} />
      <View style={styles.periods}>
        <SegmentedControl
          options={periods.map((value) => ({ value, label: t(`bookings.list.${value}.label`) }))}
          selectedValue={period}
          onSelect={(value) => tabNavigation.setParams({ period: value })}
        />
      </View>
      <QueryList
        key={period}
        query={bookingsQuery}
        rowHeight={80}
        renderItem={({ item }) => (
          <BookingCard
            booking={item}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t(`bookings.list.${period}.emptyTitle`)}
            message={t(`bookings.list.${period}.emptyMessage`)}
          >
            <FindSalonButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  periods: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
