import { MAX_QUERY_LENGTH } from '@ironweek/catalog/exercises/exercise-search';
import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import { exerciseResponseSchema } from '@ironweek/core/exercises/exercise-response';
import { exerciseIdSchema } from '@ironweek/core/exercises/schemas';
import { z } from 'zod';
import type { ServerModule } from '../../server-module';
import { getExercise, listExercises, readAnimation } from './service';

const ANIMATION_MAX_AGE_SEC = 86_400;

const exerciseQuerySchema = pageQuerySchema.extend({ query: z.string().max(MAX_QUERY_LENGTH).default('') });
const exerciseParamsSchema = z.object({ exerciseId: exerciseIdSchema });

export const exercisesModule: ServerModule = {
  registerRoutes(app) {
    app.get(
      '/exercises',
      {
        schema: {
          summary: 'Search the exercise catalog, best match first',
          querystring: exerciseQuerySchema,
          response: { 200: createPageSchema(exerciseResponseSchema) },
        },
      },
      (request) => listExercises(request.query),
    );

    app.get(
      '/exercises/:exerciseId',
      {
        schema: {
          summary: 'Get a catalog exercise',
          params: exerciseParamsSchema,
          response: { 200: exerciseResponseSchema },
        },
      },
      (request) => getExercise(request.params.exerciseId),
    );

    app.get(
      '/exercises/:exerciseId/animation.json',
      { schema: { summary: 'Download the Lottie animation of a catalog exercise', params: exerciseParamsSchema } },
      async (request, reply) => {
        const animation = await readAnimation(request.params.exerciseId);
        return reply
          .type('application/json')
          .header('cache-control', `public, max-age=${ANIMATION_MAX_AGE_SEC}`)
          .send(animation);
      },
    );
  },
};
