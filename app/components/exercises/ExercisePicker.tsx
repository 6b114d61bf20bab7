import { xor } from 'es-toolkit/array';
import Plus from '@lucide/icons/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExerciseAlternatives } from '../../hooks/use-exercise-alternatives';
import { type Exercise, useExerciseLookup } from '../../hooks/use-exercise-lookup';
import { BelowFold } from '../common/BelowFold';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { ExerciseBrowser } from './browser/ExerciseBrowser';
import { ExerciseRow } from './browser/ExerciseRow';
import { useCustomExerciseEditor } from './custom/use-custom-exercise-editor';
import { ExerciseDemonstration } from './ExerciseDemonstration';
import { FavoriteButton } from './FavoriteButton';

interface ExercisePickerProps {
  isOpen: boolean;
  /** Also called before `onSelect`. */
  onClose: () => void;
  /** Receives the ids in the order in which they were selected. */
  onSelect: (exerciseIds: [string, ...string[]]) => void;
  isMultiple?: boolean;
  /** The id of the exercise to replace. Its alternatives are listed first. */
  alternativesFor?: string;
}

function PickerSheet({ onClose, onSelect, isMultiple = false, alternativesFor }: Omit<ExercisePickerProps, 'isOpen'>) {
  const { t } = useTranslation();
  const lookupExercise = useExerciseLookup();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [previewedExercise, setPreviewedExercise] = useState<Exercise | null>(null);
  const replacedExercise = alternativesFor ? lookupExercise(alternativesFor) : undefined;
  const alternatives = useExerciseAlternatives(replacedExercise);
  const alternativeIds = useMemo(() => alternatives.map(({ id }) => id), [alternatives]);

  function submitSelection([firstId, ...otherIds]: string[]) {
    onClose();
    if (firstId) onSelect([firstId, ...otherIds]);
  }

  const toggleExercise = useCallback((exerciseId: string) => setSelectedIds((ids) => xor(ids, [exerciseId])), []);
  const selectExercise = isMultiple ? toggleExercise : (exerciseId: string) => submitSelection([exerciseId]);
  const editor = useCustomExerciseEditor(selectExercise);
  const singleTitle = t(replacedExercise ? 'exercises.picker.replaceTitle' : 'exercises.picker.chooseTitle');

  return (
    <>
      <Sheet
        isOpen
        layout="full"
        title={isMultiple ? t('exercises.picker.addTitle') : singleTitle}
        subtitle={replacedExercise && t('exercises.picker.replaceSubtitle', { name: replacedExercise.name })}
        headerAction={
          <BelowFold>
            <IconButton icon={Plus} label={t('exercises.create')} onPress={() => editor.createExercise()} />
          </BelowFold>
        }
        footer={
          isMultiple && (
            <Button
              label={t('exercises.picker.add', { count: selectedIds.length })}
              disabled={selectedIds.length === 0}
              onPress={() => submitSelection(selectedIds)}
            />
          )
        }
        onClose={onClose}
      >
        <ExerciseBrowser
          scope="picker"
          leadingIds={alternativeIds}
          onCreate={editor.createExercise}
          renderExercise={(exercise, isFavorite) => (
            <ExerciseRow
              exercise={exercise}
              isFavorite={isFavorite}
              isSelected={isMultiple ? selectedIds.includes(exercise.id) : undefined}
              onPress={selectExercise}
              onPreview={setPreviewedExercise}
            />
          )}
        />
      </Sheet>
      {previewedExercise && (
        <Sheet
          isOpen
          title={previewedExercise.name}
          headerAction={<FavoriteButton exerciseId={previewedExercise.id} />}
          onClose={() => setPreviewedExercise(null)}
        >
          <ExerciseDemonstration exerciseId={previewedExercise.id} />
        </Sheet>
      )}
      {editor.sheet}
    </>
  );
}

/** A sheet that selects one exercise or several. Its query and selection reset when it closes. */
export function ExercisePicker({ isOpen, ...props }: ExercisePickerProps) {
  return isOpen ? <PickerSheet {...props} /> : null;
}
