import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import type { StaffBooking } from '@/services/api/schema';

import { type BookingDecision, useDecideBooking } from '../hooks/useDecideBooking';
import { formatCustomerName } from '../utils/customerLabels';

interface Props {
  booking: StaffBooking;
  decision: Exclude<BookingDecision, 'confirmed'>;
  onClose: () => void;
}

/** Asks before a decision that cannot be undone. */
export function BookingDecisionSheet({ booking, decision, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const decideBooking = useDecideBooking(booking.id, decision, { showsErrorInline: true });
  return (
    <ConfirmSheet
      title={t(`schedule.decision.${decision}.title`)}
      message={t(`schedule.decision.${decision}.message`, { name: formatCustomerName(booking.customerName) })}
      confirmLabel={t(`schedule.decision.${decision}.confirm`)}
      isDestructive={decision !== 'completed'}
      mutation={decideBooking}
      onConfirm={() => decideBooking.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
