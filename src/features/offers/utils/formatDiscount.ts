import { t } from 'i18next';

import type { Discount } from '@/services/api/schema';
import { formatCompactCents } from '@/utils/numberFormat';

/** Gives "25%" or "$10". */
export function formatDiscountValue({ discountPct, discountCents = 0 }: Discount): string {
  return discountPct === undefined ? formatCompactCents(discountCents) : `${discountPct}%`;
}

/** Gives "25% off" or "$10 off". */
export function formatDiscount(discount: Discount): string {
  return t('offers.discount', { value: formatDiscountValue(discount) });
}
