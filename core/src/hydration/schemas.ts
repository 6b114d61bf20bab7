import { z } from 'zod';
import { clockTimeSchema, localDateSchema, timestampSchema, uuidSchema } from '../common/field-schemas';

export const MIN_WATER_ML = 1;
export const MAX_WATER_ML = 3000;
export const GLASS_ML = 250;
export const WATER_TARGET_RANGE_ML = { min: 250, max: 10_000 };

export const waterLogSchema = z.object({
  id: uuidSchema,
  date: localDateSchema,
  at: timestampSchema,
  ml: z.int().min(MIN_WATER_ML).max(MAX_WATER_ML),
  updatedAt: timestampSchema,
});
export type WaterLog = z.infer<typeof waterLogSchema>;

export const hydrationSettingsSchema = z.object({
  targetMl: z.int().min(WATER_TARGET_RANGE_ML.min).max(WATER_TARGET_RANGE_ML.max),
  remindersEnabled: z.boolean(),
  startTime: clockTimeSchema,
  /** A value that is not after `startTime` is on the next day. */
  endTime: clockTimeSchema,
  intervalMin: z.int().min(30).max(720),
  updatedAt: timestampSchema,
});
export type HydrationSettings = z.infer<typeof hydrationSettingsSchema>;

export const DEFAULT_HYDRATION_SETTINGS: Omit<HydrationSettings, 'updatedAt'> = {
  targetMl: 2500,
  remindersEnabled: false,
  startTime: '09:00',
  endTime: '21:00',
  intervalMin: 120,
};
