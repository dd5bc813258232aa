import { createPageSchema, idParamsSchema, templateListQuerySchema, templateSchema } from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { getAuthorizedChannel } from '../channels/connected-channels';
import { syncTemplates } from './sync-templates';
import { listTemplates } from './templates';

export function registerTemplateRoutes(app: ApiServer, context: ServerContext): void {
  app.get('/templates', {
    schema: {
      summary: 'List WhatsApp templates by name',
      querystring: templateListQuerySchema,
      response: { 200: createPageSchema(templateSchema) },
    },
    handler: ({ member, query }) => listTemplates(context.database, member.workspaceId, query),
  });

  app.post('/admin/channels/:id/templates/sync', {
    schema: { summary: 'Synchronize a channel’s templates from Meta', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await syncTemplates(context, await getAuthorizedChannel(context, member.workspaceId, params.id));
      return reply.status(204).send();
    },
  });
}
