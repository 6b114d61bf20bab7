import { z } from 'zod';
import { loadTypeSchema } from '../exercises/taxonomy';
import { personalRecordSchema } from '../records/schemas';
import { getSessionDurationSec, type SessionSummary } from '../sessions/session-summary';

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

/** Returns `session` as a list of posts would carry it. */
export function previewSharedWorkout(session: SessionSummary): SharedWorkout {
  const { name, date, setCount, volumeKg } = session;
  const exercises = session.exercises.slice(0, WORKOUT_PREVIEW_LENGTH).map((exercise): SharedExercise => ({
    ...exercise,
    exerciseName: exercise.name ?? null,
    bestSet: exercise.bestSets[0] ?? [0, 0],
  }));
  const durationSec = getSessionDurationSec(session);
  return { name, date, durationSec, setCount, volumeKg, exerciseCount: session.exercises.length, exercises };
}
