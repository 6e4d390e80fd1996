import { t } from 'i18next';
import { object, string } from 'yup';

import { parseCents } from '@/utils/parseCents';

const MIN_AMOUNT_CENTS = 2500;
const MAX_AMOUNT_CENTS = 50_000;

export const purchaseSchema = object({
  amount: string().test(
    'amount',
    () => t('giftCards.buy.amountError'),
    (text = '') => {
      const amountCents = parseCents(text) ?? 0;
      return amountCents >= MIN_AMOUNT_CENTS && amountCents <= MAX_AMOUNT_CENTS;
    },
  ),
});
