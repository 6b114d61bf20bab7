import { sumBy } from 'es-toolkit/math';
import { moveItem } from '../common/move-item';
import { MAX_EXERCISES_PER_SESSION, MAX_SETS_PER_SESSION } from '../sessions/schemas';
import { EMPTY_SET, findExercise, isMainSet, type DraftExercise, type DraftSet, type WorkoutDraft } from './draft';
import type { PlannedExercise } from './prefill';

/** Assigns consecutive keys from `firstKey`. */
export function createDraftSets(sets: PlannedExercise['sets'], firstKey: number): DraftSet[] {
  return sets.map((set, setIndex) => ({ done: false, rpe: null, ...set, key: firstKey + setIndex }));
}

/** Splits `exercises` into supersets (adjacent exercises with one `supersetId`) and single exercises. */
export function groupExercises(exercises: readonly DraftExercise[]): DraftExercise[][] {
  const groups: DraftExercise[][] = [];
  for (const exercise of exercises) {
    const lastGroup = groups[groups.length - 1];
    if (exercise.supersetId !== null && lastGroup?.[0]?.supersetId === exercise.supersetId) lastGroup.push(exercise);
    else groups.push([exercise]);
  }
  return groups;
}

function isWithinSessionLimits({ exercises }: WorkoutDraft): boolean {
  return (
    exercises.length <= MAX_EXERCISES_PER_SESSION && sumBy(exercises, ({ sets }) => sets.length) <= MAX_SETS_PER_SESSION
  );
}

/** A routine can start above the limits. Its draft then accepts any edit after which the ticked sets can be saved. */
export function isEditWithinLimits(draft: WorkoutDraft, editedDraft: WorkoutDraft): boolean {
  if (isWithinSessionLimits(draft)) return isWithinSessionLimits(editedDraft);
  const { exercises } = editedDraft;
  return (
    exercises.length <= Math.max(draft.exercises.length, MAX_EXERCISES_PER_SESSION) &&
    sumBy(exercises, ({ sets }) => sets.filter((set) => set.done).length) <= MAX_SETS_PER_SESSION
  );
}

export function updateExercises(
  draft: WorkoutDraft,
  exerciseKeys: readonly number[],
  patch: Partial<DraftExercise>,
): WorkoutDraft {
  const exercises = draft.exercises.map((exercise) =>
    exerciseKeys.includes(exercise.key) ? { ...exercise, ...patch } : exercise,
  );
  return { ...draft, exercises };
}

export function appendExercises(draft: WorkoutDraft, plannedExercises: readonly PlannedExercise[]): WorkoutDraft {
  let { nextKey } = draft;
  const addedExercises = plannedExercises.map((planned): DraftExercise => {
    const key = nextKey;
    nextKey += planned.sets.length + 1;
    return { ...planned, key, sets: createDraftSets(planned.sets, key + 1), isExpanded: true };
  });
  return { ...draft, nextKey, exercises: [...draft.exercises, ...addedExercises] };
}

export function expandFirstGroup(draft: WorkoutDraft): WorkoutDraft {
  const laterKeys = groupExercises(draft.exercises)
    .slice(1)
    .flat()
    .map(({ key }) => key);
  return updateExercises(draft, laterKeys, { isExpanded: false });
}

export function removeExercise(draft: WorkoutDraft, exerciseKey: number): WorkoutDraft {
  return { ...draft, exercises: draft.exercises.filter(({ key }) => key !== exerciseKey) };
}

/** Undoes `removeExercise` and keeps the edits made since. */
export function restoreExercise(draft: WorkoutDraft, exercise: DraftExercise, exerciseIndex: number): WorkoutDraft {
  if (findExercise(draft, exercise.key)) return draft;
  return { ...draft, exercises: moveItem([exercise, ...draft.exercises], 0, exerciseIndex) };
}

export function moveExercise(draft: WorkoutDraft, fromIndex: number, toIndex: number): WorkoutDraft {
  return { ...draft, exercises: moveItem(draft.exercises, fromIndex, toIndex) };
}

/** `replacement` takes over the unticked sets. Ticked sets stay in the workout under the original exercise. */
export function replaceExercise(draft: WorkoutDraft, exerciseKey: number, replacement: PlannedExercise): WorkoutDraft {
  const original = findExercise(draft, exerciseKey);
  if (!original) return draft;
  const doneSets = original.sets.filter((set) => set.done);
  const keepsOriginal = doneSets.length > 0;
  const previousSets = replacement.previousSets.filter(isMainSet);
  const [, amountField] = replacement.fields;
  const remainingSets = original.sets
    .filter((set) => !set.done && isMainSet(set))
    .map(
      (set, setIndex) =>
        previousSets[Math.min(setIndex, previousSets.length - 1)] ?? { ...EMPTY_SET, [amountField]: set[amountField] },
    );

  const remainder = keepsOriginal
    ? updateExercises(draft, [exerciseKey], { sets: doneSets })
    : removeExercise(draft, exerciseKey);
  const appended = appendExercises(remainder, [
    {
      ...replacement,
      restSec: original.restSec,
      supersetId: original.supersetId,
      notes: keepsOriginal ? '' : original.notes,
      sets: remainingSets.length > 0 ? remainingSets : replacement.sets,
    },
  ]);
  return moveExercise(
    appended,
    remainder.exercises.length,
    draft.exercises.indexOf(original) + (keepsOriginal ? 1 : 0),
  );
}

/** Merges the group of `exerciseKey` with the group after it. */
export function joinSupersetWithNext(draft: WorkoutDraft, exerciseKey: number): WorkoutDraft {
  const groups = groupExercises(draft.exercises).map((group) => group.map(({ key }) => key));
  const groupIndex = groups.findIndex((keys) => keys.includes(exerciseKey));
  if (groupIndex < 0) return draft;
  // An edited session already holds ids from the key sequence of its first draft.
  let key = draft.nextKey;
  while (draft.exercises.some(({ supersetId }) => supersetId === `superset-${key}`)) key += 1;
  const patch = { supersetId: `superset-${key}`, isExpanded: true };
  return updateExercises({ ...draft, nextKey: key + 1 }, groups.slice(groupIndex, groupIndex + 2).flat(), patch);
}

/** Returns a label such as `A2` for the second exercise of the first superset, or null outside a superset. */
export function getSupersetLabel(draft: WorkoutDraft, exerciseKey: number): string | null {
  const supersets = groupExercises(draft.exercises).filter((group) => group.length > 1);
  for (const [supersetIndex, superset] of supersets.entries()) {
    const memberIndex = superset.findIndex(({ key }) => key === exerciseKey);
    if (memberIndex >= 0) return `${String.fromCharCode(65 + (supersetIndex % 26))}${memberIndex + 1}`;
  }
  return null;
}
