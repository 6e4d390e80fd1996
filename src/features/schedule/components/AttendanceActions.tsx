import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { Button } from '@/components/shared/Button';
import type { StaffBooking } from '@/services/api/schema';

import { BookingDecisionSheet } from './BookingDecisionSheet';

const decisions = ['no_show', 'completed'] as const;

export function AttendanceActions({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const [selectedDecision, setSelectedDecision] = useState<(typeof decisions)[number]>();

  return (
    <Row gap="sm">
      {decisions
        .filter((decision) => booking.nextStatuses.includes(decision))
        .map((decision) => (
          <Column key={decision} flex={1}>
            <Button
              variant={decision === 'completed' ? 'primary' : 'outlined'}
              label={t(`schedule.decision.${decision}.action`)}
              requiresNetwork
              onPress={() => setSelectedDecision(decision)}
            />
          </Column>
        ))}
      {selectedDecision && (
        <BookingDecisionSheet
          booking={booking}
          decision={selectedDecision}
          onClose={() => setSelectedDecision(undefined)}
        />
      )}
    </Row>
  );
}
