import {
  adminChannelSchema,
  channelSchema,
  connectionTestResultSchema,
  createChannelSchema,
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  updateChannelSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { createChannel } from './create-channel';
import { getAdminChannel, listAdminChannels, listChannels } from './list-channels';
import { testConnection } from './test-connection';
import { updateChannel } from './update-channel';

export function registerChannelRoutes(app: ApiServer, context: ServerContext): void {
  app.get('/channels', {
    schema: {
      summary: 'List channels, oldest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(channelSchema) },
    },
    handler: ({ member, query }) => listChannels(context.database, member.workspaceId, query),
  });

  app.get('/admin/channels', {
    schema: {
      summary: 'List channels with their settings and health',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(adminChannelSchema) },
    },
    handler: ({ member, query }) => listAdminChannels(context, member.workspaceId, query),
  });

  app.post('/admin/channels', {
    schema: { summary: 'Create a channel', body: createChannelSchema, response: { 201: adminChannelSchema } },
    handler: async ({ member, body }, reply) => {
      const channel = await createChannel(context, member.workspaceId, body);
      return reply.status(201).send(await getAdminChannel(context, channel.id));
    },
  });

  app.patch('/admin/channels/:id', {
    schema: {
      summary: 'Update a channel',
      params: idParamsSchema,
      body: updateChannelSchema,
      response: { 200: adminChannelSchema },
    },
    handler: ({ member, params, body }) => updateChannel(context, member.workspaceId, params.id, body),
  });

  app.post('/admin/channels/:id/test', {
    schema: {
      summary: 'Check a channel’s credentials and subscribe to its webhooks',
      params: idParamsSchema,
      response: { 200: connectionTestResultSchema },
    },
    handler: ({ member, params }) => testConnection(context, member.workspaceId, params.id),
  });
}
