import { z } from 'zod';
import { nameSchema, notesSchema, timestampSchema, uuidSchema } from '../common/field-schemas';
import {
  bodyAreaSchema,
  equipmentSchema,
  levelSchema,
  loadTypeSchema,
  movementPatternSchema,
  muscleSchema,
} from './taxonomy';

/** A catalog slug such as `barbell-bench-press`, or the UUID of a custom exercise. */
export const exerciseIdSchema = z.string().regex(/^[a-z0-9][a-z0-9-]{0,79}$/);

/** The attributes that training rules read. Catalog and custom exercises both resolve to this shape. */
export const exerciseAttributesSchema = z.object({
  id: exerciseIdSchema,
  name: nameSchema,
  primaryMuscles: z.array(muscleSchema).max(muscleSchema.options.length),
  secondaryMuscles: z.array(muscleSchema).max(muscleSchema.options.length),
  /** Everything that the exercise requires, main implement first. */
  equipment: z.array(equipmentSchema).max(equipmentSchema.options.length),
  loadType: loadTypeSchema,
  stressedBodyAreas: z.array(bodyAreaSchema).max(bodyAreaSchema.options.length),
  /** Absent for a custom exercise without a base exercise. */
  movementPattern: movementPatternSchema.optional(),
  difficulty: levelSchema.optional(),
});
export type ExerciseAttributes = z.infer<typeof exerciseAttributesSchema>;

export type ExerciseLookup = (exerciseId: string) => ExerciseAttributes | undefined;

export const customExerciseSchema = exerciseAttributesSchema.extend({
  id: uuidSchema,
  /** The catalog exercise whose animation and cues it shows. */
  baseExerciseId: exerciseIdSchema.nullish(),
  notes: notesSchema.nullish(),
  archived: z.boolean().default(false),
  updatedAt: timestampSchema,
});
export type CustomExercise = z.infer<typeof customExerciseSchema>;

export const favoriteExerciseSchema = z.object({ exerciseId: exerciseIdSchema, updatedAt: timestampSchema });
