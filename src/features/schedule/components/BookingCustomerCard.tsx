import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/shared/Avatar';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { usePhoneCall } from '@/features/salons/hooks/usePhoneCall';
import type { StaffBooking } from '@/services/api/schema';
import { joinDetails } from '@/utils/joinDetails';

import { BookingDesignImage } from './BookingDesignImage';
import { formatCustomerName, formatVisitCount } from '../utils/customerLabels';

export function BookingCustomerCard({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { customerName, customerPhone, design } = booking;
  const callCustomer = usePhoneCall(customerPhone);

  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={customerName} size={52} />}
        title={formatCustomerName(customerName)}
        subtitle={joinDetails(formatVisitCount(booking), customerPhone)}
        trailing={
          customerPhone !== '' && (
            <IconButton
              variant="tonal"
              icon="call-outline"
              label={t('schedule.booking.call', { name: customerName })}
              onPress={callCustomer}
            />
          )
        }
      />
      {design && (
        <ListRow
          leading={<BookingDesignImage design={design} />}
          title={design.name}
          subtitle={joinDetails(
            t('schedule.booking.look'),
            t(`common.nailShape.${design.shape}`),
            t(`common.nailLength.${design.length}`),
          )}
        />
      )}
    </ListCard>
  );
}
