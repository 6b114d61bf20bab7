import type { ServerModule } from '../../server-module';
import { registerPeopleRoutes } from './people-routes';
import { registerPostRoutes } from './post-routes';
import { insertMissingWorkoutPreviews } from './workout-previews';

export const communityModule: ServerModule = {
  prepareData: insertMissingWorkoutPreviews,

  registerRoutes(app, context) {
    registerPostRoutes(app, context);
    registerPeopleRoutes(app, context);
  },
};
