import { uuidSchema } from '../common/field-schemas';
import type { Session } from '../sessions/schemas';
import type { SetValues } from '../sessions/set-rules';
import type { DraftSet, WorkoutDraft } from './draft';
import { groupExercises } from './exercise-edits';
import { findMissingField } from './set-edits';

const IDLE_THRESHOLD_MS = 3_600_000;

export interface FinishReview {
  doneCount: number;
  /** Unticked sets other than warm-ups. */
  untickedCount: number;
  /** The keys of those that have all their values. */
  completableSetKeys: number[];
}

export function reviewDraft(draft: WorkoutDraft): FinishReview {
  const locations = draft.exercises.flatMap((exercise) => exercise.sets.map((set) => ({ exercise, set })));
  const unticked = locations.filter(({ set }) => !set.done && set.type !== 'warmup');
  return {
    doneCount: locations.filter(({ set }) => set.done).length,
    untickedCount: unticked.length,
    completableSetKeys: unticked.filter((location) => !findMissingField(location)).map(({ set }) => set.key),
  };
}

/** Returns the time of the last tick when it is more than an hour before `nowMs`, and otherwise null. */
export function findIdleSinceMs({ lastTick }: WorkoutDraft, nowMs: number): number | null {
  return lastTick && nowMs - lastTick.atMs > IDLE_THRESHOLD_MS ? lastTick.atMs : null;
}

export function convertToSetValues(set: DraftSet): SetValues {
  return {
    weightKg: set.weightKg ?? 0,
    reps: set.reps ?? 0,
    done: set.done,
    ...(set.type !== 'working' && { type: set.type }),
    ...(set.durationSec !== null && { durationSec: set.durationSec }),
    ...(set.distanceM !== null && { distanceM: set.distanceM }),
  };
}

/** Omits unticked sets, and exercises with neither a ticked set nor a note. */
export function convertToSession(draft: WorkoutDraft, endedAtMs: number | null): Omit<Session, 'updatedAt'> {
  const loggedExercises = draft.exercises.filter(({ sets, notes }) => notes.trim() || sets.some((set) => set.done));
  const exercises = groupExercises(loggedExercises).flatMap((group) =>
    group.length > 1 ? group : group.map((exercise) => ({ ...exercise, supersetId: null })),
  );
  return {
    id: draft.sessionId,
    date: draft.date,
    startedAt: draft.startedAt,
    endedAt: endedAtMs === null ? null : new Date(Math.max(endedAtMs, Date.parse(draft.startedAt))).toISOString(),
    state: 'completed',
    routineId: draft.routineId,
    name: draft.name.trim() || null,
    notes: draft.notes.trim() || null,
    exercises: exercises.map(({ exerciseId, name, loadType, notes }, exerciseIndex) => ({
      exerciseId,
      exerciseIndex,
      ...(notes.trim() && { notes: notes.trim() }),
      ...(uuidSchema.safeParse(exerciseId).success && { name, loadType }),
    })),
    sets: exercises.flatMap(({ exerciseId, supersetId, sets }, exerciseIndex) =>
      sets
        .filter((set) => set.done)
        .map((set, index) => ({
          exerciseId,
          exerciseIndex,
          index,
          ...convertToSetValues(set),
          ...(set.rpe !== null && { rpe: set.rpe }),
          ...(supersetId !== null && { supersetId }),
        })),
    ),
  };
}
