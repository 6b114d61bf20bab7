import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme/tokens';

export const SET_ROW_HEIGHT = 52;
export const SET_TABLE_INSET = 6;
export const PAD_KEY_HEIGHT = sizes.touchTarget;
export const PAD_GAP = 6;
export const PAD_ACCESSORY_HEIGHT = 76;
/** Without the bottom safe-area inset. */
export const PAD_HEIGHT = PAD_ACCESSORY_HEIGHT + 4 * PAD_KEY_HEIGHT + 3 * PAD_GAP + spacing.md;

/** The columns that the table's header and its rows share. */
export const columnStyles = StyleSheet.create({
  // 32 points of layout with a full touch target.
  setNumber: { width: sizes.touchTarget, marginHorizontal: -SET_TABLE_INSET },
  previous: { flex: 1, marginLeft: spacing.sm },
  firstField: { width: 68 },
  secondField: { width: 56 },
  tick: { width: sizes.touchTarget },
});
