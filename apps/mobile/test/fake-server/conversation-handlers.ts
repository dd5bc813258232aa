import { getPhoneSearchDigits, normalizeSearchText, type Conversation } from '@inbox/domain';
import { http, HttpResponse } from 'msw';
import { SERVER_URL } from '../factories';
import type { FakeServer } from './fake-server';
import { createEmptyResponse, createErrorResponse, createPageResponse, getQuery } from './responses';

function matchesSearch({ contact }: Conversation, search: string) {
  const digits = getPhoneSearchDigits(search);
  return digits
    ? contact.phone?.includes(digits)
    : normalizeSearchText(contact.name).includes(normalizeSearchText(search));
}

/** Written separately from the app's `matchesFilters`, so that tests can compare the two. */
function matchesQuery(conversation: Conversation, query: URLSearchParams, userId: string) {
  const isLookup = query.has('search') || query.has('contactId');
  const predicatesByParameter = {
    status: () => query.getAll('status').includes(conversation.status),
    channelId: () => query.getAll('channelId').includes(conversation.channelId),
    assignee: (value) => (conversation.assigneeId ?? 'unassigned') === (value === 'me' ? userId : value),
    unread: () => conversation.unreadCount > 0,
    tracked: () => conversation.tracked,
    needsReply: () => conversation.needsReplySince !== null,
    snoozed: () => conversation.snoozedUntil !== null,
    contactId: (value) => [conversation.contact, ...conversation.participants].some(({ id }) => id === value),
    search: (value) => matchesSearch(conversation, value),
  };
  return (
    (conversation.lastMessage !== null || query.has('contactId')) &&
    (conversation.status !== 'archived' || query.has('status') || isLookup) &&
    (conversation.snoozedUntil === null || query.has('snoozed') || isLookup) &&
    Object.entries(predicatesByParameter).every(([name, predicate]) => !query.has(name) || predicate(query.get(name)))
  );
}

function getCursor(conversation: Conversation, query: URLSearchParams) {
  return `${query.has('needsReply') ? conversation.needsReplySince : conversation.lastMessageAt}_${conversation.id}`;
}

export function listConversations(server: FakeServer, workspaceId: string, query: URLSearchParams) {
  const isAfter = (first: string, second: string) => (query.has('needsReply') ? first > second : first < second);
  return server.conversations
    .filter(
      (conversation) => conversation.workspaceId === workspaceId && matchesQuery(conversation, query, server.user.id),
    )
    .filter((conversation) => !query.has('cursor') || isAfter(getCursor(conversation, query), query.get('cursor')))
    .sort((first, second) => (isAfter(getCursor(first, query), getCursor(second, query)) ? 1 : -1));
}

export function createConversationHandlers(server: FakeServer) {
  function checkConversationExists({ params, request }) {
    const isFound = server.getConversation(params.id)?.workspaceId === request.headers.get('x-workspace-id');
    return isFound ? undefined : createErrorResponse(404, 'not_found');
  }

  return [
    http.get(`${SERVER_URL}/conversations`, ({ request }) => {
      const query = getQuery(request);
      const conversations = listConversations(server, request.headers.get('x-workspace-id'), query);
      return createPageResponse(request, conversations, (conversation) => getCursor(conversation, query));
    }),
    http.post(`${SERVER_URL}/conversations/mark-all-read`, () => {
      server.conversations.forEach(({ id, lastSequence }) =>
        server.updateReadState(id, { lastReadSequence: lastSequence }),
      );
      return createEmptyResponse();
    }),

    http.all(`${SERVER_URL}/conversations/:id`, checkConversationExists),
    http.all(`${SERVER_URL}/conversations/:id/*`, checkConversationExists),

    http.get(`${SERVER_URL}/conversations/:id`, ({ params }) => HttpResponse.json(server.getConversation(params.id))),
    http.patch(`${SERVER_URL}/conversations/:id`, async ({ params, request }) => {
      const { handoverNote, ...changes } = await request.json();
      if (handoverNote) {
        server.addMessage(params.id, { kind: 'note', direction: 'out', body: handoverNote });
      }
      return HttpResponse.json(server.updateConversation(params.id, changes));
    }),
    http.put(`${SERVER_URL}/conversations/:id/read-state`, async ({ params, request }) =>
      HttpResponse.json(server.updateReadState(params.id, await request.json())),
    ),
  ];
}
