export const SPACING = { xs: 4, sm: 8, md: 14, lg: 20, xl: 28, xxl: 40, gutter: 18, betweenCards: 12 } as const;

export const RADII = { field: 12, button: 14, row: 16, glass: 22, group: 24, sheet: 28, pill: 999 } as const;

/** The smallest width and height of anything that can be tapped. */
export const MIN_TARGET_SIZE = 44;

/** Pages stop widening here on tablets and desktops. */
export const MAX_PAGE_WIDTH = 680;

/** Sheets, cards and bars over the sky stop widening here. */
export const MAX_OVERLAY_WIDTH = 520;

/** A lower window is a small phone, or a phone on its side. */
export const LOW_WINDOW_HEIGHT = 600;

/** Excludes the bottom safe-area inset. */
export const ACTION_BAR_HEIGHT = 60;

/** Larger text in the bars and panels would cover the sky. */
export const MAX_OVERLAY_FONT_SCALE = 1.4;
