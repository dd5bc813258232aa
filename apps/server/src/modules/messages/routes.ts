import {
  createPageSchema,
  editMessageSchema,
  idParamsSchema,
  messageHistoryQuerySchema,
  messageSchema,
  messageSearchQuerySchema,
  messageSearchResultSchema,
  sendMessageSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { sendJsonPage } from '../../http/json-page';
import { listMessages } from './message-history';
import { searchMessages } from './search-messages';
import { editMessage } from './sending/edit-message';
import { resendMessage } from './sending/resend-message';
import { sendMessage } from './sending/send-message';

export function registerMessageRoutes(app: ApiServer, context: ServerContext): void {
  app.get('/conversations/:id/messages', {
    schema: {
      summary: 'List the messages of a conversation, newest first',
      params: idParamsSchema,
      querystring: messageHistoryQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: async ({ member, params, query }, reply) =>
      sendJsonPage(reply, await listMessages(context, member, params.id, query)),
  });

  app.get('/messages', {
    schema: {
      summary: 'Search messages and private notes, newest first',
      querystring: messageSearchQuerySchema,
      response: { 200: createPageSchema(messageSearchResultSchema) },
    },
    handler: ({ member, query }) => searchMessages(context, member, query),
  });

  app.post('/messages', {
    schema: {
      summary: 'Send a message or add a private note',
      body: sendMessageSchema,
      response: { 200: messageSchema, 201: messageSchema },
    },
    handler: async ({ member, body }, reply) => {
      const { message, isCreated } = await sendMessage(context, member, body);
      return reply.status(isCreated ? 201 : 200).send(message);
    },
  });

  app.patch('/messages/:id', {
    schema: {
      summary: 'Edit a sent text message',
      params: idParamsSchema,
      body: editMessageSchema,
      response: { 200: messageSchema },
    },
    handler: ({ member, params, body }) => editMessage(context, member, params.id, body.body),
  });

  app.post('/messages/:id/resend', {
    schema: { summary: 'Resend a failed message', params: idParamsSchema, response: { 200: messageSchema } },
    handler: ({ member, params }) => resendMessage(context, member, params.id),
  });
}
