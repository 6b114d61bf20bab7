import { isEqual } from 'es-toolkit/predicate';
import type { ExerciseAttributes } from '../exercises/schemas';
import type { LoadType } from '../exercises/taxonomy';
import { prescribeExercise, type PrescriptionProfile } from '../suggestions/prescription';
import { selectFields } from '../workout/prefill';
import { MAX_ROUTINE_ITEMS, type ItemTargets, type RoutineItem } from './schemas';

export type TargetKind = 'reps' | 'duration' | 'distance';

export function getTargetKind(loadType: LoadType | undefined): TargetKind {
  return loadType === 'duration' || loadType === 'distance' ? loadType : 'reps';
}

export function sortItems<Item extends RoutineItem>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.order - right.order);
}

/** Whether the item at `index` forms a superset with the next one. */
export function isLinkedToNext(items: readonly RoutineItem[], index: number): boolean {
  const supersetId = items[index]?.supersetId;
  return Boolean(supersetId) && supersetId === items[index + 1]?.supersetId;
}

/** Sets `order` to the index, and gives each run of linked items one `supersetId`. */
function relinkItems<Item extends RoutineItem>(items: readonly Item[], isLinked: (index: number) => boolean): Item[] {
  let supersetCount = 0;
  return items.map((item, order) => {
    const continuesSuperset = order > 0 && isLinked(order - 1);
    const startsSuperset = !continuesSuperset && order < items.length - 1 && isLinked(order);
    if (startsSuperset) supersetCount++;
    return { ...item, order, supersetId: startsSuperset || continuesSuperset ? `group-${supersetCount}` : null };
  });
}

/** Renumbers `items` after a move or a removal. An item that lost its superset's other members leaves the superset. */
export function normalizeItems<Item extends RoutineItem>(items: readonly Item[]): Item[] {
  return relinkItems(items, (index) => isLinkedToNext(items, index));
}

export function toggleLinkToNext<Item extends RoutineItem>(items: readonly Item[], itemIndex: number): Item[] {
  return relinkItems(items, (index) => isLinkedToNext(items, index) !== (index === itemIndex));
}

/** Returns items with default targets for as many of `exercises` as fit after `items`. */
export function createAppendedItems(
  items: readonly RoutineItem[],
  exercises: readonly ExerciseAttributes[],
  profile: PrescriptionProfile,
): RoutineItem[] {
  return exercises
    .slice(0, MAX_ROUTINE_ITEMS - items.length)
    .map((exercise, index) => prescribeExercise(exercise, profile, items.length + index));
}

/** Keeps sets and rest, and the repetitions or time when `previousExercise` is logged with the fields of `exercise`. */
export function replaceItemExercise<Item extends RoutineItem>(
  item: Item,
  previousExercise: ExerciseAttributes | undefined,
  exercise: ExerciseAttributes,
  profile: PrescriptionProfile,
): Item {
  const { targetReps, targetDurationSec = null } = prescribeExercise(exercise, profile);
  const isSameKind = previousExercise && isEqual(selectFields(previousExercise), selectFields(exercise));
  return {
    ...item,
    ...(!isSameKind && { targetReps, targetRepsMax: null, targetDurationSec }),
    exerciseId: exercise.id,
    targetWeightKg: null,
    targetDistanceM: null,
    targetEditedAt: null,
    notes: null,
  };
}

const PREFILLED_TARGETS = [
  'targetReps',
  'targetRepsMax',
  'targetWeightKg',
  'targetDurationSec',
  'targetDistanceM',
] as const;

/** Sets `targetEditedAt` to `now` when a value that prefills a set changed. */
export function updateItemTargets<Item extends RoutineItem>(item: Item, targets: ItemTargets, now: string): Item {
  const isPrefillChanged = PREFILLED_TARGETS.some((field) => (targets[field] ?? null) !== (item[field] ?? null));
  return {
    ...item,
    ...targets,
    ...(isPrefillChanged && { targetEditedAt: now }),
  };
}
