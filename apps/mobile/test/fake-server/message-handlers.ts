import { isReplyWindowOpen, normalizeSearchText, sendMessageSchema } from '@inbox/domain';
import { http, HttpResponse } from 'msw';
import { createMedia, SERVER_URL } from '../factories';
import type { FakeServer } from './fake-server';
import { createErrorResponse, createPageResponse, getQuery } from './responses';

/** Stores the message as `pending`. A test advances its status with `updateMessage`. */
export function storeSentMessage(server: FakeServer, requestBody) {
  const { conversationId, mentionedUserIds = [], ...fields } = sendMessageSchema.parse(requestBody);
  const storedMessage = server.messages.find(({ clientId }) => clientId === fields.clientId);
  if (storedMessage) {
    return HttpResponse.json(storedMessage);
  }
  const conversation = server.getConversation(conversationId);
  if (!conversation) {
    return createErrorResponse(404, 'not_found');
  }
  const isNote = fields.kind === 'note';
  if (!isNote && fields.kind !== 'template' && !isReplyWindowOpen(conversation, new Date())) {
    return createErrorResponse(409, 'window_closed');
  }

  const message = server.addMessage(conversationId, {
    body: null,
    ...fields,
    direction: 'out',
    senderUserId: server.user.id,
    status: isNote ? 'sent' : 'pending',
    content: isNote ? { type: 'note', mentionedUserIds } : null,
    attachments: server.uploads.filter(({ id }) => id === fields.mediaId),
    replyTo: server.messages.find(({ id }) => id === fields.replyToId) ?? null,
  });
  return HttpResponse.json(message, { status: 201 });
}

export function createMessageHandlers(server: FakeServer) {
  return [
    http.get(`${SERVER_URL}/conversations/:id/messages`, ({ params, request }) => {
      const before = Number(getQuery(request).get('before') ?? Infinity);
      const messages = server.getMessages(params.id).filter(({ sequence }) => sequence < before);
      return createPageResponse(request, messages.reverse(), ({ sequence }) => String(sequence));
    }),
    http.get(`${SERVER_URL}/messages`, ({ request }) => {
      const search = normalizeSearchText(getQuery(request).get('search'));
      const results = server.messages
        .filter(({ body }) => normalizeSearchText(body ?? '').includes(search))
        .map((message) => ({ message, conversation: server.getConversation(message.conversationId) }))
        .filter(({ conversation }) => conversation);
      return createPageResponse(request, results.reverse());
    }),
    http.post(`${SERVER_URL}/messages`, async ({ request }) => storeSentMessage(server, await request.json())),
    http.patch(`${SERVER_URL}/messages/:id`, async ({ params, request }) => {
      const { body } = await request.json();
      return HttpResponse.json(server.updateMessage(params.id, { body, editedAt: new Date().toISOString() }));
    }),
    http.post(`${SERVER_URL}/messages/:id/resend`, ({ params }) => {
      if (server.messages.find(({ id }) => id === params.id).status !== 'failed') {
        return createErrorResponse(409, 'message_not_failed');
      }
      return HttpResponse.json(server.updateMessage(params.id, { status: 'pending', errorCode: null }));
    }),
    http.post(`${SERVER_URL}/media`, ({ request }) => {
      const query = getQuery(request);
      const media = createMedia({ kind: query.get('kind'), fileName: query.get('fileName') });
      server.uploads.push(media);
      return HttpResponse.json(media, { status: 201 });
    }),
  ];
}
