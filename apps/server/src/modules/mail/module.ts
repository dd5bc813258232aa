import type { ServerModule } from '../server-module';

export const mailModule: ServerModule = {};
