import type { ServerModule } from '../server-module';

export const conversationsModule: ServerModule = {};
