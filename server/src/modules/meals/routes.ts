import type { ServerModule } from '../../server-module';
import { registerDeleteRoute, registerGetRoute, registerListRoute, registerPutRoute } from '../sync/entity-routes';

export const mealsModule: ServerModule = {
  registerRoutes(app) {
    registerPutRoute(app, 'meal');
    registerListRoute(app, 'meal');
    registerGetRoute(app, 'meal');
    registerDeleteRoute(app, 'meal');
  },
};
