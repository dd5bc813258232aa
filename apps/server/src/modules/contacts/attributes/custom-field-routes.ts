import {
  attributeUsageSchema,
  createCustomFieldSchema,
  createPageSchema,
  customFieldSchema,
  idParamsSchema,
  pageQuerySchema,
  updateCustomFieldSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../../context';
import type { ApiServer } from '../../../http/api-server';
import {
  createCustomField,
  deleteCustomField,
  getCustomFieldUsage,
  listCustomFields,
  updateCustomField,
} from './custom-fields';

export function registerCustomFieldRoutes(app: ApiServer, { database }: ServerContext): void {
  app.get('/custom-fields', {
    schema: {
      summary: 'List custom fields, oldest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(customFieldSchema) },
    },
    handler: ({ member, query }) => listCustomFields(database, member.workspaceId, query),
  });

  app.post('/admin/custom-fields', {
    schema: { summary: 'Create a custom field', body: createCustomFieldSchema, response: { 201: customFieldSchema } },
    handler: async ({ member, body }, reply) =>
      reply.status(201).send(await createCustomField(database, member.workspaceId, body)),
  });

  app.patch('/admin/custom-fields/:id', {
    schema: {
      summary: 'Change the label or options of a custom field',
      params: idParamsSchema,
      body: updateCustomFieldSchema,
      response: { 200: customFieldSchema },
    },
    handler: ({ member, params, body }) => updateCustomField(database, member.workspaceId, params.id, body),
  });

  app.get('/admin/custom-fields/:id/usage', {
    schema: {
      summary: 'Get what uses a custom field',
      params: idParamsSchema,
      response: { 200: attributeUsageSchema },
    },
    handler: ({ member, params }) => getCustomFieldUsage(database, member.workspaceId, params.id),
  });

  app.delete('/admin/custom-fields/:id', {
    schema: { summary: 'Delete a custom field with its values', params: idParamsSchema },
    handler: async ({ member, params }, reply) => {
      await deleteCustomField(database, member.workspaceId, params.id);
      return reply.status(204).send();
    },
  });
}
