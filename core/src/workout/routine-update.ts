import { createItemFromSets } from '../routines/routine-from-session';
import { normalizeItems, sortItems } from '../routines/routine-items';
import { MAX_ROUTINE_ITEMS, MAX_TARGET_SETS, type RoutineFields, type RoutineItem } from '../routines/schemas';
import { type DraftExercise, isMainSet, type WorkoutDraft } from './draft';
import { convertToSetValues } from './finish';

export type RoutineChange =
  | { kind: 'added' | 'removed'; exerciseId: string }
  | { kind: 'targetSets' | 'restSec'; exerciseId: string; previousValue: number; value: number }
  | { kind: 'order' | 'supersets' };

export interface RoutineUpdate {
  /** The routine with `changes` applied. */
  routine: RoutineFields;
  changes: RoutineChange[];
}

interface ItemUpdate {
  /** Absent for an exercise that the workout added. */
  original?: RoutineItem;
  item: RoutineItem;
}

/** Of two items with the same exercise, the one whose target `exercise` still carries is preferred. */
function findOriginalItem(items: readonly RoutineItem[], { exerciseId, target }: DraftExercise) {
  const candidates = items.filter((item) => item.exerciseId === exerciseId);
  return (
    candidates.find((item) => item.targetSets === target?.sets && item.targetReps === target.reps) ?? candidates[0]
  );
}

/** A planned row that was left unticked stays in the routine. An added row joins it only when it was ticked. */
function buildItem(exercise: DraftExercise, original: RoutineItem | undefined): RoutineItem | undefined {
  const { exerciseId, restSec, supersetId } = exercise;
  const mainSets = exercise.sets.filter(isMainSet);
  if (!original) return createItemFromSets({ exerciseId, restSec, supersetId }, mainSets.map(convertToSetValues));

  const setCount = Math.max(mainSets.filter((set) => set.done).length, Math.min(mainSets.length, original.targetSets));
  if (setCount === 0) return undefined;
  return { ...original, restSec, supersetId, targetSets: Math.min(setCount, MAX_TARGET_SETS) };
}

function listItemUpdates(originalItems: readonly RoutineItem[], draft: WorkoutDraft): ItemUpdate[] {
  let unmatchedItems = originalItems;
  return draft.exercises.flatMap((exercise) => {
    const original = findOriginalItem(unmatchedItems, exercise);
    unmatchedItems = unmatchedItems.filter((item) => item !== original);
    const item = buildItem(exercise, original);
    return item ? [{ original, item }] : [];
  });
}

function listItemChanges({ original, item }: ItemUpdate): RoutineChange[] {
  const { exerciseId } = item;
  if (!original) return [{ kind: 'added', exerciseId }];
  return (['targetSets', 'restSec'] as const)
    .filter((kind) => item[kind] !== original[kind])
    .map((kind) => ({ kind, exerciseId, previousValue: original[kind], value: item[kind] }));
}

/** Compares the items that are in both versions, so that an addition or a removal is not reported twice. */
function listLayoutChanges(updates: readonly ItemUpdate[]): RoutineChange[] {
  const items = updates.flatMap(({ original, item }) => (original ? [item] : []));
  const originalItems = sortItems(updates.flatMap(({ original }) => original ?? []));
  if (items.some((item, index) => item.order !== originalItems[index]?.order)) return [{ kind: 'order' }];

  const encodeSupersets = (list: RoutineItem[]) =>
    normalizeItems(list)
      .map((item) => item.supersetId)
      .join();
  return encodeSupersets(items) === encodeSupersets(originalItems) ? [] : [{ kind: 'supersets' }];
}

/**
 * Returns `routine` with the exercises, order, supersets, set counts and rest times of `draft`, or null when those are
 * equal. Its other targets and its notes are kept: repetitions and weights follow the last performance by themselves.
 */
export function findRoutineUpdate(routine: RoutineFields, draft: WorkoutDraft): RoutineUpdate | null {
  const originalItems = sortItems(routine.items);
  const updates = listItemUpdates(originalItems, draft);
  const changes = [
    ...originalItems
      .filter((item) => !updates.some(({ original }) => original === item))
      .map(({ exerciseId }): RoutineChange => ({ kind: 'removed', exerciseId })),
    ...updates.flatMap(listItemChanges),
    ...listLayoutChanges(updates),
  ];
  if (changes.length === 0 || updates.length === 0 || updates.length > MAX_ROUTINE_ITEMS) return null;
  return { routine: { ...routine, items: normalizeItems(updates.map(({ item }) => item)) }, changes };
}
