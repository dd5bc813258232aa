import type { ServerModule } from '../server-module';

export const usersModule: ServerModule = {};
