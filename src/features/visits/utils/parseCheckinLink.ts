/** Returns the code in a salon's check-in link, or undefined for any other QR content. */
export function parseCheckinLink(content: string): string | undefined {
  return /^tenfold:\/\/check-in\/(\d{6})$/i.exec(content.trim())?.[1];
}
