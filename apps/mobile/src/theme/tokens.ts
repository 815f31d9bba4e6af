export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { tag: 8, thumbnail: 12, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52 } as const;

/** Animation durations in milliseconds. Reanimated skips them under reduced motion. */
export const durations = { short: 150, medium: 220, long: 300 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.06)' },
  raised: { boxShadow: '0 4px 18px rgba(15, 23, 42, 0.15)' },
} as const;
