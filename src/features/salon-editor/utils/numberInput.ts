export const MAX_PRICE_CENTS = 200_000;

/** "60", "60 min", "20%" and "1,000" give 60, 60, 20 and 1000. Any other text, such as "1 h", gives null. */
export function parseInteger(text: string): number | null {
  const digits = /^(\d+|\d{1,3}(?:,\d{3})+)\s*(?:%|min[a-z]*|phút)?$/i.exec(text.trim())?.[1];
  return digits === undefined ? null : Number(digits.replace(/,/g, ''));
}

export function isInRange(value: number | null, min: number, max: number): boolean {
  return value !== null && value >= min && value <= max;
}
