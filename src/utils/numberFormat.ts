// Amounts are US dollars, so every language uses the US number format.
const integerFormat = new Intl.NumberFormat('en-US');
const dollarFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** 1240 gives "1,240". */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** 4200 gives "$42.00". */
export function formatCents(amountCents: number): string {
  return dollarFormat.format(amountCents / 100);
}

/** 4200 gives "$42", and 4250 gives "$42.50". */
export function formatCompactCents(amountCents: number): string {
  return formatCents(amountCents).replace(/\.00$/, '');
}

/** Prefixes the formatted magnitude of `value` with "+" or a minus sign. Zero has no sign. */
export function formatSigned(value: number, formatMagnitude: (magnitude: number) => string): string {
  if (value === 0) return formatMagnitude(0);
  return (value > 0 ? '+' : '−') + formatMagnitude(Math.abs(value));
}
