import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../common/field-schemas';

/** A date on which the user opened the app. */
export const appOpenSchema = z.object({ date: localDateSchema, updatedAt: timestampSchema });

export const streakSchema = z.object({
  current: z.int(),
  longest: z.int(),
  lastActiveDate: localDateSchema.nullable(),
});
export type Streak = z.infer<typeof streakSchema>;
