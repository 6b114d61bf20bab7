import { replaceItemExercise } from '@ironweek/core/routines/routine-items';
import type { RoutineItem } from '@ironweek/core/routines/schemas';
import { getExerciseLookup } from '../../hooks/use-exercise-lookup';
import { useUser } from '../../store/account';
import { ExercisePicker } from '../exercises/ExercisePicker';

interface ReplacementPickerProps<Item> {
  item: Item;
  onClose: () => void;
  onReplace: (item: Item) => void;
}

/** Chooses another exercise for `item`, alternatives first. It is open while mounted. */
export function ReplacementPicker<Item extends RoutineItem>({
  item,
  onClose,
  onReplace,
}: ReplacementPickerProps<Item>) {
  const user = useUser();
  return (
    <ExercisePicker
      isOpen
      alternativesFor={item.exerciseId}
      onClose={onClose}
      onSelect={([exerciseId]) => {
        // Read at call time: the exercise can have been created inside the picker.
        const lookupExercise = getExerciseLookup();
        const exercise = lookupExercise(exerciseId);
        if (exercise) onReplace(replaceItemExercise(item, lookupExercise(item.exerciseId), exercise, user));
      }}
    />
  );
}
