import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/shared/IconBadge';
import { ListCard } from '@/components/shared/ListCard';
import { ListRow } from '@/components/shared/ListRow';
import { formatCompactCents } from '@/utils/numberFormat';

import { isPaymentOpen, usePayment } from '../hooks/usePayment';

export function OpenPaymentCard({ paymentId }: { paymentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: payment } = usePayment(paymentId);
  if (!payment || !isPaymentOpen(payment)) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconBadge icon="card-outline" tone="warning" />}
        title={t('giftCards.list.openPayment', { amount: formatCompactCents(payment.amountCents) })}
        subtitle={payment.salon.name}
        onPress={() => navigation.navigate('Payment', { paymentId })}
      />
    </ListCard>
  );
}
