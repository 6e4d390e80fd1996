import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { SuccessLayout } from '@/components/layout/SuccessLayout';
import { PushPermissionCard } from '@/features/notifications/components/PushPermissionCard';
import type { ScreenProps } from '@/types/routes';

import { BookingCard } from '../components/BookingCard';
import { useBooking } from '../hooks/useBookings';

export function BookingSuccessScreen({ navigation, route }: ScreenProps<'BookingSuccess'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;

  function openBooking(): void {
    navigation.popToTop();
    navigation.navigate('BookingDetail', { bookingId });
  }

  return (
    <QueryScreen query={useBooking(bookingId)} skeletonHeights={[180, 64, 80]}>
      {(booking) => {
        const status = booking.status === 'confirmed' ? 'confirmed' : 'requested';
        return (
          <SuccessLayout
            title={t(`bookings.success.${status}.title`)}
            message={t(`bookings.success.${status}.message`, { salon: booking.salon.name })}
            primaryAction={{ label: t('bookings.success.view'), onPress: openBooking }}
            secondaryAction={{ label: t('common.done'), onPress: () => navigation.popToTop() }}
          >
            <BookingCard booking={booking} />
            <PushPermissionCard />
          </SuccessLayout>
        );
      }}
    </QueryScreen>
  );
}
