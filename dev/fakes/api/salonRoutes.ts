import type { DayAvailability, Salon, SalonSearchResult, Slot } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildSalon, buildSlot, TODAY } from './rowBuilders';

export interface SalonTables {
  readonly salons: Salon[];
  readonly availability: DayAvailability[];
  readonly slots: Slot[];
}

export function registerSalonRoutes(server: FakeApiServer): SalonTables {
  const salons = [buildSalon()];
  const slots = [buildSlot('10:00'), buildSlot('14:30')];
  const availability = [{ date: TODAY, isOpen: true, slotCount: slots.length }];

  function toSearchResult(salon: Salon): SalonSearchResult {
    return { ...salon, cheapestService: salon.services[0], nextSlots: slots, offerDiscount: salon.offers[0] };
  }

  function setFavourite(salonId: string, isFavourite: boolean): undefined {
    findRow(salons, salonId).isFavourite = isFavourite;
  }

  server.setHandler('GET /salons', ({ query }) => ({
    items: salons.filter((salon) => !query.favourites || salon.isFavourite).map(toSearchResult),
  }));
  server.setHandler('GET /salons/{id}', ({ id }) => findRow(salons, id));
  server.setHandler('GET /salons/{id}/availability', () => ({ items: availability }));
  server.setHandler('GET /salons/{id}/slots', ({ query }) => ({
    items: slots.filter((slot) => slot.localStart.date === query.date),
  }));
  server.setHandler('PUT /salons/{id}/favourite', ({ id }) => setFavourite(id, true));
  server.setHandler('DELETE /salons/{id}/favourite', ({ id }) => setFavourite(id, false));
  return { salons, availability, slots };
}
