export const keypadRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
] as const;

export type KeypadKey = (typeof keypadRows)[number][number];

const AMOUNT_PATTERN = /^\d{1,5}(\.\d{0,2})?$/;

/** Returns `amountText` after a press of `key`. A key that would not give a dollar amount changes nothing. */
export function applyKeypadKey(amountText: string, key: KeypadKey): string {
  if (key === 'backspace') return amountText.slice(0, -1);
  if (amountText === '' || amountText === '0') return key === '.' ? '0.' : key;
  return AMOUNT_PATTERN.test(amountText + key) ? amountText + key : amountText;
}

/** Returns how many characters of the ".00" that completes `amountText` have not been typed. */
export function countUntypedCharacters(amountText: string): number {
  const [, decimals] = amountText.split('.');
  return decimals === undefined ? 3 : 2 - decimals.length;
}
