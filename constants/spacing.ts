export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { bar: 4, input: 12, button: 14, card: 18, sheet: 20, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.xl;
export const MIN_TOUCH_SIZE = 44;
export const ICON_SIZES = { small: 16, medium: 20, large: 24 } as const;

/** Keeps lines of text and forms readable on a tablet. */
export const MAX_CONTENT_WIDTH = 680;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Below this window height, illustrations shrink so that the content stays visible. */
export const SHORT_WINDOW_HEIGHT = 700;
