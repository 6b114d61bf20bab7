import type { AchievementDefinition } from '@ironweek/core/achievements/achievements';
import { convertFromKg, type WeightUnit } from '@ironweek/core/units/weight';
import { i18n } from './i18n';
import { formatNumber, formatWeight } from './number-formats';

/** A metric tonne, and a US ton. */
const TON_WEIGHTS: Record<WeightUnit, number> = { kg: 1000, lb: 2000 };

function countTons(weightKg: number, unit: WeightUnit): number {
  return Math.floor(convertFromKg(weightKg, unit) / TON_WEIGHTS[unit]);
}

/** `First workout`, `7-day streak`, `10 tonnes` or `11 tons` */
export function formatAchievementName({ metric, threshold }: AchievementDefinition, unit: WeightUnit): string {
  return metric === 'volumeKg'
    ? i18n.t(`workout.achievements.name.volume.${unit}`, { value: formatNumber(countTons(threshold, unit)) })
    : i18n.t(`workout.achievements.name.${metric}`, { count: threshold, value: formatNumber(threshold) });
}

/** `Finish 100 workouts` or `Lift 22,046 lb in total` */
export function formatAchievementDescription({ metric, threshold }: AchievementDefinition, unit: WeightUnit): string {
  const value = metric === 'volumeKg' ? formatWeight(threshold, unit, 0) : formatNumber(threshold);
  return i18n.t(`workout.achievements.description.${metric}`, { count: threshold, value });
}

/** The number on a badge: `100` or `50t`. */
export function formatAchievementThreshold({ metric, threshold }: AchievementDefinition, unit: WeightUnit): string {
  return metric === 'volumeKg'
    ? i18n.t('workout.achievements.tonnes', { value: countTons(threshold, unit) })
    : String(threshold);
}
