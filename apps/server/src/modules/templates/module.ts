import type { ServerModule } from '../server-module';

export const templatesModule: ServerModule = {};
