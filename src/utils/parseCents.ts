/** Dollars with optional thousands commas, then a point and up to two decimals. */
const POINT_DECIMAL_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
/** The decimal keypad of a Spanish or Vietnamese phone has a comma instead of a point. */
const COMMA_DECIMAL_PATTERN = /^(\d*),(\d{0,2})$/;

/** "42,50", "19.99" and "$1,250" give 4250, 1999 and 125000. Ambiguous text, such as "1.250", gives null. */
export function parseCents(text: string): number | null {
  const amountText = text.trim().replace(/^\$\s*|\s*\$$/, '');
  const match = POINT_DECIMAL_PATTERN.exec(amountText) ?? COMMA_DECIMAL_PATTERN.exec(amountText);
  if (!match || !/\d/.test(amountText)) return null;

  const [, dollars = '', decimals = ''] = match;
  const amountCents = Number(dollars.replace(/,/g, '') + decimals.padEnd(2, '0'));
  return Number.isSafeInteger(amountCents) ? amountCents : null;
}
