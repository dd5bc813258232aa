import type { ServerModule } from '../server-module';
import { registerCustomFieldRoutes, registerTagRoutes } from './attributes/routes';
import { registerCsvRoutes } from './csv/routes';
import { registerContactNoteRoutes, registerContactRoutes } from './routes';

export const contactsModule: ServerModule = {
  registerRoutes(app, context) {
    registerContactRoutes(app, context);
    registerContactNoteRoutes(app, context);
    registerTagRoutes(app, context);
    registerCustomFieldRoutes(app, context);
    registerCsvRoutes(app, context);
  },
};
