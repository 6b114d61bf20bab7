import type { ServerModule } from '../../server-module';

export const progressModule: ServerModule = {};
