import {
  attributeUsageSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  tagInputSchema,
  tagSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { ApiServer } from '../../../http/api-server';
import { createTag, deleteTag, getTagUsage, listTags, updateTag } from './tags';

export function registerTagRoutes(app: ApiServer, { database }: ServerContext): void {
  app.get('/tags', {
    schema: {
      summary: 'List tags by label',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(tagSchema) },
    },
    handler: ({ member, query }) => listTags(database, member.workspaceId, query),
  });

  app.post('/admin/tags', {
    schema: { summary: 'Create a tag', body: tagInputSchema, response: { 201: tagSchema } },
    handler: async ({ member, body }, reply) =>
      reply.status(201).send(await createTag(database, member.workspaceId, body)),
  });

  app.patch('/admin/tags/:id', {
    schema: {
      summary: 'Change a tag',
      params: idParamsSchema,
      body: tagInputSchema.partial(),
      response: { 200: tagSchema },
    },
    handler: ({ member, params, body }) => updateTag(database, member.workspaceId, params.id, body),
  });

  app.get('/admin/tags/:id/usage', {
    schema: { summary: 'Get what uses a tag', params: idParamsSchema, response: { 200: attributeUsageSchema } },
    handler: ({ member, params }) => getTagUsage(database, member.workspaceId, params.id),
  });

  app.delete('/admin/tags/:id', {
    schema: { summary: 'Delete a tag and remove it from contacts', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await deleteTag(database, member.workspaceId, params.id);
      return reply.status(204).send();
    },
  });
}
