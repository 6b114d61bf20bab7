import type { ServerModule } from '../../server-module';

export const coachModule: ServerModule = {};
