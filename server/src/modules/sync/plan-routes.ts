import { localDateSchema } from '@ironweek/core/common/field-schemas';
import { getDateInTimeZone } from '@ironweek/core/dates/time-zone';
import { planVersionSchema } from '@ironweek/core/planner/schemas';
import { z } from 'zod';
import type { ApiServer } from '../../server-module';
import { putEntity } from './entity-routes';
import { listEntities } from './queries';
import { buildEntitySchemas, presentEntity } from './route-schemas';

export function registerPlanRoutes(app: ApiServer): void {
  const { database } = app.context;
  const { entityResponse, versionResponse } = buildEntitySchemas('planVersion');

  app.get(
    '/plan',
    {
      schema: {
        summary:
          'Get the weekly plan in force on `date` (by default, today), or else the first one, or else an empty one',
        querystring: z.object({ date: localDateSchema.optional() }),
        response: { 200: entityResponse },
      },
    },
    async ({ user, query }) => {
      const date = query.date ?? getDateInTimeZone(new Date(), user.timeZone);
      const versions = await listEntities(database, user.id, 'planVersion');
      const version = versions.find(({ effectiveDate }) => effectiveDate <= date) ?? versions.at(-1);
      return presentEntity(
        'planVersion',
        user.id,
        version ?? { effectiveDate: date, days: [], updatedAt: user.createdAt },
      );
    },
  );

  app.put(
    '/plan',
    {
      schema: {
        summary: 'Save the plan version of `effectiveDate`',
        body: planVersionSchema,
        response: { 200: versionResponse },
      },
    },
    ({ user, body }) => putEntity(database, user.id, 'planVersion', body),
  );
}
