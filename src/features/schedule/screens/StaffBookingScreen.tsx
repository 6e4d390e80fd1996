import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/feedback/QueryContent';
import { SkeletonBlocks } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Button } from '@/components/shared/Button';
import type { ScreenProps } from '@/types/routes';

import { CancelReasonSheet } from '../components/CancelReasonSheet';
import { StaffBookingActionBar } from '../components/StaffBookingActionBar';
import { StaffBookingSummary } from '../components/StaffBookingSummary';
import { useStaffBooking } from '../hooks/useStaffBookings';

export function StaffBookingScreen({ route }: ScreenProps<'StaffBooking'>): ReactElement {
  const { t } = useTranslation();
  const bookingQuery = useStaffBooking(route.params.bookingId);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  return (
    <Screen>
      <ScreenHeader title={t('schedule.booking.title')} />
      <QueryContent query={bookingQuery} skeleton={<SkeletonBlocks heights={[64, 84, 96]} hasGutter />}>
        {(booking) => (
          <>
            <ScrollContent onRefresh={bookingQuery.refetch}>
              <StaffBookingSummary booking={booking} />
              {booking.nextStatuses.includes('cancelled') && (
                <Button
                  variant="destructiveText"
                  label={t('schedule.cancel.action')}
                  requiresNetwork
                  onPress={() => setIsCancelSheetOpen(true)}
                />
              )}
            </ScrollContent>
            <StaffBookingActionBar booking={booking} />
            {isCancelSheetOpen && (
              <CancelReasonSheet booking={booking} onClose={() => setIsCancelSheetOpen(false)} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
