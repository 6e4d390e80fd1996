import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ServicesEmptyState } from '@/features/salon-editor/components/ServicesEmptyState';
import { StaffSalonScreen } from '@/features/salon-editor/components/StaffSalonScreen';
import type { ScreenProps } from '@/types/routes';

import { GuestBookingForm } from '../components/GuestBookingForm';

export function GuestBookingScreen({ route }: ScreenProps<'GuestBooking'>): ReactElement {
  const { t } = useTranslation();
  const date = route.params?.date;
  return (
    <StaffSalonScreen title={t('schedule.guest.title')}>
      {(salon) =>
        salon.services[0] ? (
          <GuestBookingForm
            salon={salon}
            initialServiceId={salon.services[0].id}
            initialDate={date && date > salon.today ? date : salon.today}
          />
        ) : (
          <ServicesEmptyState />
        )
      }
    </StaffSalonScreen>
  );
}
