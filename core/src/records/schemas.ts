import { z } from 'zod';

export const recordKindSchema = z.enum(['max_weight', 'est_1rm', 'max_reps', 'min_assistance', 'max_duration']);
export type RecordKind = z.infer<typeof recordKindSchema>;

export const personalRecordSchema = z.object({
  exerciseId: z.string(),
  kind: recordKindSchema,
  /** In kg, repetitions or seconds, by `kind`. */
  value: z.number(),
  /** Null for the first record of this exercise and kind. */
  previousValue: z.number().nullable(),
  /** Load and repetitions of the set that set the record. */
  weightKg: z.number(),
  reps: z.number(),
  sessionId: z.string(),
  date: z.string(),
  achievedAt: z.string(),
});
export type PersonalRecord = z.infer<typeof personalRecordSchema>;
