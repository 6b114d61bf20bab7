import { addDays } from '@ironweek/core/dates/local-date';
import { listMetricPoints } from '@ironweek/core/metrics/trends';
import type { Macros } from '@ironweek/core/nutrition/schemas';
import { DEFAULT_BODYWEIGHT_KG, suggestTargets } from '@ironweek/core/nutrition/targets';
import { SINGLETON_KEY } from '@ironweek/core/sync/registry';
import { useUser } from '../store/account';
import { useEntitiesInRange, useEntity } from '../store/entities';
import { useToday } from '../store/today';

const BODYWEIGHT_MAX_AGE_DAYS = 120;

export function useLatestBodyweightKg(maxAgeDays = BODYWEIGHT_MAX_AGE_DAYS): number | undefined {
  const today = useToday();
  const { entities } = useEntitiesInRange('metric', addDays(today, -maxAgeDays), today);
  return listMetricPoints(entities, 'weightKg').at(-1)?.value;
}

/** Returns the saved targets, or else the suggestion for the user's goal and latest bodyweight. */
export function useNutritionTargets(): Macros {
  const user = useUser();
  const savedTargets = useEntity('nutritionTargets', SINGLETON_KEY);
  // With saved targets, no earlier month of metrics is read at launch.
  const weightKg = useLatestBodyweightKg(savedTargets ? 0 : undefined) ?? DEFAULT_BODYWEIGHT_KG;
  return savedTargets ?? suggestTargets({ ...user, weightKg });
}
