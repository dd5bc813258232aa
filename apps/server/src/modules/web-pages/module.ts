import type { ServerModule } from '../server-module';

export const webPagesModule: ServerModule = {};
