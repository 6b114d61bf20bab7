import type { EntityHooks } from '../sync/write-context';
import { unlockAchievements } from './achievements';

export const achievementHooks: EntityHooks<'achievement'> = {
  /** The phone and the server both unlock an achievement; the first `unlockedAt` is kept. */
  prepareEntity: (_context, achievement, previous) => ({
    ...achievement,
    unlockedAt: (previous ?? achievement).unlockedAt,
  }),
};

export const appOpenHooks: EntityHooks<'appOpen'> = {
  /** Opening the app on a rest day can complete a streak achievement. */
  async handleChanges(context, [change]) {
    if (change) await unlockAchievements(context, change.updatedAt);
  },
};
