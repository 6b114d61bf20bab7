import { z } from 'zod';
import { timestampSchema } from '../common/field-schemas';
import { restSecSchema } from '../routines/schemas';

export const MAX_BAR_WEIGHT = 100;

export const PLATE_WEIGHT_OPTIONS = {
  kg: [25, 20, 15, 10, 5, 2.5, 2, 1.5, 1.25, 1, 0.5, 0.25],
  lb: [55, 45, 35, 25, 15, 10, 5, 2.5, 1.25, 1, 0.5],
};

/** Weights are in the unit that the setup is stored under. */
const barbellSetupSchema = z.object({
  barWeight: z.number().min(0).max(MAX_BAR_WEIGHT),
  plateWeights: z.array(z.number().min(0.1).max(100)).min(1).max(20),
});
export type BarbellSetup = z.infer<typeof barbellSetupSchema>;

export const workoutPreferencesSchema = z.object({
  defaultRestSec: restSecSchema,
  restAlertEnabled: z.boolean(),
  rpeEnabled: z.boolean(),
  barbellSetups: z.object({ kg: barbellSetupSchema, lb: barbellSetupSchema }),
  updatedAt: timestampSchema,
});
export type WorkoutPreferences = z.infer<typeof workoutPreferencesSchema>;

export const DEFAULT_WORKOUT_PREFERENCES: Omit<WorkoutPreferences, 'updatedAt'> = {
  defaultRestSec: 90,
  restAlertEnabled: true,
  rpeEnabled: false,
  barbellSetups: {
    kg: { barWeight: 20, plateWeights: [20, 15, 10, 5, 2.5, 1.25] },
    lb: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
  },
};
