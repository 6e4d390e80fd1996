import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SuccessLayout } from '@/components/layout/SuccessLayout';

import { useRemoveRoutes } from '../hooks/useRemoveRoutes';
import { useReturnToGiftCards } from '../hooks/useReturnToGiftCards';

/** These screens show the gift card, which the user no longer owns. */
const giftCardRouteNames = ['GiftCardDetail', 'Payment'] as const;

export function TransferSuccess({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const returnToGiftCards = useReturnToGiftCards();
  useRemoveRoutes(giftCardRouteNames);

  return (
    <SuccessLayout
      title={t('giftCards.send.successTitle')}
      message={t('giftCards.send.successMessage', { email })}
      primaryAction={{ label: t('common.done'), onPress: returnToGiftCards }}
    />
  );
}
