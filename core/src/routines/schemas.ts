import { z } from 'zod';
import { nameSchema, notesSchema, timestampSchema, uuidSchema } from '../common/field-schemas';
import { exerciseIdSchema } from '../exercises/schemas';
import { MAX_DISTANCE_M, MAX_DURATION_SEC, MAX_REPS, supersetIdSchema } from '../sessions/schemas';
import { weightKgSchema } from '../units/weight';

export const MAX_ROUTINE_ITEMS = 50;
export const MAX_TARGET_SETS = 20;
export const MAX_REST_SEC = 3600;
export const REST_STEP_SEC = 15;

export const restSecSchema = z.int().min(0).max(MAX_REST_SEC);

export const routineItemSchema = z.object({
  exerciseId: exerciseIdSchema,
  order: z.int().min(0).max(1000),
  targetSets: z.int().min(1).max(MAX_TARGET_SETS),
  targetReps: z.int().min(0).max(MAX_REPS),
  /** Upper bound of a repetition range that starts at `targetReps`. */
  targetRepsMax: z.int().min(0).max(MAX_REPS).nullish(),
  targetWeightKg: weightKgSchema.nullish(),
  targetDurationSec: z.int().min(0).max(MAX_DURATION_SEC).nullish(),
  targetDistanceM: z.number().min(0).max(MAX_DISTANCE_M).nullish(),
  /** When a target was last edited. A row is prefilled from the last performance unless this is later. */
  targetEditedAt: timestampSchema.nullish(),
  restSec: restSecSchema,
  supersetId: supersetIdSchema.nullish(),
  notes: notesSchema.nullish(),
});
export type RoutineItem = z.infer<typeof routineItemSchema>;

/** What the editor's form changes in one item. */
export const itemTargetsSchema = routineItemSchema
  .omit({ exerciseId: true, order: true, targetEditedAt: true, supersetId: true })
  .refine(({ targetReps, targetRepsMax }) => targetRepsMax == null || targetRepsMax > targetReps, {
    path: ['targetRepsMax'],
    message: 'targetRepsMax must exceed targetReps',
  });
export type ItemTargets = z.infer<typeof itemTargetsSchema>;

export const routineSchema = z.object({
  id: uuidSchema,
  name: nameSchema,
  items: z.array(routineItemSchema).max(MAX_ROUTINE_ITEMS),
  /** Set by the server only. */
  assignedByCoachId: uuidSchema.nullish(),
  /** The routine that this copy replaced in the plan because of an injury. */
  adaptedFromId: uuidSchema.nullish(),
  updatedAt: timestampSchema,
});
export type Routine = z.infer<typeof routineSchema>;
export type RoutineFields = Omit<Routine, 'updatedAt'>;

/** The editor also requires an exercise. */
export const routineFormSchema = routineSchema
  .omit({ updatedAt: true })
  .extend({ items: routineSchema.shape.items.min(1) });
