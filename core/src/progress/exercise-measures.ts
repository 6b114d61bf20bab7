import type { LocalDate } from '../dates/local-date';
import type { LoadType } from '../exercises/taxonomy';
import { getExerciseBest } from '../records/exercise-bests';
import type { PersonalRecord, RecordKind } from '../records/schemas';
import type { ExerciseSummary } from '../sessions/session-summary';
import { selectDisplayUnit, type DistanceUnit } from '../units/distance';
import type { WeightUnit } from '../units/weight';
import type { ExerciseEntry } from './exercise-history';

/** What an exercise's chart plots. Distance exercises have a measure but no record. */
export type Measure = RecordKind | 'max_distance';

export interface MeasuredPoint {
  date: LocalDate;
  /** In kg, repetitions, seconds or metres, by measure. */
  value: number;
  isRecord: boolean;
}

const MEASURES_BY_LOAD_TYPE: Record<LoadType, readonly Measure[]> = {
  external: ['est_1rm', 'max_weight', 'max_reps'],
  bodyweight: ['est_1rm', 'max_weight', 'max_reps'],
  assisted: ['min_assistance', 'max_reps'],
  duration: ['max_duration', 'max_weight'],
  distance: ['max_distance', 'max_weight'],
};

/** Returns null when no set of `exercise` has a value of `measure`. */
function measureExercise(exercise: ExerciseSummary, measure: Measure): number | null {
  if (measure === 'max_distance') return Math.max(0, ...exercise.bestSets.map((set) => set[1])) || null;
  // Unlike the record, the measure also applies to a loaded hold or carry.
  if (measure === 'max_weight') return exercise.bestSets[0]?.[0] || null;
  return getExerciseBest(exercise, measure)?.value ?? null;
}

/** Lists the measures that have a value in `entries`. Those that the last entry has come first. */
export function listMeasures(entries: readonly ExerciseEntry[]): Measure[] {
  const lastExercise = entries.at(-1)?.exercise;
  if (!lastExercise) return [];
  const isMissing = (measure: Measure) => Number(measureExercise(lastExercise, measure) === null);
  return MEASURES_BY_LOAD_TYPE[lastExercise.loadType]
    .filter((measure) => entries.some(({ exercise }) => measureExercise(exercise, measure) !== null))
    .sort((first, second) => isMissing(first) - isMissing(second));
}

/** Returns a point for each entry with a value of `measure`. `records` are those of the same exercise. */
export function listMeasuredPoints(
  entries: readonly ExerciseEntry[],
  measure: Measure,
  records: readonly PersonalRecord[],
): MeasuredPoint[] {
  const recordSessionIds = new Set(records.filter(({ kind }) => kind === measure).map(({ sessionId }) => sessionId));
  const points: MeasuredPoint[] = [];
  for (const { sessionId, date, exercise } of entries) {
    const value = measureExercise(exercise, measure);
    if (value !== null) points.push({ date, value, isRecord: recordSessionIds.has(sessionId) });
  }
  return points;
}

/** Returns one unit for all charts of the exercise of `entries`: that of its longest distance. */
export function selectChartDistanceUnit(entries: readonly ExerciseEntry[], weightUnit: WeightUnit): DistanceUnit {
  const firstExercise = entries[0]?.exercise;
  if (firstExercise?.loadType !== 'distance') return 'm';
  const longestM = Math.max(...entries.map(({ exercise }) => measureExercise(exercise, 'max_distance') ?? 0));
  return selectDisplayUnit(firstExercise.exerciseId, longestM, weightUnit);
}
