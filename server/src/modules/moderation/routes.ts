import type { ServerModule } from '../../server-module';

export const moderationModule: ServerModule = {};
