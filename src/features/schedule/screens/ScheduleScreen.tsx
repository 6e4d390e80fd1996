import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Column, Row } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { PushPermissionCard } from '@/features/notifications/components/PushPermissionCard';
import { useStaffSalon } from '@/features/salon-editor/hooks/useStaffSalon';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { invalidateApiQueries } from '@/services/api/queryClient';
import type { LocalDate } from '@/services/api/schema';
import { spacing } from '@/theme';
import { toLocalDate } from '@/utils/dateFormat';

import { BookingConflictsBanner } from '../components/BookingConflictsBanner';
import { NextRequestSection } from '../components/NextRequestSection';
import { ScheduleHeader } from '../components/ScheduleHeader';
import { ScheduleRow } from '../components/ScheduleRow';
import { ScheduleTotals } from '../components/ScheduleTotals';
import { useSchedule } from '../hooks/useSchedule';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const { schedule, bookingsQuery } = useSchedule(selectedDate);
  const { data: salon } = useStaffSalon();
  const today = schedule?.today ?? salon?.today ?? toLocalDate(new Date());

  return (
    <Screen>
      <ScheduleHeader
        salonName={schedule?.salonName ?? salon?.name}
        date={selectedDate ?? today}
        onSelectDate={(date) => setSelectedDate(date === today ? undefined : date)}
      />
      <BookingConflictsBanner />
      <QueryList
        query={bookingsQuery}
        rowHeight={60}
        refreshControl={useRefreshControl(() => invalidateApiQueries(queryClient))}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="md">
            {selectedDate !== undefined && (
              <Button
                variant="tonal"
                icon="today-outline"
                label={t('schedule.backToToday')}
                isCompact
                onPress={() => setSelectedDate(undefined)}
              />
            )}
            <ScheduleTotals schedule={schedule} isToday={selectedDate === undefined} />
            {!bookingsQuery.isLoadingError && (
              <>
                <PushPermissionCard />
                <NextRequestSection />
              </>
            )}
            <Row gap="sm" justify="space-between" wraps style={styles.heading}>
              <Text variant="title" role="heading">
                {t('schedule.title')}
              </Text>
              <Button
                variant="tonal"
                icon="add"
                label={t('schedule.guest.add')}
                isCompact
                requiresNetwork
                onPress={() => navigation.navigate('GuestBooking', { date: selectedDate ?? schedule?.today })}
              />
            </Row>
          </Column>
        }
        renderItem={({ item }) => <ScheduleRow booking={item} />}
        emptyState={
          <EmptyState
            icon="calendar"
            title={t('schedule.empty.title')}
            message={t('schedule.empty.message')}
            isCompact
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  heading: { marginTop: spacing.xs },
});
