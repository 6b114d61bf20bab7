import { deriveSessionRecords, type CurrentRecords } from '../records/personal-records';
import type { BestSet } from '../sessions/session-summary';
import type { DraftExercise, PlannedSet } from './draft';
import { rankRecords, type RankedRecord } from './record-significance';

const EXTRA_REPS = [0, 1, 2];
const EXTRA_SECONDS = [0, 5, 10];

/**
 * Returns the major record that `set` would achieve at its planned load with the least extra effort, up to two more
 * repetitions or ten more seconds. The record's `weightKg` and `reps`, or its `value` for a hold, describe that set.
 */
export function findRecordWithinReach(
  { exerciseId, loadType }: Pick<DraftExercise, 'exerciseId' | 'loadType'>,
  set: PlannedSet,
  currentRecords: CurrentRecords,
): RankedRecord | null {
  const plannedAmount = loadType === 'duration' ? set.durationSec : set.reps;
  const isLoadMissing = set.weightKg === null && (loadType === 'external' || loadType === 'assisted');
  if (set.type === 'warmup' || !plannedAmount || isLoadMissing) return null;

  for (const extraAmount of loadType === 'duration' ? EXTRA_SECONDS : EXTRA_REPS) {
    const bestSets: BestSet[] = [[set.weightKg ?? 0, plannedAmount + extraAmount]];
    const attempt = { id: '', date: '', startedAt: '', exercises: [{ exerciseId, loadType, bestSets }] };
    const [record] = rankRecords(deriveSessionRecords(attempt, currentRecords), currentRecords);
    if (record?.significance === 'major') return record;
  }
  return null;
}
