import type { ServerModule } from '../server-module';

export const contactsModule: ServerModule = {};
