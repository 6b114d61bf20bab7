import { MAX_PAGE_SIZE, pageQuerySchema } from '@ironweek/core/common/pagination';
import { changePageSchema } from '@ironweek/core/sync/changes';
import { ENTITY_TYPES, type EntityType, getEntityDefinition } from '@ironweek/core/sync/registry';
import type { ServerModule } from '../../server-module';
import { listChanges } from './change-feed';
import { registerDeleteRoute, registerGetRoute, registerListRoute, registerPutRoute } from './entity-routes';
import { registerPlanRoutes } from './plan-routes';

/** These types have bodies or responses of their own, so their modules register their routes. */
const TYPES_WITH_OWN_MODULE: readonly EntityType[] = ['session', 'meal'];

export const syncModule: ServerModule = {
  registerRoutes(app, { database }) {
    for (const type of ENTITY_TYPES) {
      if (TYPES_WITH_OWN_MODULE.includes(type)) continue;
      registerPutRoute(app, type);
      registerGetRoute(app, type);
      // An achievement, once unlocked, stays.
      if (type !== 'achievement') registerDeleteRoute(app, type);
      if (getEntityDefinition(type).keyField !== null) registerListRoute(app, type);
    }
    registerPlanRoutes(app);

    app.get(
      '/sync/changes',
      {
        schema: {
          summary: 'List changed and deleted entities by revision',
          querystring: pageQuerySchema.extend({ limit: pageQuerySchema.shape.limit.default(MAX_PAGE_SIZE) }),
          response: { 200: changePageSchema },
        },
      },
      (request) => listChanges(database, request.user.id, request.query),
    );
  },
};
