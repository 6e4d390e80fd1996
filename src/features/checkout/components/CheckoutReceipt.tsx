import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Layout';
import { SuccessLayout } from '@/components/layout/SuccessLayout';
import { Text } from '@/components/shared/Text';
import type { Checkout } from '@/services/api/schema';
import { formatCents } from '@/utils/numberFormat';

import { CheckoutTotalsCard } from './CheckoutTotalsCard';

interface Props {
  checkout: Checkout;
  onDone: () => void;
}

/** Keeps the amount on screen while staff enter it on the salon's own terminal. */
export function CheckoutReceipt({ checkout, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SuccessLayout
      figure={
        <Column align="center" accessible>
          <Text variant="label" color="onGradientVariant">
            {t('checkout.totals.due')}
          </Text>
          <Text variant="balance" color="gold">
            {formatCents(checkout.dueCents)}
          </Text>
        </Column>
      }
      title={checkout.visitId ? t('checkout.receipt.visitTitle') : t('checkout.receipt.title')}
      message={checkout.dueCents > 0 ? t('checkout.receipt.collect') : t('checkout.receipt.nothingDue')}
      primaryAction={{ label: t('common.done'), onPress: onDone }}
    >
      <CheckoutTotalsCard checkout={checkout} />
    </SuccessLayout>
  );
}
