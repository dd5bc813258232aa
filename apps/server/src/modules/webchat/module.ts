import type { ServerModule } from '../server-module';

export const webchatModule: ServerModule = {};
