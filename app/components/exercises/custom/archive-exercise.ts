import type { CustomExercise } from '@ironweek/core/exercises/schemas';

import { i18n } from '../../../locales/i18n';
import { updateEntity } from '../../../store/entities';
import { showFailureToast } from '../../common/failure-toast';
import { showToast, showUndoToast } from '../../common/toast';

/** Archives or restores `exercise` and reports the result in a toast. */
export async function setExerciseArchived(exercise: CustomExercise, archived: boolean): Promise<void> {
  const { id, name } = exercise;
  try {
    await updateEntity('customExercise', id, (current = exercise) => ({ ...current, archived }));
    if (archived)
      showUndoToast(i18n.t('exercises.detail.archivedToast', { name }), () => setExerciseArchived(exercise, false));
    else showToast({ message: i18n.t('exercises.detail.restoredToast', { name }) });
  } catch (error) {
    showFailureToast(error);
  }
}
