import type { ServerModule } from '../../server-module';

export const mealsModule: ServerModule = {};
