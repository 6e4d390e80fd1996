import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/shared/Button';
import type { StaffBooking } from '@/services/api/schema';

import { AttendanceActions } from './AttendanceActions';
import { RequestActions } from './RequestActions';

/** The next step for `booking`, if it has one. Approving a visit also completes its booking. */
export function StaffBookingActionBar({ booking }: { booking: StaffBooking }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (booking.pendingVisitId) {
    return (
      <ActionBar>
        <Button
          label={t('checkout.form.visitTitle')}
          onPress={() => navigation.navigate('Checkout', { visitId: booking.pendingVisitId })}
        />
      </ActionBar>
    );
  }
  if (booking.nextStatuses.includes('declined')) {
    return (
      <ActionBar>
        <RequestActions booking={booking} />
      </ActionBar>
    );
  }
  if (booking.nextStatuses.includes('completed')) {
    return (
      <ActionBar>
        <AttendanceActions booking={booking} />
      </ActionBar>
    );
  }
  return null;
}
