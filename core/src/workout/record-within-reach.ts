import type { ExerciseLookup } from '../exercises/schemas';
import { findInjuryWarning, type InjuryState } from '../injuries/injury-warning';
import { deriveSessionRecords, type CurrentRecords } from '../records/personal-records';
import type { RecordHistory } from '../records/record-history';
import { sortItems } from '../routines/routine-items';
import type { RoutineItem } from '../routines/schemas';
import type { BestSet } from '../sessions/session-summary';
import type { DraftExercise, PlannedSet } from './draft';
import { convertBestSet, findRecentSessions, planRoutineItem } from './prefill';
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

/** Returns the first record within reach of a routine's prefilled sets, outside injured areas. It loads no session. */
export function findRoutineRecordWithinReach(
  items: readonly RoutineItem[],
  { summaries, currentRecords }: RecordHistory,
  lookupExercise: ExerciseLookup,
  injuries: readonly InjuryState[],
): RankedRecord | null {
  for (const item of sortItems(items)) {
    const exercise = lookupExercise(item.exerciseId);
    if (!exercise || !currentRecords.has(exercise.id) || findInjuryWarning(exercise, injuries)) continue;
    const [session] = findRecentSessions(summaries, exercise.id, { limit: 1 });
    const bestSets = session?.exercises.find(({ exerciseId }) => exerciseId === exercise.id)?.bestSets ?? [];
    const sets = bestSets.map((bestSet) => convertBestSet(bestSet, exercise.loadType));
    const planned = planRoutineItem(item, exercise, session && { startedAt: session.startedAt, sets });
    for (const set of planned.sets) {
      const record = findRecordWithinReach(planned, set, currentRecords);
      if (record) return record;
    }
  }
  return null;
}
