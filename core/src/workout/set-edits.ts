import { moveItem } from '../common/move-item';
import {
  EMPTY_SET,
  findExercise,
  findSet,
  isMainSet,
  isSameSeries,
  type DraftExercise,
  type DraftSet,
  type PlannedSet,
  type SetField,
  type SetLocation,
  type WorkoutDraft,
} from './draft';
import { createDraftSets, updateExercises } from './exercise-edits';

/** Every other set and exercise keeps its identity, so that its row does not render again. */
export function updateSets(draft: WorkoutDraft, setKeys: readonly number[], patch: Partial<DraftSet>): WorkoutDraft {
  const isTarget = (set: DraftSet) => setKeys.includes(set.key);
  const exercises = draft.exercises.map((exercise) =>
    exercise.sets.some(isTarget)
      ? { ...exercise, sets: exercise.sets.map((set) => (isTarget(set) ? { ...set, ...patch } : set)) }
      : exercise,
  );
  return { ...draft, exercises };
}

/** Lists the set's key and those of the later unticked sets in its series whose `field` is equal or empty. */
export function listLinkedSetKeys({ exercise, set, setIndex }: SetLocation, field: SetField): number[] {
  const linkedSets = exercise.sets
    .slice(setIndex + 1)
    .filter((later) => !later.done && isSameSeries(later, set) && (later[field] ?? set[field]) === set[field]);
  return [set, ...linkedSets].map(({ key }) => key);
}

/** Appends an unticked copy of the last main set. */
export function appendSet(draft: WorkoutDraft, exerciseKey: number): WorkoutDraft {
  const sets = findExercise(draft, exerciseKey)?.sets ?? [];
  const template = sets.filter(isMainSet).pop() ?? EMPTY_SET;
  const addedSet: DraftSet = { ...template, key: draft.nextKey, type: 'working', done: false, rpe: null };
  return updateExercises({ ...draft, nextKey: draft.nextKey + 1 }, [exerciseKey], { sets: [...sets, addedSet] });
}

/** Replaces the exercise's unticked warm-up sets with `warmUpSets`. */
export function replaceWarmUpSets(draft: WorkoutDraft, exerciseKey: number, warmUpSets: PlannedSet[]): WorkoutDraft {
  const currentSets = findExercise(draft, exerciseKey)?.sets ?? [];
  const sets = [
    ...currentSets.filter((set) => set.type === 'warmup' && set.done),
    ...createDraftSets(warmUpSets, draft.nextKey),
    ...currentSets.filter((set) => set.type !== 'warmup'),
  ];
  return updateExercises({ ...draft, nextKey: draft.nextKey + warmUpSets.length }, [exerciseKey], {
    sets,
    isExpanded: true,
  });
}

export function removeSet(draft: WorkoutDraft, setKey: number): WorkoutDraft {
  const exercise = findSet(draft, setKey)?.exercise;
  return exercise
    ? updateExercises(draft, [exercise.key], { sets: exercise.sets.filter(({ key }) => key !== setKey) })
    : draft;
}

/** Undoes `removeSet`, given the set's location before it, and keeps the edits made since. */
export function restoreSet(draft: WorkoutDraft, { exercise, set, setIndex }: SetLocation): WorkoutDraft {
  const sets = findExercise(draft, exercise.key)?.sets;
  if (!sets || findSet(draft, set.key)) return draft;
  return updateExercises(draft, [exercise.key], { sets: moveItem([set, ...sets], 0, setIndex) });
}

export function moveSet(draft: WorkoutDraft, setKey: number, offset: number): WorkoutDraft {
  const location = findSet(draft, setKey);
  if (!location) return draft;
  const { exercise, setIndex } = location;
  return updateExercises(draft, [exercise.key], {
    sets: moveItem(exercise.sets, setIndex, Math.max(0, setIndex + offset)),
  });
}

/** A band has no weight to enter. */
export function isWeightRequired({ loadType, implement }: Pick<DraftExercise, 'loadType' | 'implement'>): boolean {
  return (loadType === 'external' || loadType === 'assisted') && implement !== 'band';
}

/** Returns the first field that needs a value before the set can be ticked. */
export function findMissingField({ exercise, set }: Omit<SetLocation, 'setIndex'>): SetField | null {
  if (isWeightRequired(exercise) && set.weightKg === null) return 'weightKg';
  const amountFields = exercise.fields.filter((field) => field !== 'weightKg');
  return amountFields.some((field) => set[field] !== null) ? null : (amountFields[0] ?? null);
}
