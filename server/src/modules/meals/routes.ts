import { createPageSchema } from '@ironweek/core/common/pagination';
import { macroTotalsSchema } from '@ironweek/core/nutrition/schemas';
import { idParamsSchema } from '../../common/route-schemas';
import type { ServerModule } from '../../server-module';
import {
  datedPageQuerySchema,
  getQueryRange,
  listPresentedPage,
  putEntity,
  registerDeleteRoute,
  registerGetRoute,
} from '../sync/entity-routes';
import { buildEntitySchemas } from '../sync/route-schemas';
import { completeMealEntry, getMealTotals, mealRequestSchema } from './service';

export const mealsModule: ServerModule = {
  registerRoutes(app, { database }) {
    const { entityResponse, versionResponse } = buildEntitySchemas('meal');

    app.put(
      '/meals/:id',
      {
        schema: {
          summary: 'Save a meal entry from `foodId`, a snapshot or both; an outdated write returns the stored version',
          params: idParamsSchema,
          body: mealRequestSchema.omit({ id: true }),
          response: { 200: versionResponse },
        },
      },
      async ({ user, params, body }) =>
        putEntity(database, user.id, 'meal', await completeMealEntry(database, user.id, { ...body, ...params })),
    );

    app.get(
      '/meals',
      {
        schema: {
          summary: 'List meal entries, latest first, with the totals of all pages',
          querystring: datedPageQuerySchema,
          response: { 200: createPageSchema(entityResponse).extend({ totals: macroTotalsSchema }) },
        },
      },
      async ({ user, query }) => ({
        ...(await listPresentedPage(database, user.id, 'meal', query)),
        totals: await getMealTotals(database, user.id, getQueryRange(query)),
      }),
    );

    registerGetRoute(app, 'meal');
    registerDeleteRoute(app, 'meal');
  },
};
