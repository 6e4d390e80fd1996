import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import type { StaffBooking } from '@/services/api/schema';

import { BookingDecisionSheet } from './BookingDecisionSheet';
import { useDecideBooking } from '../hooks/useDecideBooking';

interface Props {
  booking: StaffBooking;
  isCompact?: boolean;
}

export function RequestActions({ booking, isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const confirmBooking = useDecideBooking(booking.id, 'confirmed');
  const [isDeclineSheetOpen, setIsDeclineSheetOpen] = useState(false);

  return (
    <Row gap="sm">
      <Column flex={1}>
        <Button
          variant="outlined"
          label={t('schedule.decision.declined.action')}
          isCompact={isCompact}
          requiresNetwork
          onPress={() => setIsDeclineSheetOpen(true)}
        />
      </Column>
      {booking.nextStatuses.includes('confirmed') && (
        <Column flex={1}>
          <Button
            label={t('schedule.decision.confirmed.action')}
            isCompact={isCompact}
            isPending={confirmBooking.isPending}
            requiresNetwork
            onPress={confirmBooking.mutate}
          />
        </Column>
      )}
      {isDeclineSheetOpen && (
        <BookingDecisionSheet
          booking={booking}
          decision="declined"
          onClose={() => setIsDeclineSheetOpen(false)}
        />
      )}
    </Row>
  );
}
