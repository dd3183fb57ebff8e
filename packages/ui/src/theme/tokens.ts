export const SPACE = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screenMargin: 20,
  cardGap: 14,
  cardPadding: 18,
  rowPadding: 14,
} as const;

export const RADIUS = { control: 10, card: 14, sheet: 20, full: 999 } as const;

export const SIZE = { touchTarget: 44, button: 50, row: 56, tabBar: 54 } as const;

export const MOTION = { pressDurationMs: 90, transitionDurationMs: 250, pressScale: 0.97 } as const;

export const OPACITY = { pressed: 0.8, disabled: 0.4 } as const;

/** Caps on the system font scale. `compact` is for text in a fixed grid, such as the tab bar. */
export const MAX_FONT_SCALE = { default: 2, compact: 1.3 } as const;
