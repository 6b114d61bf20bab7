import type { LoadType } from '../exercises/taxonomy';
import type { CurrentRecords } from '../records/personal-records';
import type { SetLocation, WorkoutDraft } from './draft';

/** A value is implausible above both `best * factor` and `best + margin`, or above `limit` when there is no best. */
const PLAUSIBILITY_RULES = [
  { field: 'weightKg', factor: 1.5, margin: 20, limit: 350 },
  { field: 'reps', factor: 2, margin: 20, limit: 100 },
  { field: 'durationSec', factor: 3, margin: 300, limit: 7200 },
] as const;
/** Replaces the weight `limit` for added load and assistance. */
const BODYWEIGHT_LOAD_LIMIT_KG = 120;

export type CheckedField = (typeof PLAUSIBILITY_RULES)[number]['field'];
export type CheckedValues = Partial<Record<CheckedField, number | null>>;

export interface ImplausibleValue {
  field: CheckedField;
  value: number;
  /** Null when the exercise has no history. */
  bestValue: number | null;
}

/**
 * Returns the first value of `set` that is far beyond `bests`, the exercise's highest values so far. A value that is
 * plausible next to one of `acceptedSets` passes.
 */
export function findImplausibleValue(
  set: CheckedValues,
  loadType: LoadType,
  bests: CheckedValues,
  acceptedSets: readonly CheckedValues[] = [],
): ImplausibleValue | null {
  const isBodyweightLoad = loadType !== 'external' && loadType !== 'distance';
  for (const { field, factor, margin, limit } of PLAUSIBILITY_RULES) {
    const computeThreshold = (reference: number) => Math.max(reference * factor, reference + margin);
    const value = set[field] ?? 0;
    const bestValue = bests[field] ?? null;
    const defaultThreshold = field === 'weightKg' && isBodyweightLoad ? BODYWEIGHT_LOAD_LIMIT_KG : limit;
    const threshold = Math.max(
      bestValue === null ? defaultThreshold : computeThreshold(bestValue),
      ...acceptedSets.map((acceptedSet) => computeThreshold(acceptedSet[field] ?? 0)),
    );
    if (value > threshold) return { field, value, bestValue };
  }
  return null;
}

/** Checks a set against the user's records. The draft's other ticked sets count as accepted, so a value is queried once. */
export function findImplausibleDraftValue(
  draft: WorkoutDraft,
  { exercise, set }: SetLocation,
  priorRecords: CurrentRecords,
): ImplausibleValue | null {
  const records = priorRecords.get(exercise.exerciseId);
  const bests = {
    weightKg: records?.max_weight?.value,
    reps: records?.max_reps?.value,
    durationSec: records?.max_duration?.value,
  };
  const acceptedSets = draft.exercises
    .filter(({ exerciseId }) => exerciseId === exercise.exerciseId)
    .flatMap(({ sets }) => sets.filter((other) => other.done && other.key !== set.key));
  return findImplausibleValue(set, exercise.loadType, bests, acceptedSets);
}
