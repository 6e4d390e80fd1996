import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import type { Booking } from '@/services/api/schema';

import { StatusTracker } from './StatusTracker';

/** The booking's progress, or why it ended without a visit. */
export function BookingStatusCard({ booking: { status, cancelReason } }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  if (status === 'requested' || status === 'confirmed' || status === 'completed')
    return <StatusTracker status={status} />;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="close" tone="error" />}
        title={cancelReason ? t('bookings.detail.cancelledBySalon') : t(`common.bookingStatus.${status}`)}
        subtitle={cancelReason || t(`bookings.detail.explanation.${status}`)}
      />
    </ListCard>
  );
}
