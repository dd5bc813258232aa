import type { ServerModule } from '../server-module';

export const authModule: ServerModule = {};
