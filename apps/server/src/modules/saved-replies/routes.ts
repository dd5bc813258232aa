import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  savedReplyInputSchema,
  savedReplySchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { createSavedReply, deleteSavedReply, listSavedReplies, updateSavedReply } from './saved-replies';

export function registerSavedReplyRoutes(app: ApiServer, { database }: ServerContext): void {
  app.get('/saved-replies', {
    schema: {
      summary: 'List saved replies by shortcut',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(savedReplySchema) },
    },
    handler: ({ member, query }) => listSavedReplies(database, member.workspaceId, query),
  });

  app.post('/admin/saved-replies', {
    schema: { summary: 'Create a saved reply', body: savedReplyInputSchema, response: { 201: savedReplySchema } },
    handler: async ({ member, body }, reply) => {
      const savedReply = await createSavedReply(database, member.workspaceId, body);
      return reply.status(201).send(savedReply);
    },
  });

  app.put('/admin/saved-replies/:id', {
    schema: {
      summary: 'Replace a saved reply',
      params: idParamsSchema,
      body: savedReplyInputSchema,
      response: { 200: savedReplySchema },
    },
    handler: ({ member, params, body }) => updateSavedReply(database, member.workspaceId, params.id, body),
  });

  app.delete('/admin/saved-replies/:id', {
    schema: { summary: 'Delete a saved reply', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await deleteSavedReply(database, member.workspaceId, params.id);
      return reply.status(204).send();
    },
  });
}
