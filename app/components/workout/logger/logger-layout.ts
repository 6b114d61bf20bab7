import type { DraftExercise } from '@ironweek/core/workout/draft';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const SET_ROW_HEIGHT = 52;
export const SET_TABLE_INSET = 6;
export const PAD_KEY_HEIGHT = sizes.touchTarget;
export const PAD_GAP = 6;
export const PAD_ACCESSORY_HEIGHT = 76;
/** Without the bottom safe-area inset. */
export const PAD_HEIGHT = PAD_ACCESSORY_HEIGHT + 4 * PAD_KEY_HEIGHT + 3 * PAD_GAP + spacing.md;

/** A collapsed card and the gap below it. */
const MIN_CARD_HEIGHT = 78;
/** What an expanded card adds besides its rows: the larger header, the column titles and the footer. */
const MIN_EXPANSION_HEIGHT = 76;

/** Counts the cards that fill `viewportHeight` at their minimum heights. Returns Infinity when all of them do not. */
export function countVisibleCards(exercises: readonly DraftExercise[], viewportHeight: number): number {
  let offset = 0;
  for (const [index, { isExpanded, sets }] of exercises.entries()) {
    offset += MIN_CARD_HEIGHT + (isExpanded ? MIN_EXPANSION_HEIGHT + sets.length * SET_ROW_HEIGHT : 0);
    if (offset >= viewportHeight) return index + 1;
  }
  return Infinity;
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
