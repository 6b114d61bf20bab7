import type { ServerModule } from '../../server-module';

export const communityModule: ServerModule = {};
