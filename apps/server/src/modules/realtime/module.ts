import type { ServerModule } from '../server-module';

export const realtimeModule: ServerModule = {};
