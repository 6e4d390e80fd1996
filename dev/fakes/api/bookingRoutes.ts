import type { Booking } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildSalonSummary, buildSlot } from './rowBuilders';

export interface BookingTables {
  readonly upcomingBookings: Booking[];
  readonly pastBookings: Booking[];
}

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    status: 'confirmed',
    salon: buildSalonSummary(),
    serviceId: 'service-1',
    serviceName: 'Gel manicure',
    durationMin: 60,
    ...buildSlot('10:00'),
    endAt: buildSlot('11:00').startAt,
    price: { priceCents: 4200, offerCents: 0, voucherCents: 0, dueCents: 4200, points: 420 },
    note: '',
    cancelReason: '',
    canCancel: true,
    cancelDeadline: buildSlot('08:00').startAt,
    localCancelDeadline: buildSlot('08:00').localStart,
    canCheckIn: false,
    ...overrides,
  };
}

export function registerBookingRoutes(server: FakeApiServer): BookingTables {
  const upcomingBookings: Booking[] = [];
  const pastBookings: Booking[] = [];

  function findBooking(id: string): Booking {
    return findRow([...upcomingBookings, ...pastBookings], id);
  }

  server.setHandler('GET /bookings', ({ query }) => ({
    items: query.period === 'past' ? pastBookings : upcomingBookings,
  }));
  server.setHandler('GET /bookings/{id}', ({ id }) => findBooking(id));
  server.setHandler('POST /bookings/preview', () => buildBooking().price);
  server.setHandler('POST /bookings', ({ body }) => {
    const booking = buildBooking({ id: 'created-booking', status: 'requested', ...body });
    upcomingBookings.push(booking);
    return booking;
  });
  server.setHandler('POST /bookings/{id}/cancel', ({ id }) =>
    Object.assign(findBooking(id), { status: 'cancelled', canCancel: false }),
  );
  server.setHandler('POST /bookings/{id}/reschedule', ({ id, body }) => Object.assign(findBooking(id), body));
  return { upcomingBookings, pastBookings };
}
