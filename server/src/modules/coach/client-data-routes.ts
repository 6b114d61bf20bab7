import { Readable } from 'node:stream';
import { clientNutritionSchema, clientTrainingSchema, sessionSummarySchema } from '@ironweek/core/coach/clients';
import { uuidSchema } from '@ironweek/core/common/field-schemas';
import { createPageSchema, type Page } from '@ironweek/core/common/pagination';
import { waterLogSchema } from '@ironweek/core/hydration/schemas';
import { injurySchema } from '@ironweek/core/injuries/schemas';
import { dailyMetricSchema } from '@ironweek/core/metrics/schemas';
import { sessionSchema } from '@ironweek/core/sessions/schemas';
import { z } from 'zod';
import { generateJsonArray } from '../../common/generate-json-array';
import { idParamsSchema } from '../../common/route-schemas';
import type { Executor } from '../../database/database';
import type { ServerContext } from '../../server-context';
import type { ApiServer } from '../../server-module';
import type { ScopedKind } from '../access/coach-rules';
import type { Viewer } from '../access/service';
import { datedPageQuerySchema, getQueryRange } from '../sync/entity-routes';
import { listEntityPage } from '../sync/queries';
import { authorizeView } from './client-access';
import {
  getClientNutrition,
  getClientTraining,
  getCompletedSession,
  listCompletedSessions,
  listSessionSummaries,
  readSummaryPages,
  type RangeQuery,
} from './client-data';

interface ClientList {
  kind: ScopedKind;
  response: ReturnType<typeof createPageSchema<z.ZodObject>>;
  readPage(executor: Executor, clientId: string, query: RangeQuery, coach: Viewer): Promise<Page<object>>;
}

const ownerFields = { userId: uuidSchema };

/** By the last segment of the path. */
const CLIENT_LISTS: Record<string, ClientList> = {
  sessions: { kind: 'workouts', response: createPageSchema(sessionSchema), readPage: listCompletedSessions },
  summaries: {
    kind: 'workouts',
    response: createPageSchema(sessionSummarySchema),
    readPage: listSessionSummaries,
  },
  metrics: {
    kind: 'metrics',
    response: createPageSchema(dailyMetricSchema),
    readPage: (executor, clientId, query) => listEntityPage(executor, clientId, 'metric', query),
  },
  injuries: {
    kind: 'injuries',
    response: createPageSchema(injurySchema),
    readPage: (executor, clientId, { cursor, limit }) =>
      listEntityPage(executor, clientId, 'injury', { cursor, limit }),
  },
  nutrition: { kind: 'nutrition', response: clientNutritionSchema, readPage: getClientNutrition },
  water: {
    kind: 'nutrition',
    response: createPageSchema(waterLogSchema),
    readPage: (executor, clientId, query) => listEntityPage(executor, clientId, 'water', query),
  },
};

export function registerClientDataRoutes(app: ApiServer, { database }: ServerContext): void {
  for (const [segment, list] of Object.entries(CLIENT_LISTS)) {
    const itemSchema = list.response.shape.items.element.extend(ownerFields);
    const schema = {
      summary: `List a client's ${segment}, latest first`,
      params: idParamsSchema,
      querystring: datedPageQuerySchema,
      response: { 200: list.response.extend({ items: z.array(itemSchema) }) },
    };
    app.get(`/coach/clients/:id/${segment}`, { schema }, async ({ user, params, query }) => {
      await authorizeView(database, user, params.id, list.kind);
      const page = await list.readPage(database, params.id, { ...query, ...getQueryRange(query) }, user);
      return { ...page, items: page.items.map((item) => ({ ...item, userId: params.id })) };
    });
  }

  app.get(
    '/coach/clients/:id/sessions/:sessionId',
    {
      schema: {
        summary: "Get a client's completed session",
        params: idParamsSchema.extend({ sessionId: uuidSchema }),
        response: { 200: sessionSchema.extend(ownerFields) },
      },
    },
    async ({ user, params }) => {
      await authorizeView(database, user, params.id, 'workouts');
      return { ...(await getCompletedSession(database, params.id, params.sessionId)), userId: params.id };
    },
  );

  app.get(
    '/coach/clients/:id/session-summaries',
    {
      schema: {
        summary: "Stream a client's latest summaries as one JSON array, for earlier releases of the app",
        deprecated: true,
        params: idParamsSchema,
      },
    },
    async ({ user, params }, reply) => {
      await authorizeView(database, user, params.id, 'workouts');
      const content = generateJsonArray(readSummaryPages(database, params.id));
      return reply.type('application/json; charset=utf-8').send(Readable.from(content, { objectMode: false }));
    },
  );

  app.get(
    '/coach/clients/:id/training',
    {
      schema: {
        summary: "Get a client's streak, plan adherence and logged custom exercises",
        params: idParamsSchema,
        response: { 200: clientTrainingSchema },
      },
    },
    async ({ user, params }) => {
      await authorizeView(database, user, params.id, 'workouts');
      return getClientTraining(database, params.id);
    },
  );
}
