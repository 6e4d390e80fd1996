import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import type { Checkout } from '@/services/api/schema';

import { CheckoutTotalsCard } from './CheckoutTotalsCard';
import { useVoidCheckout } from '../hooks/useCheckouts';

interface Props {
  checkout: Checkout;
  onClose: () => void;
}

export function VoidCheckoutSheet({ checkout, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const voidCheckout = useVoidCheckout();
  return (
    <ConfirmSheet
      title={t('checkout.void.title')}
      message={checkout.visitId ? t('checkout.void.visitMessage') : t('checkout.void.message')}
      confirmLabel={t('checkout.void.confirm')}
      isDestructive
      mutation={voidCheckout}
      onConfirm={() => voidCheckout.mutate(checkout.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <CheckoutTotalsCard checkout={checkout} />
    </ConfirmSheet>
  );
}
