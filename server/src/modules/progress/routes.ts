import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import { exerciseIdSchema } from '@ironweek/core/exercises/schemas';
import { z } from 'zod';
import type { ServerModule } from '../../server-module';
import { compilePlainSerializer, dateRangeQuerySchema } from '../sync/route-schemas';
import { listProgressPoints, progressPointSchema } from './exercise-progress';
import { listRecordPage } from './records';
import { recordResponseSchema, streakResponseSchema } from './route-schemas';
import { getTrainingTotals } from './training-totals';

export const progressModule: ServerModule = {
  registerRoutes(app, { database }) {
    app.get(
      '/personal-records',
      {
        schema: {
          summary: 'List every record set, newest first',
          querystring: pageQuerySchema.extend({ exerciseId: exerciseIdSchema.optional() }),
          response: { 200: createPageSchema(recordResponseSchema) },
        },
        serializerCompiler: compilePlainSerializer,
      },
      ({ user, query }) => listRecordPage(database, user.id, query),
    );

    app.get(
      '/progress/exercises/:exerciseId',
      {
        schema: {
          summary: "Get an exercise's estimated one-rep max and volume per session",
          params: z.object({ exerciseId: exerciseIdSchema }),
          querystring: dateRangeQuerySchema,
          response: { 200: z.object({ points: z.array(progressPointSchema) }) },
        },
        serializerCompiler: compilePlainSerializer,
      },
      async ({ user, params, query }) => ({
        points: await listProgressPoints(database, user.id, params.exerciseId, query),
      }),
    );

    app.get(
      '/streak',
      { schema: { summary: 'Get the streak', response: { 200: streakResponseSchema } } },
      async ({ user }) => {
        const { streak } = await getTrainingTotals(database, user);
        return { ...streak, userId: user.id };
      },
    );
  },
};
