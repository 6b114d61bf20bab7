import { z } from 'zod';
import { timestampSchema } from '../common/field-schemas';

export const achievementSchema = z.object({
  code: z.string().regex(/^[a-z0-9_]{1,40}$/),
  unlockedAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Achievement = z.infer<typeof achievementSchema>;
