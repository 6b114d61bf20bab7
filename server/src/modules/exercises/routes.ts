import type { ServerModule } from '../../server-module';

export const exercisesModule: ServerModule = {};
