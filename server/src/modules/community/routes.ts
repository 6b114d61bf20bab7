import type { ServerModule } from '../../server-module';
import { registerPeopleRoutes } from './people-routes';
import { registerPostRoutes } from './post-routes';

export const communityModule: ServerModule = {
  registerRoutes(app, context) {
    registerPostRoutes(app, context);
    registerPeopleRoutes(app, context);
  },
};
