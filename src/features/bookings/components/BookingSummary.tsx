import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { IconButton } from '@/components/shared/IconButton';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { SalonRow } from '@/features/salons/components/SalonRow';
import { usePhoneCall } from '@/features/salons/hooks/usePhoneCall';
import type { Booking } from '@/services/api/schema';

import { DesignRow } from './DesignRow';
import { PriceSummary } from './PriceSummary';

export function BookingSummary({ booking, isOpen }: { booking: Booking; isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { salon, design, tryOnId } = booking;
  const callSalon = usePhoneCall(salon.phone);

  return (
    <ListCard>
      <Row gap="sm">
        <Column flex={1}>
          <SalonRow
            salon={salon}
            hasChevron={false}
            onPress={() => navigation.navigate('SalonDetail', { salonId: salon.id })}
          />
        </Column>
        {salon.phone !== '' && (
          <IconButton variant="tonal" icon="call-outline" label={t('salons.call')} onPress={callSalon} />
        )}
      </Row>
      {design && (
        <DesignRow
          design={design}
          onPress={tryOnId ? () => navigation.navigate('TryOnDetail', { tryOnId }) : undefined}
        />
      )}
      {booking.note !== '' && <ListRow title={t('bookings.detail.note')} subtitle={booking.note} />}
      <PriceSummary serviceName={booking.serviceName} price={booking.price} isPayable={isOpen} />
    </ListCard>
  );
}
