import type { ExerciseMatch } from '@ironweek/core/transfer/schemas';
import { compact, partition, uniq } from 'es-toolkit/array';
import Check from '@lucide/icons/icons/check';
import Plus from '@lucide/icons/icons/plus';
import Search from '@lucide/icons/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RecyclingList } from '../common/RecyclingList';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

const THUMBNAIL_SIZE = 48;

/** The user's choice for each changed name. Null keeps the name as a custom exercise. */
export type ChosenMatches = ReadonlyMap<string, string | null>;

interface ExerciseMatchListProps {
  matches: ExerciseMatch[];
  chosenMatches: ChosenMatches;
  onChange: (chosenMatches: ChosenMatches) => void;
}

function TargetThumbnail({ exerciseId }: { exerciseId: string | null }) {
  return exerciseId ? (
    <ExerciseThumbnail exerciseId={exerciseId} size={THUMBNAIL_SIZE} />
  ) : (
    <IconTile icon={Plus} size={THUMBNAIL_SIZE} />
  );
}

/** A row stays in the section of its automatic match, so that nothing moves after a choice. */
function listItems(matches: ExerciseMatch[]): (ExerciseMatch | 'unmatched' | 'matched')[] {
  const [unmatched, matched] = partition(matches, ({ exerciseId }) => exerciseId === null);
  const sections = [
    ['unmatched', unmatched],
    ['matched', matched],
  ] as const;
  return sections.flatMap(([heading, rows]) => (rows.length > 0 ? [heading, ...rows] : []));
}

export function ExerciseMatchList({ matches, chosenMatches, onChange }: ExerciseMatchListProps) {
  const { t } = useTranslation();
  const lookupExercise = useExerciseLookup();
  const [editedMatch, setEditedMatch] = useState<ExerciseMatch>();
  const [openSheet, setOpenSheet] = useState<'options' | 'picker' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const getTargetId = ({ name, exerciseId }: ExerciseMatch) =>
    chosenMatches.has(name) ? (chosenMatches.get(name) ?? null) : exerciseId;
  const findTargetName = (exerciseId: string | null) => (exerciseId ? lookupExercise(exerciseId)?.name : undefined);

  function chooseTarget(exerciseId: string | null) {
    if (editedMatch) onChange(new Map(chosenMatches).set(editedMatch.name, exerciseId));
    closeSheet();
  }

  function renderMatch(match: ExerciseMatch) {
    const targetId = getTargetId(match);
    const target = findTargetName(targetId) ?? t('transfer.matches.custom');
    return (
      <ListRow
        leading={<TargetThumbnail exerciseId={targetId} />}
        title={match.name}
        subtitle={t('transfer.matches.row', { target, sets: t('transfer.setCount', { count: match.setCount }) })}
        onPress={() => {
          setEditedMatch(match);
          setOpenSheet('options');
        }}
      />
    );
  }

  function renderOptions(match: ExerciseMatch) {
    const targetId = getTargetId(match);
    return [...uniq(compact([targetId, match.exerciseId, ...match.suggestedExerciseIds])), null].map((exerciseId) => (
      <ListRow
        key={exerciseId ?? ''}
        role="radio"
        aria-checked={exerciseId === targetId}
        style={styles.option}
        leading={<TargetThumbnail exerciseId={exerciseId} />}
        title={findTargetName(exerciseId) ?? t('transfer.matches.keepCustom')}
        trailing={exerciseId === targetId ? <Icon icon={Check} color="accent" /> : null}
        onPress={() => chooseTarget(exerciseId)}
      />
    ));
  }

  return (
    <>
      <RecyclingList
        data={listItems(matches)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Column gap="xs" style={styles.heading}>
              <SectionHeader title={t(`transfer.matches.${item}`)} />
              <Text color="textSecondary">{t(`transfer.matches.${item}Hint`)}</Text>
            </Column>
          ) : (
            renderMatch(item)
          )
        }
      />
      <Sheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        title={editedMatch?.name ?? ''}
        subtitle={t('transfer.matches.sheetSubtitle')}
      >
        <Column role="radiogroup" aria-label={t('transfer.matches.sheetSubtitle')}>
          {editedMatch && renderOptions(editedMatch)}
        </Column>
        <Button
          variant="secondary"
          icon={Search}
          label={t('transfer.matches.search')}
          onPress={() => setOpenSheet('picker')}
        />
      </Sheet>
      <ExercisePicker
        isOpen={openSheet === 'picker'}
        onClose={closeSheet}
        onSelect={([exerciseId]) => chooseTarget(exerciseId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  option: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});
