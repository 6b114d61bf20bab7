import type { AchievementProgress } from '@ironweek/core/achievements/achievements';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { formatAchievementThreshold } from '../../../locales/achievement-formats';
import { i18n } from '../../../locales/i18n';

const VOLUME_STEP_KG = 1000;

/** `99 of 100` or `562t of 1000t`. It rounds down, so that a locked achievement never reads as complete. */
export function formatAchievementProgress(achievement: AchievementProgress, unit: WeightUnit): string {
  const step = achievement.metric === 'volumeKg' ? VOLUME_STEP_KG : 1;
  return i18n.t('progress.fraction', {
    value: formatAchievementThreshold({ ...achievement, threshold: Math.floor(achievement.value / step) * step }, unit),
    total: formatAchievementThreshold(achievement, unit),
  });
}
