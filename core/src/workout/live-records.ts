import { uniqBy } from 'es-toolkit/array';
import { deriveSessionRecords, type CurrentRecords } from '../records/personal-records';
import { findRecordSet } from '../records/record-set';
import { summarizeExercise } from '../sessions/session-summary';
import { isCountedSet } from '../sessions/set-rules';
import type { WorkoutDraft } from './draft';
import { convertToSetValues } from './finish';
import { rankRecords, type RankedRecord } from './record-significance';

/** Maps the key of each set that would hold a record, if the workout ended now, to its most significant record. */
export function findLiveRecords(draft: WorkoutDraft, priorRecords: CurrentRecords): Map<number, RankedRecord> {
  const recordsBySetKey = new Map<number, RankedRecord>();
  for (const { exerciseId, loadType } of uniqBy(draft.exercises, (exercise) => exercise.exerciseId)) {
    const countedSets = draft.exercises
      .flatMap((exercise) => (exercise.exerciseId === exerciseId ? exercise.sets.filter((set) => set.done) : []))
      .map((set) => ({ key: set.key, ...convertToSetValues(set) }))
      .filter((set) => isCountedSet(set, loadType));
    const exercises = [summarizeExercise(exerciseId, loadType, countedSets)];
    const records = deriveSessionRecords(
      { id: draft.sessionId, date: draft.date, startedAt: draft.startedAt, exercises },
      priorRecords,
    );

    for (const record of rankRecords(records, priorRecords)) {
      const recordSet = findRecordSet(countedSets, loadType, record);
      if (recordSet && !recordsBySetKey.has(recordSet.key)) recordsBySetKey.set(recordSet.key, record);
    }
  }
  return recordsBySetKey;
}
