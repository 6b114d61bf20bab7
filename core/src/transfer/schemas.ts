import { z } from 'zod';
import { exerciseIdSchema } from '../exercises/schemas';
import { weightUnitSchema } from '../units/weight';

export const MAX_IMPORT_MB = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MB * 1024 * 1024;
export const MAX_IMPORT_EXERCISES = 2000;
/** The maximum length of each list of rows in a report. Its count field has the total. */
export const MAX_REPORTED_ROWS = 500;

export const importFormatSchema = z.enum(['strong', 'hevy', 'fitnotes', 'ironweek']);
export type ImportFormat = z.infer<typeof importFormatSchema>;

/** Each option applies only where the file itself does not determine it. */
export const importOptionsSchema = z.object({
  weightUnit: weightUnitSchema.optional(),
  distanceUnit: z.enum(['km', 'mi', 'm']).optional(),
  dateOrder: z.enum(['day_first', 'month_first']).optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importChoicesSchema = z.object({
  /** Overrides the report's `exerciseMatches`. A null `exerciseId` keeps the name as a custom exercise. */
  matches: z
    .array(z.object({ name: z.string(), exerciseId: exerciseIdSchema.nullable() }))
    .max(MAX_IMPORT_EXERCISES)
    .default([]),
  /** The sets on these lines are saved with `done: false`, so they count for neither records nor volume. */
  uncountedLines: z.array(z.int()).max(MAX_REPORTED_ROWS).default([]),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

const skippedRowSchema = z.object({
  line: z.int(),
  reason: z.enum([
    'invalid_date',
    'missing_exercise',
    'invalid_number',
    'ambiguous_number',
    'out_of_range',
    'unknown_weight_unit',
    'unknown_row_type',
    'wrong_column_count',
    'session_too_large',
  ]),
  /** The start of the offending cell. */
  value: z.string(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

/** A row that is imported without one of its secondary values. */
const adjustedRowSchema = skippedRowSchema.extend({
  reason: z.enum(['invalid_rpe', 'unknown_set_type', 'unknown_distance_unit', 'invalid_duration', 'text_truncated']),
});
export type AdjustedRow = z.infer<typeof adjustedRowSchema>;

const flaggedValueSchema = z.object({
  line: z.int(),
  date: z.string(),
  exerciseName: z.string(),
  field: z.enum(['weightKg', 'reps', 'durationSec']),
  value: z.number(),
  /** The usual best of the exercise's other sessions in the file; null without one. */
  bestValue: z.number().nullable(),
});
export type FlaggedValue = z.infer<typeof flaggedValueSchema>;

const exerciseMatchSchema = z.object({
  name: z.string(),
  setCount: z.int(),
  /** Null when the name becomes a new custom exercise. */
  exerciseId: z.string().nullable(),
  suggestedExerciseIds: z.array(z.string()),
});
export type ExerciseMatch = z.infer<typeof exerciseMatchSchema>;

/** Counts, dates, matches and flags cover the sessions that the import adds, not the duplicates. */
export const importReportSchema = z.object({
  /** Null for a dry run, and when nothing was added. */
  importId: z.string().nullable(),
  format: importFormatSchema,
  sessionCount: z.int(),
  setCount: z.int(),
  duplicateSessionCount: z.int(),
  firstDate: z.string().nullable(),
  lastDate: z.string().nullable(),
  statedWeightUnits: z.array(weightUnitSchema),
  /** Whether the file has a weight without a unit, whatever the request's options. */
  needsWeightUnit: z.boolean(),
  needsDistanceUnit: z.boolean(),
  /** The highest weight without a unit, as written in the file. */
  weightExample: z.object({ exerciseName: z.string(), weight: z.number() }).nullable(),
  exerciseMatches: z.array(exerciseMatchSchema),
  unmatchedExerciseNames: z.array(z.string()),
  skippedRows: z.array(skippedRowSchema),
  skippedRowCount: z.int(),
  adjustedRows: z.array(adjustedRowSchema),
  adjustedRowCount: z.int(),
  flaggedValues: z.array(flaggedValueSchema),
  flaggedValueCount: z.int(),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const pastImportSchema = importReportSchema
  .pick({ format: true, sessionCount: true, setCount: true })
  .extend({ id: z.string(), createdAt: z.string(), isComplete: z.boolean() });
export type PastImport = z.infer<typeof pastImportSchema>;
