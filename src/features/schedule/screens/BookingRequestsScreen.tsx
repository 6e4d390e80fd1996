import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/shared/Button';
import { QueryList } from '@/components/shared/QueryList';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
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
