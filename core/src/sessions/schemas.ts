import { z } from 'zod';
import {
  createTextSchema,
  localDateSchema,
  nameSchema,
  notesSchema,
  timestampSchema,
  uuidSchema,
} from '../common/field-schemas';
import { exerciseIdSchema } from '../exercises/schemas';
import { loadTypeSchema } from '../exercises/taxonomy';
import { weightKgSchema } from '../units/weight';

export const MAX_REPS = 1000;
export const MAX_DURATION_SEC = 86_400;
export const MAX_DISTANCE_M = 1_000_000;
export const MAX_SETS_PER_SESSION = 500;
export const MAX_EXERCISES_PER_SESSION = 100;

export const setTypeSchema = z.enum(['working', 'warmup', 'drop', 'failure']);
export type SetType = z.infer<typeof setTypeSchema>;

export const supersetIdSchema = createTextSchema(1, 40);
const exerciseIndexSchema = z.int().min(0).max(MAX_EXERCISES_PER_SESSION);

export const setEntrySchema = z.object({
  exerciseId: exerciseIdSchema,
  /** Position of the exercise in the session; distinguishes two occurrences of one `exerciseId`. */
  exerciseIndex: exerciseIndexSchema.nullish(),
  /** Position of the set within its exercise. */
  index: z.int().min(0).max(MAX_SETS_PER_SESSION),
  reps: z.int().min(0).max(MAX_REPS),
  weightKg: weightKgSchema,
  done: z.boolean(),
  /** Absent means `working`. */
  type: setTypeSchema.optional(),
  rpe: z.number().min(1).max(10).nullish(),
  durationSec: z.int().min(0).max(MAX_DURATION_SEC).nullish(),
  distanceM: z.number().min(0).max(MAX_DISTANCE_M).nullish(),
  supersetId: supersetIdSchema.nullish(),
});
export type SetEntry = z.infer<typeof setEntrySchema>;

/** Notes on one exercise of a session. For a custom exercise, `name` and `loadType` are a snapshot that outlives it. */
export const sessionExerciseSchema = z.object({
  exerciseId: exerciseIdSchema,
  exerciseIndex: exerciseIndexSchema,
  notes: notesSchema.nullish(),
  name: nameSchema.nullish(),
  loadType: loadTypeSchema.nullish(),
});
export type SessionExercise = z.infer<typeof sessionExerciseSchema>;

export const sessionSchema = z.object({
  id: uuidSchema,
  /** The phone's calendar date when the session started. */
  date: localDateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullish(),
  state: z.enum(['draft', 'completed', 'discarded']),
  routineId: uuidSchema.nullish(),
  /** A snapshot of the routine's name, or the user's own title. */
  name: nameSchema.nullish(),
  notes: notesSchema.nullish(),
  exercises: z.array(sessionExerciseSchema).max(MAX_EXERCISES_PER_SESSION).optional(),
  sets: z.array(setEntrySchema).max(MAX_SETS_PER_SESSION),
  updatedAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;
