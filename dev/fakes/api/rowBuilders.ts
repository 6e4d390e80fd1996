import type { LocalTime, Offer, OfferClaim, Salon, SalonSummary, Service, Slot } from '@/services/api/schema';

import { buildMedia } from './mediaRoutes';

/** The salon-local date in every fake response: a Saturday. */
export const TODAY = '2027-01-16';

/** Returns a LocalTime in the zone of the machine that runs the test, so that no zone name is shown. */
export function buildLocalTime(time: string, date = TODAY): LocalTime {
  return { date, time, zone: 'CST', utcOffsetMin: -new Date(`${date}T${time}`).getTimezoneOffset() };
}

/** Returns a one-hour slot. */
export function buildSlot(time: string, date = TODAY): Slot {
  const endTime = `${String(Number(time.slice(0, 2)) + 1).padStart(2, '0')}${time.slice(2)}`;
  return {
    startAt: new Date(`${date}T${time}`).toISOString(),
    localStart: buildLocalTime(time, date),
    localEnd: buildLocalTime(endTime, date),
  };
}

export function buildService(overrides: Partial<Service> = {}): Service {
  return {
    id: 'service-1',
    name: 'Gel manicure',
    durationMin: 60,
    priceCents: 4200,
    points: 420,
    ...overrides,
  };
}

export function buildSalonSummary(overrides: Partial<SalonSummary> = {}): SalonSummary {
  return {
    id: 'salon-1',
    name: 'Petal & Polish',
    address: '1208 E 6th St',
    city: 'Austin',
    state: 'TX',
    postcode: '78702',
    phone: '(512) 555-0142',
    lat: 30.2641,
    lng: -97.7295,
    photo: buildMedia('cover-1'),
    ...overrides,
  };
}

export function buildSalon(overrides: Partial<Salon> = {}): Salon {
  const openingHours = { open: '09:00', close: '19:00' };
  return {
    ...buildSalonSummary(),
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    today: TODAY,
    openStatus: { isOpen: true, changesAt: buildLocalTime('19:00') },
    hours: { monday: openingHours, friday: openingHours, saturday: openingHours },
    closures: [],
    slotCapacity: 1,
    autoConfirm: false,
    sellsGiftCards: true,
    isFavourite: false,
    photos: [buildMedia('cover-1')],
    services: [buildService()],
    portfolio: [],
    offers: [],
    ...overrides,
  };
}

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    id: 'offer-1',
    salon: buildSalonSummary(),
    title: 'Weekday nail art',
    description: 'Hand-painted art on all ten nails.',
    kind: 'standard',
    status: 'active',
    discountPct: 20,
    startsAt: new Date(`${TODAY}T09:00`).toISOString(),
    endsAt: new Date('2027-01-31T19:00').toISOString(),
    localStart: buildLocalTime('09:00'),
    localEnd: buildLocalTime('19:00', '2027-01-31'),
    serverTime: new Date(`${TODAY}T10:00`).toISOString(),
    claimCount: 0,
    ...overrides,
  };
}

export function buildOfferClaim(overrides: Partial<OfferClaim> = {}): OfferClaim {
  return {
    id: 'claim-1',
    offerId: 'offer-1',
    salon: buildSalonSummary(),
    title: 'Weekday nail art',
    discountPct: 20,
    expiresAt: new Date('2027-03-02T19:00').toISOString(),
    localExpiresAt: buildLocalTime('19:00', '2027-03-02'),
    isReserved: false,
    ...overrides,
  };
}
