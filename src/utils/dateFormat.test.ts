import { buildLocalTime } from '@dev/fakes/api/rowBuilders';

import { formatClockTime, formatDate, formatLocalTime, formatTimeRange } from './dateFormat';

test.each([
  ['00:00', '12:00 AM'],
  ['12:15', '12:15 PM'],
  ['24:00', '12:00 AM'],
])('formatClockTime gives %s as %s', (clockTime, expected) => {
  expect(formatClockTime(clockTime)).toBe(expected);
});

test('formatDate does not shift a calendar date by the time zone', () => {
  expect(formatDate('2027-01-16', 'short')).toBe('Sat, Jan 16');
});

test("formatLocalTime omits a zone that equals the phone's", () => {
  expect(formatLocalTime(buildLocalTime('14:00'))).toBe('2:00 PM');
});

test("formatLocalTime names a zone that differs from the phone's", () => {
  const phoneTime = buildLocalTime('14:00', '2027-06-12');

  expect(formatLocalTime({ ...phoneTime, zone: 'PDT', utcOffsetMin: phoneTime.utcOffsetMin - 180 })).toBe(
    '2:00 PM PDT',
  );
});

test.each([
  ['10:30', '11:30', '10:30–11:30 AM'],
  ['11:30', '12:30', '11:30 AM–12:30 PM'],
])('formatTimeRange gives %s to %s as %s', (start, end, expected) => {
  expect(formatTimeRange(buildLocalTime(start), buildLocalTime(end))).toBe(expected);
});
