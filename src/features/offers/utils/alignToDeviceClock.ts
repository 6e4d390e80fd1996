import type { Offer } from '@/services/api/schema';

/** Shifts endsAt of a newly received offer by the phone's clock error, so that its countdown follows the server's clock. */
export function alignToDeviceClock(offer: Offer): Offer {
  const remainingMs = Date.parse(offer.endsAt) - Date.parse(offer.serverTime);
  return { ...offer, endsAt: new Date(Date.now() + remainingMs).toISOString() };
}
