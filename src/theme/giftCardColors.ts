/** Each has a contrast above 7 with white text. */
const giftCardColors = ['#74122F', '#153F35', '#3F2563', '#173A5C', '#5F1A4E'] as const;

/** Returns the same colour for every gift card of one salon. */
export function getGiftCardColor(salonId: string): string {
  const checksum = Array.from(salonId).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return giftCardColors[checksum % giftCardColors.length] ?? giftCardColors[0];
}
