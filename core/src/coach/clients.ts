import { z } from 'zod';
import { uuidSchema } from '../common/field-schemas';
import { createPageSchema } from '../common/pagination';
import { personSchema } from '../community/people';
import { exerciseAttributesSchema } from '../exercises/schemas';
import { loadTypeSchema } from '../exercises/taxonomy';
import { mealEntrySchema, nutritionTargetsSchema } from '../nutrition/schemas';
import { personalRecordSchema } from '../records/schemas';
import { sessionSchema } from '../sessions/schemas';
import type { SessionSummary } from '../sessions/session-summary';
import { streakSchema } from '../streak/schemas';
import { coachScopeSchema } from './links';
import { planAdherenceSchema } from './plan-adherence';

/** What a coach knows of a client without any scope. `today` is the client's own date. */
export const clientSchema = personSchema.extend({
  scopes: z.array(coachScopeSchema),
  consentedAt: z.string().nullable(),
  today: z.string(),
});
export type Client = z.infer<typeof clientSchema>;

const recentTrainingSchema = z.object({
  lastWorkout: z.object({ date: z.string(), name: z.string().nullable() }).nullable(),
  adherence: planAdherenceSchema,
  /** `name` is set for a custom exercise. */
  records: z.array(personalRecordSchema.extend({ name: z.string().nullable() })),
});
export type RecentTraining = z.infer<typeof recentTrainingSchema>;

/** `recentTraining` is null without `view_workouts`. */
export const listedClientSchema = clientSchema.extend({ recentTraining: recentTrainingSchema.nullable() });
export type ListedClient = z.infer<typeof listedClientSchema>;

export const clientTrainingSchema = z.object({
  streak: streakSchema,
  adherence: planAdherenceSchema,
  /** The custom exercises that the client has logged. */
  customExercises: z.array(exerciseAttributesSchema),
});
export type ClientTraining = z.infer<typeof clientTrainingSchema>;

export const sessionSummarySchema = z.object({
  id: z.string(),
  date: z.string(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  state: sessionSchema.shape.state,
  name: z.string().nullable(),
  routineId: z.string().nullable(),
  setCount: z.number(),
  volumeKg: z.number(),
  exercises: z.array(
    z.object({
      exerciseId: z.string(),
      name: z.string().optional(),
      loadType: loadTypeSchema,
      setCount: z.number(),
      volumeKg: z.number(),
      totalAmount: z.number(),
      bestSets: z.array(z.tuple([z.number(), z.number()])),
    }),
  ),
  updatedAt: z.string(),
}) satisfies z.ZodType<SessionSummary>;

/** A page of meal entries. `targets` is null until the client has set them, and without `view_metrics`. */
export const clientNutritionSchema = createPageSchema(mealEntrySchema).extend({
  targets: nutritionTargetsSchema.nullable(),
  waterTargetMl: z.number(),
});
export type ClientNutrition = z.infer<typeof clientNutritionSchema>;

export const assignmentRequestSchema = z.object({ routineId: uuidSchema });

/** One of the coach's own routines, as it was when they last assigned it to a client. */
export const assignedRoutineSchema = z.object({
  routineId: z.string(),
  routineUpdatedAt: z.string(),
  assignedAt: z.string(),
});
export type AssignedRoutine = z.infer<typeof assignedRoutineSchema>;
