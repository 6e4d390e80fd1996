import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/feedback/QueryScreen';
import { Column } from '@/components/layout/Layout';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Text } from '@/components/shared/Text';
import { hasErrorCode } from '@/services/api/ApiError';
import type { Slot } from '@/services/api/schema';
import type { ScreenProps } from '@/types/routes';
import { showSuccessToast } from '@/utils/feedback';

import { SlotActionBar } from '../components/SlotActionBar';
import { SlotPicker, type SlotSelection } from '../components/SlotPicker';
import { useRescheduleBooking } from '../hooks/useBookingMutations';
import { useBooking } from '../hooks/useBookings';
import { formatSlot } from '../utils/bookingFormat';

export function RescheduleScreen({ navigation, route }: ScreenProps<'Reschedule'>): ReactElement {
  const { t } = useTranslation();
  const { bookingId } = route.params;
  const rescheduleBooking = useRescheduleBooking(bookingId);
  const [selection, setSelection] = useState<SlotSelection>({});
  const title = t('bookings.reschedule.title');

  function handleSubmit({ startAt }: Slot): void {
    rescheduleBooking.mutate(
      { startAt },
      {
        onSuccess: ({ status }) => {
          showSuccessToast(t(`bookings.reschedule.${status === 'confirmed' ? 'confirmed' : 'requested'}`));
          navigation.goBack();
        },
        onError: (error) => {
          if (hasErrorCode(error, 'slot_taken', 'slot_unavailable')) setSelection({ date: selection.date });
        },
      },
    );
  }

  return (
    <QueryScreen query={useBooking(bookingId)} title={title} skeletonHeights={[56, 80, 96, 96]}>
      {(booking) => (
        <Screen>
          <ScreenHeader title={title} />
          <ScrollContent>
            <Column gap="xs">
              <Text variant="headline" role="heading">
                {t('bookings.reschedule.heading')}
              </Text>
              <Text variant="bodySmall" color="onSurfaceVariant">
                {t('bookings.reschedule.message', { slot: formatSlot(booking) })}
              </Text>
            </Column>
            <SlotPicker
              search={{
                salonId: booking.salon.id,
                serviceId: booking.serviceId,
                rescheduleBookingId: bookingId,
              }}
              selection={{ date: booking.localStart.date, ...selection }}
              onChange={setSelection}
            />
          </ScrollContent>
          <SlotActionBar
            title={booking.serviceName}
            slot={selection.slot?.startAt === booking.startAt ? undefined : selection.slot}
            submitLabel={t('bookings.reschedule.submit')}
            isPending={rescheduleBooking.isPending}
            onSubmit={handleSubmit}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
