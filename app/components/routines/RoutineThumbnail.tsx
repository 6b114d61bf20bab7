import type { RoutineItem } from '@ironweek/core/routines/schemas';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { IconTile } from '../common/IconTile';
import { ExerciseThumbnail } from '../exercises/ExerciseThumbnail';

/** The picture of a routine in a list row: its first exercise. */
export function RoutineThumbnail({ items: [firstItem] }: { items: readonly RoutineItem[] }) {
  return firstItem ? <ExerciseThumbnail exerciseId={firstItem.exerciseId} size={40} /> : <IconTile icon={Dumbbell} />;
}
