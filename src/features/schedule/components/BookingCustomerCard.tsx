import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/shared/Avatar';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import type { StaffBooking } from '@/services/api/schema';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/utils/feedback';

import { BookingDesignImage } from './BookingDesignImage';
import { formatCustomerName, formatVisitCount } from '../utils/customerLabels';

export function BookingCustomerCard({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const { customerName, customerPhone, design } = booking;

  function handleCall(): void {
    links
      .openUrl(`tel:+1${customerPhone.replace(/\D/g, '')}`)
      .catch(() => showToast({ type: 'error', title: t('schedule.booking.callFailed') }));
  }

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={customerName} size={52} />}
        title={formatCustomerName(customerName)}
        subtitle={[formatVisitCount(booking), customerPhone].filter(Boolean).join(' · ')}
        trailing={
          customerPhone !== '' && (
            <IconButton
              variant="tonal"
              icon="call-outline"
              label={t('schedule.booking.call', { name: customerName })}
              onPress={handleCall}
            />
          )
        }
      />
      {design && (
        <ListRow
          leading={<BookingDesignImage design={design} />}
          title={design.name}
          subtitle={[
            t('schedule.booking.look'),
            t(`common.nailShape.${design.shape}`),
            t(`common.nailLength.${design.length}`),
          ].join(' · ')}
        />
      )}
    </ListCard>
  );
}
