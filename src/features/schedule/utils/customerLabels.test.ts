import '@/i18n';

import { formatCustomerName, formatVisitCount } from './customerLabels';

test('labels an empty customer name as a deleted account', () => {
  expect(formatCustomerName('')).toBe('Deleted account');
});

test.each([
  [{ isGuest: true, visitCount: 0 }, 'Walk-in or phone booking'],
  [{ isGuest: false, visitCount: 0 }, 'First visit'],
  [{ isGuest: false, visitCount: 1 }, '1 visit'],
  [{ isGuest: false, visitCount: 4 }, '4 visits'],
])('formats the visit count of %j as %j', (booking, expectedLabel) => {
  expect(formatVisitCount(booking)).toBe(expectedLabel);
});
