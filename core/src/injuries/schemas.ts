import { z } from 'zod';
import { createTextSchema, localDateSchema, notesSchema, timestampSchema, uuidSchema } from '../common/field-schemas';
import { bodyAreaSchema } from '../exercises/taxonomy';

export const MAX_TREATMENTS = 200;

export const injuryStatusSchema = z.enum(['active', 'recovering', 'resolved']);
export type InjuryStatus = z.infer<typeof injuryStatusSchema>;

export const treatmentSchema = z.object({ date: localDateSchema, note: createTextSchema(1, 500) });
export type Treatment = z.infer<typeof treatmentSchema>;

export const injurySchema = z.object({
  id: uuidSchema,
  bodyArea: bodyAreaSchema,
  description: notesSchema,
  startDate: localDateSchema,
  status: injuryStatusSchema,
  treatments: z.array(treatmentSchema).max(MAX_TREATMENTS).default([]),
  updatedAt: timestampSchema,
});
export type Injury = z.infer<typeof injurySchema>;
