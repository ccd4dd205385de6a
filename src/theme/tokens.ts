export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  sm: 10,
  md: 14,
  field: 16,
  button: 18,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 600;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

/** Margins and row gap of a screen body; also the `contentContainerStyle` of a full-screen list. */
export const screenContentStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
} as const;
