import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Text } from '@/components/shared/Text';
import type { ScreenProps } from '@/types/routes';

import { BookingActionBar } from '../components/BookingActionBar';
import { BookingActions } from '../components/BookingActions';
import { BookingStatusCard } from '../components/BookingStatusCard';
import { BookingSummary } from '../components/BookingSummary';
import { useBooking } from '../hooks/useBookings';
import { countDaysUntil, formatBookingHeadline, formatSlot } from '../utils/bookingFormat';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const bookingQuery = useBooking(route.params.bookingId);
  const title = t('bookings.detail.title');

  return (
    <QueryScreen query={bookingQuery} title={title} skeletonHeights={[64, 84, 200, 44]}>
      {(booking) => {
        const dayCount = countDaysUntil(booking.localStart);
        const isOpen = ['requested', 'confirmed'].includes(booking.status) && dayCount >= 0;
        return (
          <Screen key={booking.id}>
            <ScreenHeader title={title} />
            <ScrollContent onRefresh={bookingQuery.refetch}>
              <Column gap="xs">
                <Text variant="display" role="heading">
                  {formatBookingHeadline(booking)}
                </Text>
                <Text color="onSurfaceVariant">
                  {formatSlot(
                    booking,
                    booking.status === 'confirmed' && dayCount < 7 ? 'monthDayLong' : 'short',
                  )}
                </Text>
              </Column>
              <BookingStatusCard booking={booking} />
              <BookingSummary booking={booking} isOpen={isOpen} />
              {isOpen && <BookingActions booking={booking} />}
            </ScrollContent>
            <BookingActionBar booking={booking} isOpen={isOpen} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
