export type RowHeights = Record<string, number>;

const ESTIMATED_ROW_HEIGHT = 60;
const SCROLL_ZONE_HEIGHT = 80;
const MAX_SCROLL_SPEED = 0.6;

/** Returns the total height of the first `rowCount` rows. */
export function getRowOffset(keys: readonly string[], heights: RowHeights, rowCount: number): number {
  'worklet';
  return keys.slice(0, rowCount).reduce((offset, key) => offset + (heights[key] ?? ESTIMATED_ROW_HEIGHT), 0);
}

/** Returns `keys` with `draggedKey` at the index where its top is nearest to `draggedOffset`. */
export function getOrderAfterDrag(
  keys: readonly string[],
  heights: RowHeights,
  draggedKey: string,
  draggedOffset: number,
): string[] {
  'worklet';
  const otherKeys = keys.filter((key) => key !== draggedKey);
  const distances = keys.map((_, index) => Math.abs(getRowOffset(otherKeys, heights, index) - draggedOffset));
  const dropIndex = distances.indexOf(Math.min(...distances));
  return [...otherKeys.slice(0, dropIndex), draggedKey, ...otherKeys.slice(dropIndex)];
}

/** The visible part of a scroll view, in window coordinates. */
export interface Viewport {
  top: number;
  bottom: number;
}

/** Returns the scroll speed in points per millisecond, which grows as `pointerY` nears an edge of `viewport`. */
export function getAutoScrollSpeed(pointerY: number, { top, bottom }: Viewport): number {
  'worklet';
  const depth =
    Math.max(0, pointerY - (bottom - SCROLL_ZONE_HEIGHT)) - Math.max(0, top + SCROLL_ZONE_HEIGHT - pointerY);
  return Math.max(-1, Math.min(1, depth / SCROLL_ZONE_HEIGHT)) * MAX_SCROLL_SPEED;
}
