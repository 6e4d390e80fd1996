import { buildBooking } from '@dev/fakes/api/bookingRoutes';

import { formatBookingHeadline } from './bookingFormat';

// It is still January 15 in Los Angeles.
beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-16T02:00:00Z')));

test.each([
  ['2027-01-14', 'Past booking'],
  ['2027-01-15', 'See you today'],
  ['2027-01-16', 'See you tomorrow'],
  ['2027-01-21', 'See you Thursday'],
  ['2027-01-22', 'See you Jan 22'],
])('the headline of a confirmed Los Angeles booking on %s is "%s"', (date, expectedHeadline) => {
  const booking = buildBooking({ localStart: { date, time: '19:00', zone: 'PST', utcOffsetMin: -480 } });

  expect(formatBookingHeadline(booking)).toBe(expectedHeadline);
});
