export const SCREEN_PADDING = 20;
export const CARD_PADDING = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 48;
export const ANIMATION_DURATION_MS = 250;

export const RADIUS = {tile: 12, control: 16, card: 20, sheet: 28, pill: 999};

/** Caps system text scaling where the text has a fixed box, such as a ring or a tab. */
export const COMPACT_FONT_SCALE = 1.3;
