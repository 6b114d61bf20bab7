import type { ExerciseAttributes } from '../exercises/schemas';
import type { RoutineItem } from '../routines/schemas';
import type { Session, SetEntry } from '../sessions/schemas';
import { listPerformedExercises } from '../sessions/session-exercises';
import type { BestSet, SessionSummary } from '../sessions/session-summary';
import { EMPTY_SET, isMainSet, type DraftExercise, type DraftSet, type PlannedSet } from './draft';

export type LoggableExercise = Pick<ExerciseAttributes, 'id' | 'name' | 'loadType' | 'equipment' | 'movementPattern'>;

/** A `DraftExercise` before the draft assigns keys to it and its sets. */
export interface PlannedExercise extends Omit<DraftExercise, 'key' | 'sets' | 'isExpanded'> {
  sets: (PlannedSet & Partial<Pick<DraftSet, 'done' | 'rpe'>>)[];
}

export interface Performance {
  startedAt: string;
  sets: PlannedSet[];
}

/** Lists up to `limit` sessions with `exerciseId`, newest first. `summaries` must be ordered oldest first. */
export function findRecentSessions(
  summaries: readonly SessionSummary[],
  exerciseId: string,
  { limit, startedBefore }: { limit: number; startedBefore?: string },
): SessionSummary[] {
  const matches: SessionSummary[] = [];
  for (let index = summaries.length - 1; index >= 0 && matches.length < limit; index -= 1) {
    const summary = summaries[index];
    if (!summary || (startedBefore && summary.startedAt >= startedBefore)) continue;
    if (summary.exercises.some((exercise) => exercise.exerciseId === exerciseId)) matches.push(summary);
  }
  return matches;
}

export function convertToPlannedSet(set: SetEntry): PlannedSet {
  const { type = 'working', weightKg, reps, durationSec = null, distanceM = null } = set;
  return { type, weightKg, reps, durationSec, distanceM };
}

export function convertBestSet([weightKg, amount]: BestSet, loadType: LoggableExercise['loadType']): PlannedSet {
  const amountField = loadType === 'duration' ? 'durationSec' : loadType === 'distance' ? 'distanceM' : 'reps';
  return { ...EMPTY_SET, weightKg, [amountField]: amount };
}

/** Returns the ticked sets of occurrence `occurrenceIndex` of `exerciseId` in `session`, or of its first occurrence. */
export function extractPerformance(
  session: Session | undefined,
  exerciseId: string,
  occurrenceIndex: number,
): Performance | undefined {
  if (!session) return undefined;
  const occurrences = listPerformedExercises({
    sets: session.sets.filter((set) => set.done && set.exerciseId === exerciseId),
  });
  const occurrence = occurrences[occurrenceIndex] ?? occurrences[0];
  return occurrence && { startedAt: session.startedAt, sets: occurrence.sets.map(convertToPlannedSet) };
}

export function selectFields({ loadType, equipment, movementPattern }: LoggableExercise): DraftExercise['fields'] {
  if (loadType === 'duration') return ['weightKg', 'durationSec'];
  if (loadType !== 'distance') return ['weightKg', 'reps'];
  const isCardio = movementPattern === 'cardio' || equipment.every((item) => item === 'cardio_machine');
  return isCardio ? ['distanceM', 'durationSec'] : ['weightKg', 'distanceM'];
}

function selectImplement({ loadType, equipment }: LoggableExercise): DraftExercise['implement'] {
  if (equipment.includes('band')) return 'band';
  return loadType === 'external' || loadType === 'distance' ? (equipment[0] ?? null) : null;
}

const DEFAULT_SET_COUNT = 3;

/** Plans an exercise without a target: the rows of `performance`, or empty rows, of which cardio gets one. */
export function planExercise(
  exercise: LoggableExercise,
  performance: Performance | undefined,
  restSec: number,
): PlannedExercise {
  const fields = selectFields(exercise);
  const emptySetCount = fields[0] === 'distanceM' ? 1 : DEFAULT_SET_COUNT;
  return {
    exerciseId: exercise.id,
    name: exercise.name,
    loadType: exercise.loadType,
    implement: selectImplement(exercise),
    fields,
    restSec,
    supersetId: null,
    notes: '',
    routineNotes: '',
    target: null,
    previousSets: performance?.sets ?? [],
    sets: performance?.sets ?? Array.from({ length: emptySetCount }, () => EMPTY_SET),
  };
}

/** Prefills `item.targetSets` rows from `performance`, or from the item's target when that was edited later. */
export function planRoutineItem(
  item: RoutineItem,
  exercise: LoggableExercise,
  performance: Performance | undefined,
): PlannedExercise {
  const planned = planExercise(exercise, performance, item.restSec);
  const previousMainSets = planned.previousSets.filter(isMainSet);
  const isTargetNewer = !performance || (item.targetEditedAt ?? '') > performance.startedAt;

  const mainSets = Array.from({ length: item.targetSets }, (_, setIndex): PlannedSet => {
    const previousSet = previousMainSets[Math.min(setIndex, previousMainSets.length - 1)];
    if (previousSet && !isTargetNewer) return { ...previousSet, type: 'working' };
    const targetValues = {
      weightKg: exercise.loadType === 'external' && item.targetWeightKg === 0 ? null : item.targetWeightKg,
      reps: item.targetReps || null,
      durationSec: item.targetDurationSec || null,
      distanceM: item.targetDistanceM || null,
    };
    const set = { ...EMPTY_SET };
    for (const field of planned.fields) set[field] = targetValues[field] ?? previousSet?.[field] ?? null;
    return set;
  });

  return {
    ...planned,
    supersetId: item.supersetId ?? null,
    routineNotes: item.notes ?? '',
    target: {
      sets: item.targetSets,
      reps: item.targetReps,
      repsMax: item.targetRepsMax ?? null,
      durationSec: item.targetDurationSec ?? null,
      distanceM: item.targetDistanceM ?? null,
    },
    sets: [...planned.previousSets.filter((set) => set.type === 'warmup'), ...mainSets],
  };
}
