import { buildLocalTime, TODAY } from '@dev/fakes/api/rowBuilders';

import { formatStatusChange } from './salonFormat';

test.each([
  [true, '19:00', TODAY, 'until 7 PM'],
  [true, '00:00', '2027-01-17', 'until 12 AM'],
  [false, '09:30', TODAY, 'until 9:30 AM'],
  [false, '09:00', '2027-01-18', 'until Mon 9 AM'],
  [false, '09:00', '2027-01-23', 'until Jan 23'],
])(
  'formatStatusChange with isOpen=%s and a change at %s on %s gives "%s"',
  (isOpen, time, date, expectedText) => {
    expect(formatStatusChange({ isOpen, changesAt: buildLocalTime(time, date) }, TODAY)).toBe(expectedText);
  },
);
