import { parseInteger } from './numberInput';

test.each([
  [' 60 ', 60],
  ['60 min', 60],
  ['45 minutos', 45],
  ['20%', 20],
  ['1,000', 1000],
  ['', null],
  ['1 h', null],
  ['12,5', null],
  ['-5', null],
])('parses %j as %j', (text, expectedValue) => {
  expect(parseInteger(text)).toBe(expectedValue);
});
