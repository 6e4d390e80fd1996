import { useTranslation } from 'react-i18next';

import type { Booking } from '@/services/api/schema';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/utils/feedback';

/** Returns a function that opens the system's event form for the booking. */
export function useCalendarExport({ salon, serviceName, startAt, endAt }: Booking): () => void {
  const { t } = useTranslation();
  const { calendar, links } = useServices();

  async function openEventForm(): Promise<void> {
    const result = await calendar.openEventForm({
      title: t('bookings.calendar.eventTitle', { service: serviceName, salon: salon.name }),
      location: `${salon.address}, ${salon.city}, ${salon.state} ${salon.postcode}`,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
    });
    if (result === 'opened') return;
    showToast({
      type: 'error',
      title: t('bookings.calendar.deniedTitle'),
      body: t('bookings.calendar.deniedMessage'),
      onPress: () => void links.openSettings(),
    });
  }

  return () => {
    openEventForm().catch(() => showToast({ type: 'error', title: t('bookings.calendar.failed') }));
  };
}
