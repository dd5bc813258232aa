import type { ServerModule } from '../server-module';

export const workspacesModule: ServerModule = {};
