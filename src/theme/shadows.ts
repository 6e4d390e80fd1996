export const shadows = {
  card: '0 2px 12px #26161B12',
  floating: '0 3px 12px #26161B24',
} as const;
