// Lengths are in dp.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { input: 10, card: 14, sheet: 24, pill: 999 } as const;
export const durationsMs = { short: 150, long: 250 } as const;

export const MIN_TOUCH_SIZE = 48;
/** The height of a button and of a single-line input. */
export const CONTROL_HEIGHT = 50;
/** The maximum width of one column of content. */
export const READABLE_WIDTH = 720;
