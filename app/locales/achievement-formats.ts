import type { AchievementDefinition } from '@ironweek/core/achievements/achievements';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { i18n } from './i18n';
import { formatNumber, formatWeight } from './number-formats';

const KG_PER_TONNE = 1000;

/** `First workout`, `7-day streak` or `10 tonnes` */
export function formatAchievementName({ metric, threshold }: AchievementDefinition): string {
  const count = metric === 'volumeKg' ? threshold / KG_PER_TONNE : threshold;
  return i18n.t(`workout.achievements.name.${metric}`, { count, value: formatNumber(count) });
}

/** `Finish 100 workouts` or `Lift 22,046 lb in total` */
export function formatAchievementDescription({ metric, threshold }: AchievementDefinition, unit: WeightUnit): string {
  const value = metric === 'volumeKg' ? formatWeight(threshold, unit, 0) : formatNumber(threshold);
  return i18n.t(`workout.achievements.description.${metric}`, { count: threshold, value });
}

/** The number on a badge: `100` or `50t`. */
export function formatAchievementThreshold({ metric, threshold }: AchievementDefinition): string {
  return metric === 'volumeKg'
    ? i18n.t('workout.achievements.tonnes', { value: threshold / KG_PER_TONNE })
    : String(threshold);
}
