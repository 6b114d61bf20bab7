import type { ServerModule } from '../../server-module';

export const routinesModule: ServerModule = {};
