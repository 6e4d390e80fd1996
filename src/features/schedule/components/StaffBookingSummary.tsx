import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/layout/Layout';
import { AmountRow } from '@/components/shared/AmountRow';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { Text } from '@/components/shared/Text';
import type { StaffBooking } from '@/services/api/schema';
import { formatDate, formatTimeRange } from '@/utils/dateFormat';

import { BookingCustomerCard } from './BookingCustomerCard';
import { StaffBookingStatus } from './StaffBookingStatus';

export function StaffBookingSummary({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const { serviceName, durationMin, localStart, localEnd, price } = booking;

  return (
    <>
      <Column gap="xs">
        <Text variant="display" role="heading">
          {formatTimeRange(localStart, localEnd)}
        </Text>
        <Row gap="sm" justify="space-between" wraps>
          <Text color="onSurfaceVariant">{formatDate(localStart.date, 'full')}</Text>
          <StaffBookingStatus booking={booking} />
        </Row>
      </Column>
      <BookingCustomerCard booking={booking} />
      <TextCard label={t('schedule.booking.cancelReason')} text={booking.cancelReason} />
      <TextCard label={t('schedule.booking.note')} text={booking.note} />
      <Card gap="sm">
        <AmountRow
          label={t('schedule.serviceWithDuration', { serviceName, durationMin })}
          amountCents={price.priceCents}
        />
        {price.offerCents > 0 && (
          <AmountRow kind="deduction" label={t('checkout.totals.offer')} amountCents={price.offerCents} />
        )}
        {price.voucherCents > 0 && (
          <AmountRow kind="deduction" label={t('checkout.totals.voucher')} amountCents={price.voucherCents} />
        )}
        <Divider />
        <AmountRow kind="total" label={t('schedule.booking.total')} amountCents={price.dueCents} />
      </Card>
    </>
  );
}

function TextCard({ label, text }: { label: string; text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Card gap="xs">
      <Text variant="label" color="onSurfaceVariant">
        {label}
      </Text>
      <Text>{text}</Text>
    </Card>
  );
}
