import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useMeasuredWidth } from '../../hooks/use-measured-width';
import { spacing } from '../../theme/tokens';

/** The page margin, a card's border and its padding, on both sides. */
const CARD_INSET = 2 * (spacing.lg + 1 + spacing.lg);

/** `useMeasuredWidth` that starts at the inner width of a page's card, so that a chart is part of the first paint. */
export function useChartWidth(): ReturnType<typeof useMeasuredWidth> {
  return useMeasuredWidth(useSafeAreaFrame().width - CARD_INSET);
}
