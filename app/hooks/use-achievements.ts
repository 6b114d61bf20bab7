import {
  computeAchievementProgress,
  computeAchievementTotals,
  type AchievementProgress,
} from '@ironweek/core/achievements/achievements';
import { getDeviceDate, type LocalDate } from '@ironweek/core/dates/local-date';
import { useMemo } from 'react';
import { useEntities } from '../store/entities';
import { useToday } from '../store/today';
import { usePersonalRecords } from './use-personal-records';
import { useStreak } from './use-streak';

export interface AchievementStatus extends AchievementProgress {
  /** Null while the achievement is locked. */
  unlockDate: LocalDate | null;
}

/** Lists every achievement. One that is earned and not yet stored, such as a streak completed offline, is dated today. */
export function useAchievements(): AchievementStatus[] {
  const { summaries, records } = usePersonalRecords();
  const { longest } = useStreak();
  const storedAchievements = useEntities('achievement');
  const today = useToday();
  return useMemo(
    () =>
      computeAchievementProgress(computeAchievementTotals(summaries, records.length, longest)).map((progress) => {
        const unlockedAt = storedAchievements.find(({ code }) => code === progress.code)?.unlockedAt;
        if (unlockedAt) return { ...progress, unlockDate: getDeviceDate(new Date(unlockedAt)) };
        return { ...progress, unlockDate: progress.fraction === 1 ? today : null };
      }),
    [summaries, records, longest, storedAchievements, today],
  );
}
