export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 10, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const BORDER_WIDTH = 2;
export const EDGE_WIDTH = 4;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 600;
export const PRESSED_OPACITY = 0.55;

export const DURATION_MS = { press: 60, transition: 220, celebration: 2200 } as const;
