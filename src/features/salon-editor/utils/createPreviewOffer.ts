import { alignToDeviceClock } from '@/features/offers/utils/alignToDeviceClock';
import type { Offer, Salon } from '@/services/api/schema';

import { type OfferValues, toOfferRequest } from './offerForm';

/** OfferCard shows dates but no times, so it reads no zone. */
const unusedZone = { zone: '', utcOffsetMin: 0 };

/** Returns the offer of the unsaved `values` as customers get it now or, if it is scheduled, at its start. */
export function createPreviewOffer(salon: Salon, values: OfferValues, claimCount: number): Offer {
  const request = toOfferRequest(values, salon.timezone);
  const previewAtMs = Math.max(Date.parse(request.startsAt), Date.now());
  return alignToDeviceClock({
    ...request,
    id: '',
    salon,
    status: 'active',
    description: values.description,
    localStart: { ...values.start, ...unusedZone },
    localEnd: { ...values.end, ...unusedZone },
    serverTime: new Date(previewAtMs).toISOString(),
    claimCount,
    remainingClaimCount: request.maxClaims && Math.max(0, request.maxClaims - claimCount),
    photo: salon.portfolio.find((item) => item.id === values.portfolioItemId)?.photo ?? salon.photos[0],
  });
}
