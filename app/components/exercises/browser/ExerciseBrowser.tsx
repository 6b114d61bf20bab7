import { isExerciseNameTaken } from '@ironweek/core/exercises/custom-exercise';
import SearchX from '@lucide/icons/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Exercise } from '../../../hooks/use-exercise-lookup';
import { spacing } from '../../../theme/tokens';
import { EmptyState } from '../../common/EmptyState';
import { SearchField } from '../../common/SearchField';
import { Column } from '../../common/Stack';
import { FilterBar } from './FilterBar';
import { ResultList } from './ResultList';
import { ResultsFooter } from './ResultsFooter';
import { type ExerciseResultsOptions, useExerciseResults } from './use-exercise-results';
import { useLibraryFilter } from './use-library-filter';

interface ExerciseBrowserProps extends ExerciseResultsOptions {
  columnCount?: number;
  renderExercise: (exercise: Exercise, isFavorite: boolean) => ReactElement;
  /** Offers to create a custom exercise named after the query. */
  onCreate?: (name: string) => void;
}

/** The search field, filters and results that the library and the picker share. */
export function ExerciseBrowser({ columnCount = 1, renderExercise, onCreate, ...options }: ExerciseBrowserProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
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
      <ResultList
        exercises={exercises}
        columnCount={columnCount}
        scrollResetKey={JSON.stringify([query, filter])}
        renderExercise={(exercise) => renderExercise(exercise, favoriteIds.has(exercise.id))}
        footer={
          <>
            {exercises.length === 0 && (
              <EmptyState
                icon={SearchX}
                title={t(`exercises.empty.${emptyKey}.title`)}
                message={t(`exercises.empty.${emptyKey}.message`)}
              />
            )}
            <ResultsFooter
              query={query}
              hiddenCount={hiddenCount}
              onChangeFilter={updateFilter}
              onCreate={hasExactMatch ? undefined : onCreate}
            />
          </>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg },
});
