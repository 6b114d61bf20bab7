import { applyBaseExercise, createCustomExerciseInput } from '@ironweek/core/exercises/custom-exercise';
import Archive from '@lucide/icons/icons/archive';
import CopyPlus from '@lucide/icons/icons/copy-plus';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import Pencil from '@lucide/icons/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Exercise, isCustomExercise } from '../../../hooks/use-exercise-lookup';
import { useOpenExercise } from '../../../hooks/use-open-exercise';
import { generateId } from '../../../store/entities';
import { ActionSheet } from '../../common/ActionSheet';
import { IconButton } from '../../common/IconButton';
import { setExerciseArchived } from '../custom/archive-exercise';
import { useCustomExerciseEditor } from '../custom/use-custom-exercise-editor';

export function ExerciseMenu({ exercise, opensEditor = false }: { exercise: Exercise; opensEditor?: boolean }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const openExercise = useOpenExercise();
  const editor = useCustomExerciseEditor(
    isCustomExercise(exercise) ? undefined : openExercise,
    opensEditor && isCustomExercise(exercise) ? exercise : null,
  );

  const actions = isCustomExercise(exercise)
    ? [
        { label: t('exercises.detail.edit'), icon: Pencil, onPress: () => editor.editExercise(exercise) },
        !exercise.archived && {
          label: t('exercises.detail.archive'),
          description: t('exercises.detail.archiveHint'),
          icon: Archive,
          onPress: () => void setExerciseArchived(exercise, true),
        },
      ]
    : [
        {
          label: t('exercises.detail.createVariation'),
          description: t('exercises.detail.createVariationHint'),
          icon: CopyPlus,
          onPress: () => editor.editExercise(applyBaseExercise(createCustomExerciseInput(generateId(), ''), exercise)),
        },
      ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={() => setIsOpen(true)} />
      <ActionSheet isOpen={isOpen} title={exercise.name} actions={actions} onClose={() => setIsOpen(false)} />
      {editor.sheet}
    </>
  );
}
