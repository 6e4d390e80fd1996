import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout/ActionBar';
import { Button } from '@/components/shared/Button';
import { Text } from '@/components/shared/Text';
import { CheckInButton } from '@/features/visits/components/CheckInButton';
import type { Booking } from '@/services/api/schema';

export function BookingActionBar({ booking, isOpen }: { booking: Booking; isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { salon, serviceId, visitId, canCheckIn } = booking;

  if (!isOpen) {
    return (
      <ActionBar>
        <Button
          label={t('bookings.bookAgain')}
          requiresNetwork
          onPress={() => navigation.navigate('Book', { salonId: salon.id, serviceId })}
        />
      </ActionBar>
    );
  }
  if (visitId) {
    return (
      <ActionBar>
        <Button
          variant="tonal"
          label={t('bookings.detail.viewVisit')}
          onPress={() => navigation.navigate('VisitDetail', { visitId })}
        />
      </ActionBar>
    );
  }
  return (
    <ActionBar>
      <CheckInButton isDisabled={!canCheckIn} />
      {!canCheckIn && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('bookings.detail.checkInHint')}
        </Text>
      )}
    </ActionBar>
  );
}
