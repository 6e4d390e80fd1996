import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Text } from '@/components/shared/Text';
import { usePhoneCall } from '@/features/salons/hooks/usePhoneCall';
import type { Booking } from '@/services/api/schema';
import { formatDate, formatLocalTime } from '@/utils/dateFormat';
import { showSuccessToast } from '@/utils/feedback';

import { useCancelBooking } from '../hooks/useBookingMutations';
import { useCalendarExport } from '../hooks/useCalendarExport';
import { formatSlot } from '../utils/bookingFormat';

/** The actions of a requested or confirmed booking. */
export function BookingActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addToCalendar = useCalendarExport(booking);
  const cancelBooking = useCancelBooking(booking.id);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const { canCancel, localCancelDeadline: deadline } = booking;

  function closeConfirmation(): void {
    setIsConfirmOpen(false);
    cancelBooking.reset();
  }

  return (
    <Column gap="sm">
      <Row gap="sm" wraps>
        <Button
          variant="outlined"
          isCompact
          icon="calendar-outline"
          label={t('bookings.calendar.add')}
          onPress={addToCalendar}
          style={styles.action}
        />
        <Button
          variant="outlined"
          isCompact
          icon="time-outline"
          label={t('bookings.reschedule.title')}
          isDisabled={!canCancel}
          requiresNetwork
          onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
          style={styles.action}
        />
      </Row>
      <Column>
        <Button
          variant="destructiveText"
          isCompact
          label={t('bookings.cancel.action')}
          isDisabled={!canCancel}
          requiresNetwork
          onPress={() => setIsConfirmOpen(true)}
        />
        {canCancel && (
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {t('bookings.cancel.deadline', {
              time: formatLocalTime(deadline),
              date: formatDate(deadline.date, 'medium'),
            })}
          </Text>
        )}
      </Column>
      {!canCancel && <ContactSalonCard phone={booking.salon.phone} />}
      {isConfirmOpen && (
        <ConfirmSheet
          title={t('bookings.cancel.title')}
          message={t('bookings.cancel.message', { slot: formatSlot(booking) })}
          confirmLabel={t('bookings.cancel.confirm')}
          dismissLabel={t('bookings.cancel.dismiss')}
          isDestructive
          mutation={cancelBooking}
          onConfirm={() =>
            cancelBooking.mutate(undefined, {
              onSuccess: () => showSuccessToast(t('bookings.cancel.success')),
            })
          }
          onClose={closeConfirmation}
        />
      )}
    </Column>
  );
}

function ContactSalonCard({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const callSalon = usePhoneCall(phone);
  return (
    <Card gap="md">
      <Column>
        <Text variant="bodySmallBold" align="center">
          {t('errors.cancel_deadline_passed')}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('bookings.cancel.deadlinePassed')}
        </Text>
      </Column>
      {phone !== '' && (
        <Button
          variant="tonal"
          isCompact
          icon="call-outline"
          label={t('salons.callNumber', { phone })}
          onPress={callSalon}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '46%' },
});
