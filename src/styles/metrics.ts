export const SCREEN_MARGIN = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 14;
export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

/** The width of a screen's content in a wider window, such as a tablet's. */
export const MAX_CONTENT_WIDTH = 640;

export const CHIP_HEIGHT = 36;
export const CHIP_HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

/** The heights of a step's started timer at any text size. An idle one is never taller. */
export const STEP_TIMER_HEIGHT = 132;
export const COMPACT_STEP_TIMER_HEIGHT = 62;

/** A profile's grid of submissions. */
export const GRID_COLUMN_COUNT = 3;
export const GRID_GAP = 4;
export const TILE_RADIUS = 12;
