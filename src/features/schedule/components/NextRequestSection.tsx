import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/form/FieldError';
import { SectionHeader } from '@/components/layout/SectionHeader';

import { RequestCard } from './RequestCard';
import { useBookingRequests } from '../hooks/useStaffBookings';

/** The soonest unanswered request, with a link to all of them. */
export function NextRequestSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: requests = [], isLoadingError, refetch } = useBookingRequests();
  const [nextRequest] = requests;

  if (isLoadingError) {
    return (
      <>
        <SectionHeader
          title={t('schedule.requests.title')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
        <FieldError message={t('schedule.requests.loadFailed')} />
      </>
    );
  }
  if (!nextRequest) return null;
  return (
    <>
      <SectionHeader
        title={t('schedule.requests.title')}
        action={{
          label: t('schedule.requests.count', { count: requests.length }),
          onPress: () => navigation.navigate('BookingRequests'),
        }}
      />
      <RequestCard key={nextRequest.id} booking={nextRequest} />
    </>
  );
}
