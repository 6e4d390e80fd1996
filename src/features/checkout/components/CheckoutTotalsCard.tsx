import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/layout/Layout';
import { AmountRow } from '@/components/shared/AmountRow';
import { Card } from '@/components/shared/Card';
import { Divider } from '@/components/shared/Divider';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { formatCustomerName } from '@/features/schedule/utils/customerLabels';
import type { Checkout } from '@/services/api/schema';
import { formatInteger } from '@/utils/numberFormat';

export function CheckoutTotalsCard({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation();
  const deductions = [
    { label: t('checkout.totals.offer'), amountCents: checkout.offerCents },
    { label: t('checkout.totals.voucher'), amountCents: checkout.voucherCents },
    { label: t('checkout.totals.giftCard'), amountCents: checkout.giftCardCents },
  ].filter(({ amountCents }) => amountCents > 0);

  return (
    <Card gap="md">
      <AmountRow label={t('checkout.totals.bill')} amountCents={checkout.billCents} />
      {deductions.map((deduction) => (
        <AmountRow key={deduction.label} kind="deduction" {...deduction} />
      ))}
      {checkout.visitId !== undefined && (
        <>
          <Divider />
          <Row gap="sm">
            <Icon name="sparkles" size={18} color="primary" />
            <Text variant="bodySmallBold" color="primary">
              {t('checkout.totals.pointsEarned', {
                name: formatCustomerName(checkout.customerName),
                points: formatInteger(checkout.pointsAwarded),
              })}
            </Text>
          </Row>
        </>
      )}
    </Card>
  );
}
