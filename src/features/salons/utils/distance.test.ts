import { calculateDistanceMiles, formatMiles } from './distance';

test('calculateDistanceMiles gives 69.1 miles for one degree of latitude', () => {
  expect(calculateDistanceMiles({ lat: 30, lng: -97 }, { lat: 31, lng: -97 })).toBeCloseTo(69.1, 1);
});

test('calculateDistanceMiles halves a degree of longitude at latitude 60', () => {
  expect(calculateDistanceMiles({ lat: 60, lng: -150 }, { lat: 60, lng: -149 })).toBeCloseTo(34.55, 1);
});

test.each([
  [0, '0.1 mi'],
  [0.44, '0.4 mi'],
  [9.96, '10 mi'],
  [1512.3, '1,512 mi'],
])('formatMiles(%d) gives %s', (miles, expectedText) => {
  expect(formatMiles(miles)).toBe(expectedText);
});
