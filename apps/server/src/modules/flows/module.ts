import type { ServerModule } from '../server-module';

export const flowsModule: ServerModule = {};
