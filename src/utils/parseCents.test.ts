import { parseCents } from './parseCents';

test.each([
  ['42', 4200],
  ['42,50', 4250],
  ['42,5', 4250],
  ['19.99', 1999],
  ['42.', 4200],
  ['.5', 50],
  ['0', 0],
  ['$1,250', 125000],
  [' $ 1,250.75 ', 125075],
  ['42$', 4200],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(['', '$', '.', '1.250', '0,250', '12,34,56', '4 2', '-5', '1e3', 'ten', '9'.repeat(20)])(
  'returns null for %j',
  (text) => {
    expect(parseCents(text)).toBeNull();
  },
);
