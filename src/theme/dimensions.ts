export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { xs: 6, sm: 10, md: 14, lg: 20, xl: 24, full: 999 } as const;

export const controlHeight = { button: 52, compactButton: 40, chip: 36, touchTarget: 44 } as const;
