import type { ServerModule } from '../server-module';

export const channelsModule: ServerModule = {};
