import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Layout';
import { AmountRow } from '@/components/shared/AmountRow';
import { Text } from '@/components/shared/Text';
import type { BookingPrice } from '@/services/api/schema';
import { spacing } from '@/theme';
import { formatInteger } from '@/utils/numberFormat';

interface Props {
  serviceName: string;
  price: BookingPrice;
  /** False once the booking has ended, when nothing remains to pay or earn. */
  isPayable: boolean;
}

export function PriceSummary({ serviceName, price, isPayable }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={{ paddingVertical: spacing.md }}>
      <AmountRow label={serviceName} amountCents={price.priceCents} />
      {price.offerCents > 0 && (
        <AmountRow kind="deduction" label={t('bookings.price.offer')} amountCents={price.offerCents} />
      )}
      {price.voucherCents > 0 && (
        <AmountRow kind="deduction" label={t('bookings.price.voucher')} amountCents={price.voucherCents} />
      )}
      {isPayable && (
        <Column>
          <AmountRow kind="total" label={t('bookings.price.due')} amountCents={price.dueCents} />
          <Text variant="caption" color="onSurfaceVariant">
            {t('bookings.price.points', { points: formatInteger(price.points) })}
          </Text>
        </Column>
      )}
    </Column>
  );
}
