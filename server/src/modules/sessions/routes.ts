import type { ServerModule } from '../../server-module';

export const sessionsModule: ServerModule = {};
