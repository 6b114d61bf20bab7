import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import type { RoutineItem } from '@ironweek/core/routines/schemas';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import { IconTile } from '../common/IconTile';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

/** The picture of a routine in a list row: its first catalog exercise, since a custom one may have no picture. */
export function RoutineThumbnail({ items }: { items: readonly RoutineItem[] }) {
  const firstItem = items.find(({ exerciseId }) => getCatalogExercise(exerciseId)) ?? items[0];
  return firstItem ? <ExerciseThumbnail exerciseId={firstItem.exerciseId} size={40} /> : <IconTile icon={Dumbbell} />;
}
