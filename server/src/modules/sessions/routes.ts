import { sessionSchema } from '@ironweek/core/sessions/schemas';
import { createChange } from '@ironweek/core/sync/changes';
import { z } from 'zod';
import { idParamsSchema } from '../../common/route-schemas';
import type { ServerModule } from '../../server-module';
import { getUnlockTime, unlockAchievements } from '../progress/achievements';
import { listSessionRecords } from '../progress/records';
import { achievementResponseSchema, recordResponseSchema, streakResponseSchema } from '../progress/route-schemas';
import { registerDeleteRoute, registerGetRoute, registerListRoute } from '../sync/entity-routes';
import { buildEntitySchemas, presentVersion } from '../sync/route-schemas';
import { applyClientChange, createWriteContext } from '../sync/service';

const saveSchema = {
  summary: 'Save a session; returns the records that it sets, the streak and the achievements that it unlocked',
  params: idParamsSchema,
  body: sessionSchema.omit({ id: true }),
  response: {
    200: z.object({
      session: buildEntitySchemas('session').versionResponse,
      personalRecords: z.array(recordResponseSchema),
      streak: streakResponseSchema,
      achievements: z.array(achievementResponseSchema),
    }),
  },
};

export const sessionsModule: ServerModule = {
  registerRoutes(app, { database }) {
    registerListRoute(app, 'session');
    registerGetRoute(app, 'session');
    registerDeleteRoute(app, 'session');

    app.put('/sessions/:id', { schema: saveSchema }, ({ user, params, body }) =>
      database.transaction(async (transaction) => {
        const userId = user.id;
        const session = { ...body, ...params };
        const version = await applyClientChange(transaction, userId, createChange('session', session));
        const unlockedAt = getUnlockTime(version.entity ?? session);
        const { streak, achievements } = await unlockAchievements(
          createWriteContext(transaction, user, 'server'),
          unlockedAt,
        );
        return {
          session: presentVersion('session', userId, version),
          personalRecords: await listSessionRecords(transaction, session.id),
          streak: { ...streak, userId },
          achievements: achievements
            .filter((achievement) => achievement.unlockedAt === unlockedAt)
            .map((achievement) => ({ ...achievement, userId })),
        };
      }),
    );
  },
};
