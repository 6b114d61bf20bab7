import type { LoadType } from '../exercises/taxonomy';
import { getSetAmount, isCountedSet, type SetValues } from '../sessions/set-rules';
import type { PersonalRecord } from './schemas';

/** Returns the repetitions or seconds of the set that achieved `record`. */
export function getRecordAmount({ kind, value, reps }: PersonalRecord): number {
  return kind === 'max_duration' ? value : reps;
}

/** Returns the first counted set that achieves `record`. `sets` belong to the record's exercise. */
export function findRecordSet<Entry extends SetValues>(
  sets: readonly Entry[],
  loadType: LoadType,
  record: PersonalRecord,
): Entry | undefined {
  const amount = getRecordAmount(record);
  return sets.find(
    (set) => isCountedSet(set, loadType) && set.weightKg === record.weightKg && getSetAmount(set, loadType) === amount,
  );
}
