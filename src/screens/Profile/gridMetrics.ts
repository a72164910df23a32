export const GRID_COLUMN_COUNT = 3;
export const GRID_GAP = 4;
export const TILE_RADIUS = 12;
