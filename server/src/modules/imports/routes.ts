import type { ServerModule } from '../../server-module';

export const importsModule: ServerModule = {};
