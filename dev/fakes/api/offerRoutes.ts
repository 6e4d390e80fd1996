import type { Offer, OfferClaim } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildOfferClaim } from './rowBuilders';

export interface OfferTables {
  readonly offers: Offer[];
  readonly offerClaims: OfferClaim[];
}

export function registerOfferRoutes(server: FakeApiServer): OfferTables {
  const offers: Offer[] = [];
  const offerClaims: OfferClaim[] = [];

  server.setHandler('GET /offers', () => ({ items: offers }));
  server.setHandler('GET /offers/{id}', ({ id }) => findRow(offers, id));
  server.setHandler('GET /offer-claims', () => ({ items: offerClaims }));
  server.setHandler('POST /offers/{id}/claims', ({ id }) => {
    findRow(offers, id).claimStatus = 'claimed';
    const claim = buildOfferClaim({ offerId: id });
    offerClaims.push(claim);
    return claim;
  });
  return { offers, offerClaims };
}
