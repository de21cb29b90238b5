export const metrics = {
  buttonHeight: 52,
  cardPadding: 16,
  /** Bottom padding that keeps the last row of a list clear of the floating button. */
  floatingButtonClearance: 96,
  gap: 12,
  gutter: 20,
  radius: 16,
  touchTarget: 44,
} as const;

export const MOTION_TIMING = { duration: 220 };
