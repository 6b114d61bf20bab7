export type RowHeights = Record<string, number>;

const ESTIMATED_ROW_HEIGHT = 60;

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
