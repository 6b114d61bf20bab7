import {
  computeAchievementTotals,
  findNewAchievements,
  type AchievementDefinition,
  type AchievementTotals,
} from '@ironweek/core/achievements/achievements';
import { noop } from 'es-toolkit/function';
import { getPersonalRecords } from '../hooks/use-personal-records';
import { getStreak } from '../hooks/use-streak';
import { getEntities, saveEntity } from './entities';

function getAchievementTotals(): AchievementTotals {
  const { summaries, records } = getPersonalRecords();
  return computeAchievementTotals(summaries, records.length, getStreak().longest);
}

/** Returns the achievements that the user has earned and lacks, and saves them in the background. */
export function unlockEarnedAchievements(unlockedAt: string): AchievementDefinition[] {
  const unlockedCodes = getEntities('achievement').map(({ code }) => code);
  const achievements = findNewAchievements(getAchievementTotals(), unlockedCodes);
  // A failed write loses nothing: the server unlocks the same achievements when the session arrives.
  for (const { code } of achievements) saveEntity('achievement', { code, unlockedAt }).catch(noop);
  return achievements;
}
