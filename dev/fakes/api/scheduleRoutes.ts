import type { BookingStatus, StaffBooking } from '@/services/api/schema';

import { type FakeApiServer, findRow } from './FakeApiServer';
import { buildSlot, TODAY } from './rowBuilders';

export interface ScheduleTables {
  readonly bookings: StaffBooking[];
  readonly conflicts: StaffBooking[];
}

export function buildStaffBooking(overrides: Partial<StaffBooking> = {}): StaffBooking {
  return {
    id: 'booking-1',
    status: 'confirmed',
    customerName: 'Maya Reyes',
    customerPhone: '(512) 555-0199',
    isGuest: false,
    visitCount: 4,
    serviceName: 'Gel manicure',
    durationMin: 60,
    ...buildSlot('10:30'),
    price: { priceCents: 4200, offerCents: 0, voucherCents: 0, dueCents: 4200, points: 420 },
    note: '',
    cancelReason: '',
    nextStatuses: ['completed', 'no_show', 'cancelled'],
    ...overrides,
  };
}

export function registerScheduleRoutes(server: FakeApiServer): ScheduleTables {
  const bookings: StaffBooking[] = [];
  const conflicts: StaffBooking[] = [];

  function setStatus(id: string, status: BookingStatus, cancelReason = ''): StaffBooking {
    return Object.assign(findRow(bookings, id), { status, cancelReason, nextStatuses: [] });
  }

  server.setHandler('GET /staff/schedule', ({ query: { date = TODAY } }) => ({
    date,
    today: TODAY,
    salonName: 'Petal & Polish',
    bookings: bookings.filter((booking) => booking.localStart.date === date),
    bookingCount: 14,
    checkinCount: 3,
    revenueCents: 48_600,
  }));
  server.setHandler('GET /staff/slots', ({ query }) => ({
    items: [buildSlot('11:00', query.date), buildSlot('14:00', query.date)],
  }));
  server.setHandler('GET /staff/booking-requests', () => ({
    items: bookings.filter((booking) => booking.status === 'requested'),
  }));
  server.setHandler('GET /staff/booking-conflicts', () => ({ items: conflicts }));
  server.setHandler('GET /staff/bookings/{id}', ({ id }) => findRow(bookings, id));
  server.setHandler('POST /staff/bookings/{id}/confirm', ({ id }) => setStatus(id, 'confirmed'));
  server.setHandler('POST /staff/bookings/{id}/decline', ({ id }) => setStatus(id, 'declined'));
  server.setHandler('POST /staff/bookings/{id}/complete', ({ id }) => setStatus(id, 'completed'));
  server.setHandler('POST /staff/bookings/{id}/no-show', ({ id }) => setStatus(id, 'no_show'));
  server.setHandler('POST /staff/bookings/{id}/cancel', ({ id, body }) =>
    setStatus(id, 'cancelled', body.reason),
  );
  server.setHandler('POST /staff/bookings', ({ body }) => {
    const booking = buildStaffBooking({ id: 'guest-booking', isGuest: true, customerName: body.guestName });
    bookings.push(booking);
    return booking;
  });
  return { bookings, conflicts };
}
