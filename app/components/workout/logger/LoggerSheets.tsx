import { notesSchema } from '@ironweek/core/common/field-schemas';
import { findExercise, type DraftExercise } from '@ironweek/core/workout/draft';
import { moveExercise, updateExercises } from '@ironweek/core/workout/exercise-edits';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ReorderList } from '../../common/ReorderList';
import { Sheet } from '../../common/Sheet';
import { Row } from '../../common/Stack';
import { Text } from '../../common/Text';
import { ExerciseDemonstration } from '../../exercises/ExerciseDemonstration';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { ExerciseThumbnail } from '../../exercises/ExerciseThumbnail';
import { ExerciseHistoryCard } from '../../records/ExerciseHistoryCard';
import { ExerciseRecordsCard } from '../../records/ExerciseRecordsCard';
import { RestTimePicker } from '../RestTimePicker';
import { DraftTextField } from './DraftTextField';
import { addExercises, substituteExercise } from './exercise-actions';
import { ExerciseMenuSheet } from './ExerciseMenuSheet';
import { closeSheet } from './field-actions';
import { editDraft, useDraftSelector, type Logger, type LoggerSheet, type LoggerSheetProps } from './logger';
import { SetSheet } from './SetSheet';
import { WorkoutDetailsSheet } from './WorkoutDetailsSheet';

function ReorderSheet({ logger, draft, onClose }: LoggerSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      hasDraggableContent
      title={t('workout.exercise.reorder')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ReorderList
        items={draft.exercises}
        getKey={({ key }) => String(key)}
        getLabel={({ name }) => name}
        onReorder={(_exercises, { fromIndex, toIndex }) =>
          editDraft(logger, (current) => moveExercise(current, fromIndex, toIndex))
        }
        renderItem={({ exerciseId, name }, handle) => (
          <Card tone="raised" padding="xs">
            <Row gap="sm">
              <ExerciseThumbnail exerciseId={exerciseId} size={44} />
              <Text variant="label" numberOfLines={2} style={{ flex: 1 }}>
                {name}
              </Text>
              {handle}
            </Row>
          </Card>
        )}
      />
    </Sheet>
  );
}

function ExerciseSheet({
  sheet,
  ...props
}: LoggerSheetProps & { sheet: Extract<LoggerSheet, { exerciseKey: number }> }) {
  const { t } = useTranslation();
  const { logger, draft, onClose } = props;
  const exercise = findExercise(draft, sheet.exerciseKey);
  if (!exercise) return null;

  const { key, exerciseId } = exercise;
  const updateExercise = (patch: Partial<DraftExercise>) =>
    editDraft(logger, (current) => updateExercises(current, [key], patch));
  const sheetProps = { isOpen: true, title: exercise.name, onClose };
  const doneButton = <Button label={t('common.done')} onPress={onClose} />;
  switch (sheet.name) {
    case 'exercise':
      return <ExerciseMenuSheet {...props} exercise={exercise} />;
    case 'replace':
      return (
        <ExercisePicker
          isOpen
          alternativesFor={exerciseId}
          onClose={onClose}
          onSelect={([replacementId]) => void substituteExercise(logger, key, replacementId)}
        />
      );
    case 'technique':
      return (
        <Sheet {...sheetProps}>
          <ExerciseDemonstration exerciseId={exerciseId} />
          <ExerciseRecordsCard exerciseId={exerciseId} />
          <ExerciseHistoryCard exerciseId={exerciseId} />
        </Sheet>
      );
    case 'note':
      return (
        <Sheet {...sheetProps} subtitle={exercise.routineNotes} footer={doneButton}>
          <DraftTextField
            label={t('workout.exercise.note')}
            multiline
            initialText={exercise.notes}
            schema={notesSchema}
            onValidText={(notes) => updateExercise({ notes })}
          />
        </Sheet>
      );
    case 'rest':
      return (
        <Sheet {...sheetProps} footer={doneButton}>
          <RestTimePicker
            label={t('workout.exercise.restTime')}
            value={exercise.restSec}
            onChange={(restSec) => updateExercise({ restSec })}
          />
        </Sheet>
      );
  }
}

function OpenSheet({ logger, sheet }: { logger: Logger; sheet: LoggerSheet }) {
  const draft = useDraftSelector(logger, (current) => current);
  if (!draft) return null;

  const props = { logger, draft, onClose: () => closeSheet(logger) };
  switch (sheet.name) {
    case 'add':
      return (
        <ExercisePicker
          isOpen
          isMultiple
          onClose={props.onClose}
          onSelect={(exerciseIds) => void addExercises(logger, exerciseIds)}
        />
      );
    case 'reorder':
      return <ReorderSheet {...props} />;
    case 'details':
      return <WorkoutDetailsSheet {...props} />;
    case 'set':
      return <SetSheet {...props} setKey={sheet.setKey} />;
    default:
      return <ExerciseSheet {...props} sheet={sheet} />;
  }
}

/** Subscribes to the draft only while a sheet is open. */
export function LoggerSheets({ logger }: { logger: Logger }) {
  const sheet = useStore(logger.viewStore, (state) => state.sheet);
  return sheet && <OpenSheet key={sheet.name} logger={logger} sheet={sheet} />;
}
