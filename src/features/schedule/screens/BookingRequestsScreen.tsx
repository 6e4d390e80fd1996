import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryList } from '@/components/feedback/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/shared/Button';
import type { ScreenProps } from '@/types/routes';

import { RequestCard } from '../components/RequestCard';
import { useBookingRequests } from '../hooks/useStaffBookings';

export function BookingRequestsScreen({ navigation }: ScreenProps<'BookingRequests'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('schedule.requests.title')} />
      <QueryList
        query={useBookingRequests()}
        rowHeight={136}
        renderItem={({ item }) => <RequestCard booking={item} />}
        emptyState={
          <EmptyState
            icon="checkmark-done"
            title={t('schedule.requests.empty.title')}
            message={t('schedule.requests.empty.message')}
          >
            <Button label={t('common.done')} onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
