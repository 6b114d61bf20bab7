import type { ServerModule } from '../../server-module';

export const syncModule: ServerModule = {};
