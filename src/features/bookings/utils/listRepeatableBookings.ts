import type { Booking } from '@/services/api/schema';

/** Returns the latest completed booking of each service. `pastBookings` is ordered latest first. */
export function listRepeatableBookings(pastBookings: Booking[]): Booking[] {
  const completedBookings = pastBookings.filter(({ status }) => status === 'completed');
  return completedBookings.filter(
    (booking) => completedBookings.find(({ serviceId }) => serviceId === booking.serviceId) === booking,
  );
}
