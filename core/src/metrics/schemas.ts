import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../common/field-schemas';
import { weightKgSchema } from '../units/weight';

export const dailyMetricSchema = z.object({
  date: localDateSchema,
  weightKg: weightKgSchema.min(20).max(500).nullish(),
  sleepHours: z.number().min(0).max(24).nullish(),
  energy: z.int().min(1).max(5).nullish(),
  restingHr: z.int().min(20).max(250).nullish(),
  updatedAt: timestampSchema,
});
export type DailyMetric = z.infer<typeof dailyMetricSchema>;
