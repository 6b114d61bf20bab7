import type { ServerModule } from '../../server-module';

export const notificationsModule: ServerModule = {};
