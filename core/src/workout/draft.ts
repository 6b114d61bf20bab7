import { z } from 'zod';
import { equipmentSchema, loadTypeSchema } from '../exercises/taxonomy';
import { setTypeSchema } from '../sessions/schemas';

export const setFieldSchema = z.enum(['weightKg', 'reps', 'durationSec', 'distanceM']);
export type SetField = z.infer<typeof setFieldSchema>;

/** A null value is an empty field. */
const plannedSetSchema = z.object({
  type: setTypeSchema,
  weightKg: z.number().nullable(),
  reps: z.int().nullable(),
  durationSec: z.int().nullable(),
  distanceM: z.number().nullable(),
});
export type PlannedSet = z.infer<typeof plannedSetSchema>;

const draftSetSchema = plannedSetSchema.extend({ key: z.int(), rpe: z.number().nullable(), done: z.boolean() });
export type DraftSet = z.infer<typeof draftSetSchema>;

const draftExerciseSchema = z.object({
  key: z.int(),
  exerciseId: z.string(),
  name: z.string(),
  loadType: loadTypeSchema,
  /** The equipment that carries the load. */
  implement: equipmentSchema.nullable(),
  /** The editable columns of a set row. */
  fields: z.tuple([setFieldSchema, setFieldSchema]),
  restSec: z.int(),
  supersetId: z.string().nullable(),
  notes: z.string(),
  routineNotes: z.string(),
  target: z
    .object({
      sets: z.int(),
      reps: z.int(),
      repsMax: z.int().nullable(),
      durationSec: z.int().nullable(),
      distanceM: z.number().nullish(),
    })
    .nullable(),
  /** A coach's target values, when the rows were prefilled from a workout of another routine instead. */
  coachTarget: plannedSetSchema.optional(),
  /** The sets of the last performance. */
  previousSets: z.array(plannedSetSchema),
  sets: z.array(draftSetSchema),
  isExpanded: z.boolean(),
});
export type DraftExercise = z.infer<typeof draftExerciseSchema>;

const restPeriodSchema = z.object({ startedAtMs: z.number(), endsAtMs: z.number() });
export type RestPeriod = z.infer<typeof restPeriodSchema>;

/** A workout being logged or edited. Exercises and sets share one sequence of keys, which are never reused. */
export const workoutDraftSchema = z.object({
  /** Assigned at the start, so that saving the draft twice writes one session. */
  sessionId: z.string(),
  date: z.iso.date(),
  startedAt: z.iso.datetime(),
  routineId: z.string().nullable(),
  name: z.string(),
  notes: z.string(),
  exercises: z.array(draftExerciseSchema),
  nextKey: z.int(),
  lastTick: z.object({ setKey: z.int(), atMs: z.number() }).nullable(),
  rest: restPeriodSchema.nullable(),
});
export type WorkoutDraft = z.infer<typeof workoutDraftSchema>;

export type DraftIdentity = Pick<WorkoutDraft, 'sessionId' | 'date' | 'startedAt'>;

export const EMPTY_SET: PlannedSet = {
  type: 'working',
  weightKg: null,
  reps: null,
  durationSec: null,
  distanceM: null,
};

export function createEmptyDraft(identity: DraftIdentity): WorkoutDraft {
  return { ...identity, routineId: null, name: '', notes: '', exercises: [], nextKey: 1, lastTick: null, rest: null };
}

export interface SetLocation {
  exercise: DraftExercise;
  set: DraftSet;
  setIndex: number;
}

export function findSet(draft: WorkoutDraft, setKey: number): SetLocation | undefined {
  for (const exercise of draft.exercises) {
    const setIndex = exercise.sets.findIndex((set) => set.key === setKey);
    const set = exercise.sets[setIndex];
    if (set) return { exercise, set, setIndex };
  }
  return undefined;
}

export function findExercise(draft: WorkoutDraft, exerciseKey: number): DraftExercise | undefined {
  return draft.exercises.find((exercise) => exercise.key === exerciseKey);
}

/** Working sets and sets to failure are numbered and count towards a routine's target. */
export function isMainSet(set: Pick<PlannedSet, 'type'>): boolean {
  return set.type === 'working' || set.type === 'failure';
}

/** Sets form three series: warm-ups, main sets and drop sets. */
export function isSameSeries(first: Pick<PlannedSet, 'type'>, second: Pick<PlannedSet, 'type'>): boolean {
  return first.type === second.type || (isMainSet(first) && isMainSet(second));
}

/** Returns the set's number within its series, from 1. */
export function getSetOrdinal({ exercise, set }: SetLocation): number {
  return exercise.sets.filter((candidate) => isSameSeries(candidate, set)).indexOf(set) + 1;
}

export function getPreviousSet(location: SetLocation): PlannedSet | undefined {
  return location.exercise.previousSets.filter((set) => isSameSeries(set, location.set))[getSetOrdinal(location) - 1];
}

/** Counts every set but the warm-ups. */
export function countSets(exercises: readonly DraftExercise[]): { doneCount: number; totalCount: number } {
  const sets = exercises.flatMap((exercise) => exercise.sets).filter((set) => set.type !== 'warmup');
  return { doneCount: sets.filter((set) => set.done).length, totalCount: sets.length };
}
