import type { ServerModule } from '../../server-module';

export const exportsModule: ServerModule = {};
