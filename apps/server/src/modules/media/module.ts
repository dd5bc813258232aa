import type { ServerModule } from '../server-module';

export const mediaModule: ServerModule = {};
