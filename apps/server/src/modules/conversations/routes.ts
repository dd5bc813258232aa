import {
  conversationListQuerySchema,
  conversationSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  readStateSchema,
  startConversationSchema,
  updateConversationSchema,
  updateReadStateSchema,
} from '@inbox/domain';
import type { ServerContext } from '../../context';
import type { ApiServer } from '../../http/api-server';
import { sendJsonPage } from '../../http/json-page';
import { changeParticipant } from './actions/participants';
import { patchConversation } from './actions/patch-conversation';
import { startConversation } from './actions/start-conversation';
import { getVisibleConversation } from './conversation-details';
import { listConversations } from './list-conversations';
import { markAllConversationsRead } from './read-states/bulk-read';
import { updateReadState } from './read-states/read-state';

const participantParamsSchema = idParamsSchema.extend({ contactId: idSchema });

export function registerConversationRoutes(app: ApiServer, context: ServerContext): void {
  const { database } = context;

  app.get('/conversations', {
    schema: {
      summary: 'List conversations, newest first',
      querystring: conversationListQuerySchema,
      response: { 200: createPageSchema(conversationSchema) },
    },
    handler: async ({ member, query }, reply) => sendJsonPage(reply, await listConversations(database, member, query)),
  });

  app.post('/conversations', {
    schema: {
      summary: 'Start a conversation with a contact, or return the existing one',
      body: startConversationSchema,
      response: { 201: conversationSchema },
    },
    handler: async ({ member, body }, reply) => reply.status(201).send(await startConversation(context, member, body)),
  });

  app.post('/conversations/mark-all-read', {
    schema: { summary: 'Mark every visible conversation as read' },
    handler: async ({ member }, reply) => {
      await markAllConversationsRead(database, member);
      return reply.status(204).send();
    },
  });

  app.get('/conversations/:id', {
    schema: { summary: 'Get a conversation', params: idParamsSchema, response: { 200: conversationSchema } },
    handler: ({ member, params }) => getVisibleConversation(database, member, params.id),
  });

  app.patch('/conversations/:id', {
    schema: {
      summary: 'Change the status, assignee, bot, tracking or snooze of a conversation',
      params: idParamsSchema,
      body: updateConversationSchema,
      response: { 200: conversationSchema },
    },
    handler: ({ member, params, body }) => patchConversation(context, member, params.id, body),
  });

  app.put('/conversations/:id/read-state', {
    schema: {
      summary: 'Mark a conversation as read up to a message, or as unread',
      params: idParamsSchema,
      body: updateReadStateSchema,
      response: { 200: readStateSchema },
    },
    handler: ({ member, params, body }) => updateReadState(database, member, params.id, body),
  });

  app.put('/conversations/:id/participants/:contactId', {
    schema: {
      summary: 'Link a related contact to a conversation',
      params: participantParamsSchema,
      response: { 200: conversationSchema },
    },
    handler: ({ member, params: { id: conversationId, contactId } }) =>
      changeParticipant(context, member, { conversationId, contactId }, 'participant_added'),
  });

  app.delete('/conversations/:id/participants/:contactId', {
    schema: {
      summary: 'Unlink a related contact from a conversation',
      params: participantParamsSchema,
      response: { 200: conversationSchema },
    },
    handler: ({ member, params: { id: conversationId, contactId } }) =>
      changeParticipant(context, member, { conversationId, contactId }, 'participant_removed'),
  });
}
