import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import type { ScreenProps } from '@/types/routes';

import { ScheduleRow } from '../components/ScheduleRow';
import { useBookingConflicts } from '../hooks/useStaffBookings';

export function BookingConflictsScreen({ navigation }: ScreenProps<'BookingConflicts'>): ReactElement {
  const { t } = useTranslation();
  const conflictsQuery = useBookingConflicts();
  return (
    <Screen>
      <ScreenHeader title={t('schedule.conflicts.title')} />
      <QueryList
        query={conflictsQuery}
        rowHeight={74}
        ListHeaderComponent={
          conflictsQuery.data?.length ? (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {t('schedule.conflicts.explanation')}
            </Text>
          ) : null
        }
        renderItem={({ item }) => <ScheduleRow booking={item} showsDate />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('schedule.conflicts.empty.title')}
            message={t('schedule.conflicts.empty.message')}
          >
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
