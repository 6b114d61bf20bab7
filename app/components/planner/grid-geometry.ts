export const COLUMN_COUNT = 4;
export const TILE_HEIGHT = 112;
export const TILE_GAP = 8;
export const DATE_LABEL_HEIGHT = 28;
const ROW_HEIGHT = DATE_LABEL_HEIGHT + TILE_HEIGHT;

export interface Point {
  x: number;
  y: number;
}

export function getCellOrigin(index: number, columnWidth: number): Point {
  'worklet';
  return { x: (index % COLUMN_COUNT) * columnWidth, y: Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT };
}

/** Returns the index of the cell whose origin is nearest to `origin`, or -1 outside the seven days. */
export function findCellIndex(origin: Point, columnWidth: number): number {
  'worklet';
  const columnIndex = Math.max(0, Math.min(COLUMN_COUNT - 1, Math.round(origin.x / columnWidth)));
  const index = Math.round(origin.y / ROW_HEIGHT) * COLUMN_COUNT + columnIndex;
  return index >= 0 && index < 7 ? index : -1;
}
