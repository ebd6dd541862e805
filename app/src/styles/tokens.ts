export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, bubble: 15, sheet: 18, pill: 30 } as const;

export const size = {
  gutter: 16,
  /** The smallest thing a thumb is asked to hit. */
  target: 44,
  bar: 60,
  floatingButton: 64,
  band: 6,
  /** The centred column on a wide screen. */
  column: 680,
} as const;

/** The width, in multiples of the body text size, under which long words start to break. */
export const crampedBelowEms = 13;
