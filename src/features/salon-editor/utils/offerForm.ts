import type { Offer, OfferKind, OfferRequest } from '@/services/api/schema';
import { formatCompactCents } from '@/utils/numberFormat';
import { parseCents } from '@/utils/parseCents';

import { parseInteger } from './numberInput';
import { addSalonHours, type SalonDateTime, toInstantMs, toSalonDateTime } from './salonTime';

const QUARTER_HOUR_MS = 15 * 60_000;

export const defaultHourCounts: Record<OfferKind, number> = { standard: 14 * 24, flash: 3 };

export interface OfferValues {
  kind: OfferKind;
  title: string;
  description: string;
  discountType: 'percent' | 'amount';
  discountText: string;
  start: SalonDateTime;
  end: SalonDateTime;
  maxClaimsText: string;
  portfolioItemId?: string;
}

/** A new offer, or one that repeats an ended `offer`, starts at the last quarter hour and so is active at once. */
function getInitialPeriod(offer: Offer | undefined, timeZone: string): Pick<OfferValues, 'start' | 'end'> {
  if (offer && offer.status !== 'ended') return { start: offer.localStart, end: offer.localEnd };
  const start = toSalonDateTime(Math.floor(Date.now() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS, timeZone);
  return { start, end: addSalonHours(start, defaultHourCounts[offer?.kind ?? 'standard'], timeZone) };
}

export function toOfferValues(offer: Offer | undefined, timeZone: string): OfferValues {
  return {
    kind: offer?.kind ?? 'standard',
    title: offer?.title ?? '',
    description: offer?.description ?? '',
    discountType: offer?.discountCents ? 'amount' : 'percent',
    discountText: offer?.discountCents
      ? formatCompactCents(offer.discountCents).replace('$', '')
      : String(offer?.discountPct ?? 20),
    maxClaimsText: String(offer?.maxClaims ?? ''),
    portfolioItemId: offer?.portfolioItemId,
    ...getInitialPeriod(offer, timeZone),
  };
}

export function toOfferRequest(values: OfferValues, timeZone: string): OfferRequest {
  const { discountType, discountText, start, end, maxClaimsText, ...otherFields } = values;
  return {
    ...otherFields,
    ...(discountType === 'percent'
      ? { discountPct: parseInteger(discountText) ?? 0 }
      : { discountCents: parseCents(discountText) ?? 0 }),
    startsAt: new Date(toInstantMs(start, timeZone)).toISOString(),
    endsAt: new Date(toInstantMs(end, timeZone)).toISOString(),
    maxClaims: parseInteger(maxClaimsText) ?? undefined,
  };
}
