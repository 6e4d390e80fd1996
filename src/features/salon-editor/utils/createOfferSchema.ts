import { t } from 'i18next';
import { mixed, object, type Schema, string } from 'yup';

import { formatInteger } from '@/utils/numberFormat';
import { parseCents } from '@/utils/parseCents';
import { requiredTextSchema } from '@/utils/validation';

import { isInRange, MAX_PRICE_CENTS, parseInteger } from './numberInput';
import type { OfferValues } from './offerForm';
import { toInstantMs } from './salonTime';

const MAX_CLAIM_COUNT = 100_000;
const TWO_YEARS_MS = 730 * 24 * 3_600_000;

/** `claimCount` is the number of existing claims, which maxClaims cannot go below. */
export function createOfferSchema(timeZone: string, claimCount: number): Schema {
  const minClaimCount = Math.max(1, claimCount);
  return object({
    title: requiredTextSchema,
    discountText: string().test((text = '', { parent, createError }) =>
      (parent as OfferValues).discountType === 'percent'
        ? isInRange(parseInteger(text), 1, 100) ||
          createError({ message: t('salonEditor.offers.percentError') })
        : isInRange(parseCents(text), 1, MAX_PRICE_CENTS) ||
          createError({ message: t('salonEditor.offers.amountError') }),
    ),
    end: mixed().test((_end, { parent, createError }) => {
      const { start, end } = parent as OfferValues;
      const endMs = toInstantMs(end, timeZone);
      if (endMs <= toInstantMs(start, timeZone))
        return createError({ message: t('salonEditor.offers.endBeforeStartError') });
      if (endMs <= Date.now()) return createError({ message: t('salonEditor.offers.endInPastError') });
      return (
        endMs < Date.now() + TWO_YEARS_MS || createError({ message: t('salonEditor.offers.endTooLateError') })
      );
    }),
    maxClaimsText: string().test(
      'range',
      () => t('salonEditor.offers.maxClaimsError', { min: formatInteger(minClaimCount) }),
      (text = '') => text.trim() === '' || isInRange(parseInteger(text), minClaimCount, MAX_CLAIM_COUNT),
    ),
  });
}
