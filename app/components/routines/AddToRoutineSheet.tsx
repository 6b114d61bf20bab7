import { createAppendedItems, normalizeItems, sortItems } from '@ironweek/core/routines/routine-items';
import { MAX_ROUTINE_ITEMS, type Routine } from '@ironweek/core/routines/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useExerciseLookup } from '../../hooks/use-exercise-lookup';
import type { RootNavigation } from '../../navigation/param-lists';
import { useUser } from '../../store/account';
import { showErrorToast } from '../common/toast';
import { saveRoutine } from './routine-actions';
import { RoutineChoiceSheet } from './RoutineChoiceSheet';

interface AddToRoutineSheetProps {
  exerciseId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AddToRoutineSheet({ exerciseId, isOpen, onClose }: AddToRoutineSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const user = useUser();
  const exercise = useExerciseLookup()(exerciseId);
  if (!isOpen || !exercise) return null;

  const addToRoutine = (routine: Routine) => {
    const addedItems = createAppendedItems(routine.items, [exercise], user);
    if (addedItems.length === 0) return showErrorToast(t('routines.limitReached', { maximum: MAX_ROUTINE_ITEMS }));
    const items = normalizeItems([...sortItems(routine.items), ...addedItems]);
    void saveRoutine({ ...routine, items }, t('routines.addedTo', { name: routine.name }));
  };

  return (
    <RoutineChoiceSheet
      title={t('routines.addToRoutine')}
      leadingAction={{ label: t('routines.create'), onPress: () => navigation.push('RoutineEditor', { exerciseId }) }}
      onClose={onClose}
      onSelect={addToRoutine}
    />
  );
}
