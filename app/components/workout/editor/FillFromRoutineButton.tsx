import type { Routine } from '@ironweek/core/routines/schemas';
import { planRoutine } from '@ironweek/core/workout/create-draft';
import { appendExercises } from '@ironweek/core/workout/exercise-edits';
import { sortBy } from 'es-toolkit/array';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntities } from '../../../store/entities';
import { loadPrefillSource } from '../../../store/prefill-source';
import { ActionSheet } from '../../common/ActionSheet';
import { Button } from '../../common/Button';
import { editDraft, getDraft, useDraftSelector, type Logger } from '../logger/logger';

async function fillFromRoutine(logger: Logger, routine: Routine): Promise<void> {
  const exercises = planRoutine(routine, await loadPrefillSource(routine.items, getDraft(logger)?.startedAt));
  editDraft(logger, (draft) =>
    appendExercises({ ...draft, routineId: routine.id, name: draft.name || routine.name }, exercises),
  );
}

/** Shown while the session has no exercise. */
export function FillFromRoutineButton({ logger }: { logger: Logger }) {
  const { t } = useTranslation();
  const routines = useEntities('routine');
  const isEmpty = useDraftSelector(logger, (draft) => draft.exercises.length === 0);
  const [isOpen, setIsOpen] = useState(false);
  if (!isEmpty || routines.length === 0) return null;

  const actions = sortBy(routines, ['name']).map((routine) => ({
    label: routine.name,
    onPress: () => void fillFromRoutine(logger, routine),
  }));
  return (
    <>
      <Button
        variant="secondary"
        icon={ClipboardList}
        label={t('workout.editor.fromRoutine')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={t('workout.editor.fromRoutine')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
