import type { ServerModule } from '../../server-module';

export const foodsModule: ServerModule = {};
