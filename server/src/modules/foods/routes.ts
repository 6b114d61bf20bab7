import { createTextSchema } from '@ironweek/core/common/field-schemas';
import { createPageSchema, pageQuerySchema } from '@ironweek/core/common/pagination';
import { foodSchema, MAX_FOOD_QUERY_LENGTH } from '@ironweek/core/nutrition/schemas';
import type { ServerModule } from '../../server-module';
import { compilePlainSerializer } from '../sync/route-schemas';
import { loadFoodCatalog } from './load-catalog';
import { getFood, searchFoods } from './service';

export const foodsModule: ServerModule = {
  prepareData: loadFoodCatalog,

  registerRoutes(app, { database }) {
    app.get(
      '/foods',
      {
        schema: {
          summary: "Search foods, best match first, starting with the caller's custom and recent foods",
          querystring: pageQuerySchema.extend({ query: createTextSchema(0, MAX_FOOD_QUERY_LENGTH).default('') }),
          response: { 200: createPageSchema(foodSchema) },
        },
        serializerCompiler: compilePlainSerializer,
      },
      ({ user, query }) => searchFoods(database, user.id, query),
    );

    app.get(
      '/foods/:id',
      {
        schema: {
          summary: "Get a catalog food or one of the caller's custom foods",
          params: foodSchema.pick({ id: true }),
          response: { 200: foodSchema },
        },
      },
      ({ user, params }) => getFood(database, user.id, params.id),
    );
  },
};
