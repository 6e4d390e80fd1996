/** Reanimated skips these animations when the system's Reduce Motion setting is on. */
export const durationMs = { short: 180, medium: 250 } as const;
