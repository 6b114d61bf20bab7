import { sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { roundToDecimals } from '../common/math';
import type { LocalDate } from '../dates/local-date';
import type { LoadType } from '../exercises/taxonomy';
import type { Session } from './schemas';
import { computeSetVolumeKg, getSetAmount, isCountedSet, type SetValues } from './set-rules';

/** `amount` is repetitions, seconds or metres, by load type. A tuple keeps the stored history small. */
export type BestSet = [weightKg: number, amount: number];

/** All occurrences of one exercise in one session. `records/exercise-bests` reads bests and rep maxes from it. */
export interface ExerciseSummary {
  exerciseId: string;
  /** The session's snapshot of a custom exercise's name. */
  name?: string;
  loadType: LoadType;
  setCount: number;
  volumeKg: number;
  /** The repetitions, seconds or metres of all counted sets. */
  totalAmount: number;
  /** The best load for each distinct amount, best load first. */
  bestSets: BestSet[];
}

export interface SessionSummary {
  id: string;
  date: LocalDate;
  startedAt: string;
  endedAt: string | null;
  state: Session['state'];
  name: string | null;
  routineId: string | null;
  setCount: number;
  volumeKg: number;
  /** Exercises with at least one counted set, in session order. Empty unless `state` is `completed`. */
  exercises: ExerciseSummary[];
  updatedAt: string;
}

/** An `ExerciseLookup` satisfies this type. */
export type LoadTypeLookup = (exerciseId: string) => { loadType: LoadType } | undefined;

/** The session's snapshot outranks `lookupExercise`, so that editing or deleting an exercise changes no history. */
export function resolveLoadType(session: Session, exerciseId: string, lookupExercise: LoadTypeLookup): LoadType {
  const snapshot = session.exercises?.find((exercise) => exercise.exerciseId === exerciseId && exercise.loadType);
  return snapshot?.loadType ?? lookupExercise(exerciseId)?.loadType ?? 'external';
}

export function summarizeExercise(exerciseId: string, loadType: LoadType, sets: readonly SetValues[]): ExerciseSummary {
  const countedSets = sets.filter((set) => isCountedSet(set, loadType));
  const loadSign = loadType === 'assisted' ? -1 : 1;
  const rankedSets = countedSets
    .map((set): BestSet => [set.weightKg, getSetAmount(set, loadType)])
    .sort((first, second) => loadSign * (second[0] - first[0]) || second[1] - first[1]);
  return {
    exerciseId,
    loadType,
    setCount: countedSets.length,
    volumeKg: roundToDecimals(
      sumBy(countedSets, (set) => computeSetVolumeKg(set, loadType)),
      3,
    ),
    totalAmount: sumBy(rankedSets, ([, amount]) => amount),
    bestSets: uniqBy(rankedSets, ([, amount]) => amount),
  };
}

export function summarizeSession(session: Session, lookupExercise: LoadTypeLookup): SessionSummary {
  const sets = session.state === 'completed' ? sortBy(session.sets, [(set) => set.exerciseIndex ?? 0]) : [];
  const exercises = uniq(sets.map((set) => set.exerciseId))
    .map((exerciseId) => {
      const summary = summarizeExercise(
        exerciseId,
        resolveLoadType(session, exerciseId, lookupExercise),
        sets.filter((set) => set.exerciseId === exerciseId),
      );
      const name = session.exercises?.find((exercise) => exercise.exerciseId === exerciseId && exercise.name)?.name;
      return name ? { ...summary, name } : summary;
    })
    .filter((exercise) => exercise.setCount > 0);
  return {
    id: session.id,
    date: session.date,
    startedAt: session.startedAt,
    endedAt: session.endedAt ?? null,
    state: session.state,
    name: session.name ?? null,
    routineId: session.routineId ?? null,
    setCount: sumBy(exercises, (exercise) => exercise.setCount),
    volumeKg: roundToDecimals(
      sumBy(exercises, (exercise) => exercise.volumeKg),
      3,
    ),
    exercises,
    updatedAt: session.updatedAt,
  };
}

export type SessionOrderKey = Pick<SessionSummary, 'id' | 'startedAt'>;

/** Orders sessions oldest first. `id` breaks ties, so that every device derives the same order. */
export function compareSessions(first: SessionOrderKey, second: SessionOrderKey): number {
  if (first.startedAt !== second.startedAt) return first.startedAt < second.startedAt ? -1 : 1;
  return first.id === second.id ? 0 : first.id < second.id ? -1 : 1;
}

/** Returns null for a session without `endedAt`. */
export function getSessionDurationSec(session: Pick<Session, 'startedAt' | 'endedAt'>): number | null {
  if (!session.endedAt) return null;
  return Math.max(0, Math.round((Date.parse(session.endedAt) - Date.parse(session.startedAt)) / 1000));
}
