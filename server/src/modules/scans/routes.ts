import type { ServerModule } from '../../server-module';

export const scansModule: ServerModule = {};
