import { z } from 'zod';
import { loadTypeSchema } from '../exercises/taxonomy';
import { personalRecordSchema } from '../records/schemas';

/** A list carries this many exercises and records of a workout; a single post carries all of them. */
export const WORKOUT_PREVIEW_LENGTH = 3;

/** Null for a catalog exercise. */
const customExerciseNameSchema = z.string().nullable();

export const sharedRecordSchema = personalRecordSchema
  .pick({ exerciseId: true, kind: true, value: true, previousValue: true })
  .extend({ exerciseName: customExerciseNameSchema });
export type SharedRecord = z.infer<typeof sharedRecordSchema>;

const sharedExerciseSchema = z.object({
  exerciseId: z.string(),
  exerciseName: customExerciseNameSchema,
  loadType: loadTypeSchema,
  setCount: z.number(),
  bestSet: z.tuple([z.number(), z.number()]),
});
export type SharedExercise = z.infer<typeof sharedExerciseSchema>;

/** What other users may see of a session. It has no field for notes. */
export const sharedWorkoutSchema = z.object({
  name: z.string().nullable(),
  date: z.string(),
  durationSec: z.number().nullable(),
  setCount: z.number(),
  volumeKg: z.number(),
  exerciseCount: z.number(),
  exercises: z.array(sharedExerciseSchema),
});
export type SharedWorkout = z.infer<typeof sharedWorkoutSchema>;
