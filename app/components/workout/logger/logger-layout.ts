import type { DraftExercise } from '@ironweek/core/workout/draft';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const SET_ROW_HEIGHT = 52;
export const SET_ROW_GAP = spacing.xxs;
export const SET_TABLE_INSET = 6;
export const PAD_KEY_HEIGHT = sizes.touchTarget;
export const PAD_GAP = 6;
export const PAD_ACCESSORY_HEIGHT = 76;
/** Without the bottom safe-area inset. */
export const PAD_HEIGHT = PAD_ACCESSORY_HEIGHT + 4 * PAD_KEY_HEIGHT + 3 * PAD_GAP + spacing.md;

/** A collapsed card and the gap below it. */
const MIN_CARD_HEIGHT = 78;
/** An expanded card above its rows: the header and the column titles. */
const MIN_CARD_TOP_HEIGHT = 100;
/** An expanded card below its rows: the footer and the gap to the next card. */
const MIN_CARD_BOTTOM_HEIGHT = 62;

/**
 * Returns, for each card that starts within `viewportHeight` at minimum heights, how many of its rows start within it.
 * The count is Infinity when the viewport extends past the card's rows.
 */
export function countVisibleRows(exercises: readonly DraftExercise[], viewportHeight: number): number[] {
  const rowHeight = SET_ROW_HEIGHT + SET_ROW_GAP;
  const rowCounts: number[] = [];
  let remainingHeight = viewportHeight;
  for (const { isExpanded, sets } of exercises) {
    if (remainingHeight <= 0) break;
    const rowCount = Math.max(0, Math.ceil((remainingHeight - MIN_CARD_TOP_HEIGHT) / rowHeight));
    rowCounts.push(isExpanded && rowCount <= sets.length ? rowCount : Infinity);
    remainingHeight -= isExpanded
      ? MIN_CARD_TOP_HEIGHT + sets.length * rowHeight + MIN_CARD_BOTTOM_HEIGHT
      : MIN_CARD_HEIGHT;
  }
  return rowCounts;
}

/** The columns that the table's header and its rows share. */
export const columnStyles = StyleSheet.create({
  // 32 points of layout with a full touch target.
  setNumber: { width: sizes.touchTarget, marginHorizontal: -SET_TABLE_INSET },
  previous: { flex: 1, marginLeft: spacing.sm },
  firstField: { width: 68 },
  secondField: { width: 56 },
  tick: { width: sizes.touchTarget },
});
