import type { ServerModule } from '../server-module';

export const inboundModule: ServerModule = {};
