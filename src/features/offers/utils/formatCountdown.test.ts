import '@/i18n';

import { formatCountdown } from './formatCountdown';

test.each([
  [0, '00:00'],
  [2530, '42:10'],
  [3600, '1:00:00'],
  [86_399, '23:59:59'],
  [187_200, '2d 4h'],
])('formatCountdown(%d) gives %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
