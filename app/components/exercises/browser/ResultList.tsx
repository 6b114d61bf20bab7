import type { FlashListRef } from '@shopify/flash-list';
import { createContext, memo, type ReactElement, type Ref, use, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../../hooks/use-debounced-value';
import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { spacing } from '../../../theme/tokens';
import { RecyclingList } from '../../common/RecyclingList';

// A keystroke replaces every mounted item, so few are mounted outside the viewport, and none before a scroll.
const DRAW_DISTANCE = 100;
/** More cells than a phone shows at once. */
const FIRST_PAGE_SIZE = 12;
const RESIZE_DELAY_MS = 30;

interface ResultContent {
  exercises: readonly Exercise[];
  renderExercise: (exercise: Exercise) => ReactElement;
  footer: ReactElement;
}

const ResultContext = createContext<ResultContent | null>(null);

function ResultCell({ index }: { index: number }) {
  const content = use(ResultContext);
  const exercise = content?.exercises[index];
  // A surplus cell keeps a height until the list shrinks, or the list would mount the cells after it.
  return content && exercise ? content.renderExercise(exercise) : <View style={styles.surplusCell} />;
}

function ListFooter() {
  return use(ResultContext)?.footer;
}

function renderCell({ index }: { index: number }) {
  return <ResultCell index={index} />;
}

interface CellListProps {
  ref: Ref<FlashListRef<string>>;
  cellCount: number;
  columnCount: number;
}

const CellList = memo(function CellList({ ref, cellCount, columnCount }: CellListProps) {
  const [hasScrolled, setHasScrolled] = useState(false);
  const cellKeys = useMemo(() => Array.from({ length: cellCount }, (_, index) => String(index)), [cellCount]);
  return (
    <RecyclingList
      ref={ref}
      data={cellKeys}
      numColumns={columnCount}
      drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
      onScroll={() => setHasScrolled(true)}
      keyExtractor={String}
      renderItem={renderCell}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={columnCount > 1 ? styles.grid : undefined}
      ListFooterComponent={ListFooter}
    />
  );
});

interface ResultListProps extends ResultContent {
  /** In a grid, each item brings half of the card gap on either side. */
  columnCount: number;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey: string;
}

/**
 * The cells read their exercises from a context, so a keystroke paints its results without rendering or measuring the
 * list. The list takes its new length afterwards.
 */
export function ResultList({ columnCount, scrollResetKey, ...content }: ResultListProps) {
  const listRef = useRef<FlashListRef<string>>(null);
  const resultCount = content.exercises.length;
  const firstPageCount = Math.min(resultCount, FIRST_PAGE_SIZE);
  // Not `useDeferredValue`: FlashList changes its layouts while rendering, so that render must not be interrupted.
  const cellCount = Math.max(useDebouncedValue(resultCount, RESIZE_DELAY_MS, firstPageCount), firstPageCount);

  useEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ResultContext value={content}>
      <CellList ref={listRef} cellCount={cellCount} columnCount={columnCount} />
    </ResultContext>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: spacing.lg - spacing.md / 2 },
  surplusCell: { height: 200 },
});
