import { z } from 'zod';
import { localDateSchema, timestampSchema } from '../common/field-schemas';
import { weightKgSchema } from '../units/weight';

export const METRIC_FIELDS = ['weightKg', 'sleepHours', 'energy', 'restingHr'] as const;
export type MetricField = (typeof METRIC_FIELDS)[number];

export const METRIC_RANGES = {
  weightKg: { min: 20, max: 500 },
  sleepHours: { min: 0, max: 24 },
  energy: { min: 1, max: 5 },
  restingHr: { min: 20, max: 250 },
} satisfies Record<MetricField, object>;
const { weightKg, sleepHours, energy, restingHr } = METRIC_RANGES;

export const metricValuesSchema = z.object({
  weightKg: weightKgSchema.min(weightKg.min).max(weightKg.max).nullish(),
  sleepHours: z.number().min(sleepHours.min).max(sleepHours.max).nullish(),
  energy: z.int().min(energy.min).max(energy.max).nullish(),
  restingHr: z.int().min(restingHr.min).max(restingHr.max).nullish(),
});
export type MetricValues = z.infer<typeof metricValuesSchema>;

export const dailyMetricSchema = metricValuesSchema.extend({ date: localDateSchema, updatedAt: timestampSchema });
export type DailyMetric = z.infer<typeof dailyMetricSchema>;
