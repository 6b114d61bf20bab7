import { splitWords } from '@ironweek/catalog/exercises/name-terms';
import { listLatestEntries } from '@ironweek/core/progress/exercise-history';
import { sortBy } from 'es-toolkit/array';
import SearchX from '@lucide/icons/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { Divider } from '../../common/Divider';
import { EmptyState } from '../../common/EmptyState';
import { Pill } from '../../common/Pill';
import { RecyclingList } from '../../common/RecyclingList';
import { SearchField } from '../../common/SearchField';
import { Column, Row } from '../../common/Stack';
import { getExerciseName } from '../../exercises/exercise-name';
import type { TrainingLog } from '../training-log';
import { ExerciseRecordsRow } from './ExerciseRecordsRow';

const ORDERS = ['recent', 'alphabetical'] as const;

function RowDivider() {
  return <Divider inset={spacing.lg} />;
}

/** The searchable list of every logged exercise with its current records, for a `Screen` with a fixed layout. */
export function RecordList({ history, display, onSelectExercise }: Omit<TrainingLog, 'onSelectSession'>) {
  const { t } = useTranslation();
  const { lookupExercise } = display;
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('recent');
  const rows = useMemo(
    () =>
      listLatestEntries(history.summaries).map((entry) => ({
        entry,
        exerciseId: entry.exercise.exerciseId,
        searchText: splitWords(getExerciseName(entry.exercise, lookupExercise)).join(''),
      })),
    [history.summaries, lookupExercise],
  );
  const queryWords = splitWords(query);
  const matches = rows.filter(({ searchText }) => queryWords.every((word) => searchText.includes(word)));

  return (
    <>
      <Column gap="xs" style={styles.controls}>
        <SearchField label={t('progress.records.search')} value={query} onChangeText={setQuery} />
        <Row role="radiogroup" aria-label={t('progress.records.order')} gap="sm">
          {ORDERS.map((value) => (
            <Pill
              key={value}
              role="radio"
              label={t(`progress.records.${value}`)}
              isSelected={value === order}
              onPress={() => setOrder(value)}
            />
          ))}
        </Row>
      </Column>
      <RecyclingList
        key={order}
        data={order === 'recent' ? matches : sortBy(matches, ['searchText'])}
        keyExtractor={({ exerciseId }) => exerciseId}
        renderItem={({ item: { entry, exerciseId } }) => (
          <ExerciseRecordsRow
            entry={entry}
            records={history.currentRecords.get(exerciseId)}
            display={display}
            onSelectExercise={onSelectExercise}
          />
        )}
        ItemSeparatorComponent={RowDivider}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('progress.records.noMatchTitle')}
            message={t('progress.records.noMatchMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.lg } });
