import { and, sql } from 'drizzle-orm';
import { detachMedia, tryAttachMedia } from '../media/service';
import { matchEntities } from '../sync/queries';
import { syncedEntities } from '../sync/tables';
import type { EntityHooks } from '../sync/write-context';

export const mealHooks: EntityHooks<'meal'> = {
  /** A queued meal whose photo is gone, or is not the user's, is saved without it. */
  async prepareEntity({ transaction, user }, meal) {
    if (!meal.photoUrl || (await tryAttachMedia(transaction, user.id, meal.photoUrl, { purpose: 'plate' })))
      return meal;
    return { ...meal, photoUrl: null };
  },

  /** Releases a photo that no meal uses any longer. */
  async handleChanges({ transaction, user }, changes) {
    for (const { entity, previousEntity } of changes) {
      const photoUrl = previousEntity?.photoUrl;
      if (!photoUrl || photoUrl === entity?.photoUrl) continue;
      const usesPhoto = and(matchEntities(user.id, 'meal'), sql`${syncedEntities.entity} ->> 'photoUrl' = ${photoUrl}`);
      if ((await transaction.$count(syncedEntities, usesPhoto)) === 0)
        await detachMedia(transaction, user.id, photoUrl);
    }
  },
};
