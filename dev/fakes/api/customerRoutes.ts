import { type BookingTables, registerBookingRoutes } from './bookingRoutes';
import type { FakeApiServer } from './FakeApiServer';
import { type GiftCardTables, registerGiftCardRoutes } from './giftCardRoutes';
import { type LoyaltyTables, registerLoyaltyRoutes } from './loyaltyRoutes';
import { type OfferTables, registerOfferRoutes } from './offerRoutes';
import { registerSalonRoutes, type SalonTables } from './salonRoutes';

export type CustomerTables = SalonTables & BookingTables & LoyaltyTables & OfferTables & GiftCardTables;

/** The routes hold references to the tables, so a test changes a table in place instead of replacing it. */
export function registerCustomerRoutes(server: FakeApiServer): CustomerTables {
  return {
    ...registerSalonRoutes(server),
    ...registerBookingRoutes(server),
    ...registerLoyaltyRoutes(server),
    ...registerOfferRoutes(server),
    ...registerGiftCardRoutes(server),
  };
}
