import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingStatusPill } from '@/components/shared/BookingStatusPill';
import { Pill } from '@/components/shared/Pill';
import type { StaffBooking } from '@/services/api/schema';

export function StaffBookingStatus({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  if (booking.pendingVisitId) return <Pill tone="warning" label={t('schedule.checkedIn')} />;
  return <BookingStatusPill status={booking.status} />;
}
