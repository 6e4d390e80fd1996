import { addSalonHours, toInstantMs, toSalonDateTime } from './salonTime';

describe.each([
  ['America/Los_Angeles', '2027-06-12', '14:00', '2027-06-12T21:00Z'],
  ['America/Phoenix', '2027-11-08', '00:15', '2027-11-08T07:15Z'],
  ['America/New_York', '2027-03-14', '03:30', '2027-03-14T07:30Z'],
  ['America/New_York', '2027-11-07', '03:00', '2027-11-07T08:00Z'],
])('in %s, %s at %s', (timeZone, date, time, instant) => {
  test(`converts to ${instant}`, () => {
    expect(toInstantMs({ date, time }, timeZone)).toBe(Date.parse(instant));
  });

  test(`converts from ${instant}`, () => {
    expect(toSalonDateTime(Date.parse(instant), timeZone)).toEqual({ date, time });
  });
});

test('adds elapsed hours across a daylight saving change', () => {
  expect(addSalonHours({ date: '2027-03-14', time: '01:00' }, 3, 'America/Chicago')).toEqual({
    date: '2027-03-14',
    time: '05:00',
  });
});
