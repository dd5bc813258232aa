import type { ServerModule } from '../server-module';

export const deliveryModule: ServerModule = {};
