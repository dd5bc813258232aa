import type { ServerModule } from '../server-module';
import { registerCustomFieldRoutes } from './attributes/custom-field-routes';
import { registerTagRoutes } from './attributes/tag-routes';
import { registerCsvRoutes } from './csv/routes';
import { registerContactNoteRoutes } from './note-routes';
import { registerContactRoutes } from './routes';

export const contactsModule: ServerModule = {
  registerRoutes(app, context) {
    registerContactRoutes(app, context);
    registerContactNoteRoutes(app, context);
    registerTagRoutes(app, context);
    registerCustomFieldRoutes(app, context);
    registerCsvRoutes(app, context);
  },
};
