import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SuccessLayout } from '@/components/layout/SuccessLayout';
import { Text } from '@/components/shared/Text';
import { CodePanel } from '@/features/rewards/components/CodePanel';
import type { Payment } from '@/services/api/schema';
import { formatCompactCents } from '@/utils/numberFormat';

import { useGiftCard } from '../hooks/useGiftCards';
import { useRemoveRoutes } from '../hooks/useRemoveRoutes';
import { useReturnToGiftCards } from '../hooks/useReturnToGiftCards';

const purchaseRouteNames = ['SelectGiftCardSalon', 'BuyGiftCard'] as const;

export function PurchaseSuccess({
  payment: { giftCardId, amountCents, salon },
}: {
  payment: Payment;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnToGiftCards = useReturnToGiftCards();
  const { data: giftCard } = useGiftCard(giftCardId);
  useRemoveRoutes(purchaseRouteNames);
  return (
    <SuccessLayout
      figure={
        <Text variant="balance" color="gold" align="center">
          {formatCompactCents(amountCents)}
        </Text>
      }
      title={t('giftCards.payment.paid.title')}
      message={t('giftCards.payment.paid.message', { salon: salon.name })}
      primaryAction={{
        label: t('giftCards.send.title'),
        onPress: () => navigation.navigate('SendGiftCard', { giftCardId }),
      }}
      secondaryAction={{ label: t('common.done'), onPress: returnToGiftCards }}
    >
      {giftCard && <CodePanel code={giftCard.code} />}
    </SuccessLayout>
  );
}
