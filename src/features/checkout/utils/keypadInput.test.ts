import { applyKeypadKey, countUntypedCharacters } from './keypadInput';

test.each([
  ['appends a digit', '4', '2', '42'],
  ['replaces a leading zero', '0', '7', '7'],
  ['prefixes a leading point with zero', '', '.', '0.'],
  ['ignores a second point', '4.2', '.', '4.2'],
  ['ignores a third decimal', '4.25', '9', '4.25'],
  ['ignores a sixth dollar digit', '12345', '6', '12345'],
  ['removes the last character', '42.', 'backspace', '42'],
])('%s', (_name, amountText, key, expectedText) => {
  expect(applyKeypadKey(amountText, key)).toBe(expectedText);
});

test.each([
  ['42', 3],
  ['42.', 2],
  ['42.5', 1],
  ['42.50', 0],
])('%j has %i untyped characters', (amountText, expectedCount) => {
  expect(countUntypedCharacters(amountText)).toBe(expectedCount);
});
