/** "K7QM4XRD" gives "K7QM-4XRD". */
export function formatCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
