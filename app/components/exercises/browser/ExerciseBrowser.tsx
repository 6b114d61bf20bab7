import { isExerciseNameTaken } from '@ironweek/core/exercises/custom-exercise';
import type { FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { spacing } from '../../../theme/tokens';
import { EmptyState } from '../../common/EmptyState';
import { RecyclingList } from '../../common/RecyclingList';
import { SearchField } from '../../common/SearchField';
import { Column } from '../../common/Stack';
import { FilterBar } from './FilterBar';
import { ResultsFooter } from './ResultsFooter';
import { type ExerciseResultsOptions, useExerciseResults } from './use-exercise-results';
import { useLibraryFilter } from './use-library-filter';

// A keystroke replaces every mounted item, so few are mounted outside the viewport, and none before a scroll.
const DRAW_DISTANCE = 100;

interface ExerciseBrowserProps extends ExerciseResultsOptions {
  /** In a grid, each item brings half of the card gap on either side. */
  columnCount?: number;
  renderExercise: (exercise: Exercise, isFavorite: boolean) => ReactElement;
  /** Offers to create a custom exercise named after the query. */
  onCreate?: (name: string) => void;
}

function getExerciseKey(exercise: Exercise): string {
  return exercise.id;
}

/** The search field, filters and results that the library and the picker share. */
export function ExerciseBrowser({ columnCount = 1, renderExercise, onCreate, ...options }: ExerciseBrowserProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Exercise>>(null);
  const [query, setQuery] = useState('');
  const [hasScrolled, setHasScrolled] = useState(false);
  const [filter, updateFilter] = useLibraryFilter();
  const { exercises, hiddenCount, isCollectionEmpty, favoriteIds, prepareIndex } = useExerciseResults(
    query,
    filter,
    options,
  );
  // On a small phone, the filters and the keyboard together would leave a sheet no room for results.
  const areFiltersHidden = useKeyboardState(({ isVisible }) => isVisible && options.scope !== 'library');
  const hasExactMatch = isExerciseNameTaken({ id: '', name: query }, exercises.slice(0, 1));
  const noMatchKey = hiddenCount > 0 ? 'filtered' : 'all';
  const emptyKey = isCollectionEmpty ? filter.collection : noMatchKey;

  useEffect(() => {
    const list = listRef.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset: 0, animated: false });
  }, [query, filter]);

  const renderItem = useCallback(
    ({ item }: { item: Exercise }) => renderExercise(item, favoriteIds.has(item.id)),
    [renderExercise, favoriteIds],
  );

  return (
    <Column flex={1}>
      <SearchField
        label={t('exercises.search')}
        value={query}
        onChangeText={setQuery}
        onFocus={prepareIndex}
        style={styles.search}
      />
      {!areFiltersHidden && (
        <FilterBar
          filter={filter}
          hasCustomCollection={options.scope !== 'catalog'}
          resultCount={exercises.length}
          onChange={updateFilter}
        />
      )}
      <RecyclingList
        ref={listRef}
        data={exercises}
        numColumns={columnCount}
        drawDistance={hasScrolled ? DRAW_DISTANCE : 0}
        onScroll={() => setHasScrolled(true)}
        keyExtractor={getExerciseKey}
        renderItem={renderItem}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={columnCount > 1 ? styles.grid : undefined}
        ListEmptyComponent={
          exercises.length > 0 ? null : (
            <EmptyState
              icon={SearchX}
              title={t(`exercises.empty.${emptyKey}.title`)}
              message={t(`exercises.empty.${emptyKey}.message`)}
            />
          )
        }
        ListFooterComponent={
          <ResultsFooter
            query={query}
            hiddenCount={hiddenCount}
            onChangeFilter={updateFilter}
            onCreate={hasExactMatch ? undefined : onCreate}
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
  grid: { paddingHorizontal: spacing.lg - spacing.md / 2 },
});
