import { findNewAchievements } from '@ironweek/core/achievements/achievements';
import type { Session } from '@ironweek/core/sessions/schemas';
import type { WriteContext } from '../sync/write-context';
import { getTrainingTotals, type TrainingTotals } from './training-totals';

/** The `unlockedAt` of the achievements that `session` unlocks. */
export function getUnlockTime(session: Session): string {
  return session.endedAt ?? session.startedAt;
}

/** Saves the achievements that the user has earned and lacks. The result includes them. */
export async function unlockAchievements(context: WriteContext, unlockedAt: string): Promise<TrainingTotals> {
  const { streak, totals, achievements } = await getTrainingTotals(context.transaction, context.user);
  const definitions = findNewAchievements(
    totals,
    achievements.map(({ code }) => code),
  );
  const newAchievements = await context.saveEntities(
    'achievement',
    definitions.map(({ code }) => ({ code, unlockedAt })),
  );
  return { streak, totals, achievements: [...achievements, ...newAchievements] };
}
