import { MAX_REPORTED_COUNT } from '@inbox/domain';
import { http, HttpResponse } from 'msw';
import { SERVER_URL } from '../factories';
import type { FakeServer } from './fake-server';
import { createEmptyResponse, createErrorResponse, createPageResponse } from './responses';

export const PASSWORD = 'correct-password';

/** A workspace's own `unreadCount` stands for conversations that the test has not added. */
function addUnreadCount(server: FakeServer, workspace) {
  const unreadConversations = server.conversations.filter(
    ({ workspaceId, unreadCount, status }) => workspaceId === workspace.id && unreadCount > 0 && status !== 'archived',
  );
  return {
    ...workspace,
    unreadCount: Math.min(workspace.unreadCount + unreadConversations.length, MAX_REPORTED_COUNT),
  };
}

function checkAccess(server: FakeServer, { headers }: Request) {
  const workspaceId = headers.get('x-workspace-id');
  if (!server.isValidAccessToken(headers.get('authorization')?.replace('Bearer ', ''))) {
    return createErrorResponse(401, 'invalid_access_token');
  }
  if (workspaceId && !server.workspaces.some(({ id }) => id === workspaceId)) {
    return createErrorResponse(404, 'workspace_not_found');
  }
}

export function createAccountHandlers(server: FakeServer) {
  async function deleteSession(request: Request) {
    const { refreshToken } = await request.json();
    const session = server.sessions.find((candidate) => candidate.refreshToken === refreshToken);
    server.sessions = server.sessions.filter((candidate) => candidate !== session);
    return session;
  }

  return [
    http.all(`${SERVER_URL}/*`, () => (server.isReachable ? undefined : HttpResponse.error())),

    http.post(`${SERVER_URL}/auth/sign-in`, async ({ request }) => {
      const { email, password } = await request.json();
      const isValid = email === server.user.email && password === PASSWORD;
      return isValid ? HttpResponse.json(server.createSession()) : createErrorResponse(401, 'invalid_credentials');
    }),
    http.post(`${SERVER_URL}/auth/refresh`, async ({ request }) => {
      const session = await deleteSession(request);
      return session ? HttpResponse.json(server.createSession()) : createErrorResponse(401, 'invalid_refresh_token');
    }),
    http.post(`${SERVER_URL}/auth/sign-out`, async ({ request }) => {
      await deleteSession(request);
      return createEmptyResponse();
    }),

    // Applies to every handler after this one.
    http.all(`${SERVER_URL}/*`, ({ request }) => checkAccess(server, request)),

    http.get(`${SERVER_URL}/me`, () => HttpResponse.json(server.user)),
    http.patch(`${SERVER_URL}/me`, async ({ request }) => {
      server.user = { ...server.user, ...(await request.json()) };
      return HttpResponse.json(server.user);
    }),
    http.get(`${SERVER_URL}/workspaces`, ({ request }) =>
      createPageResponse(
        request,
        server.workspaces.map((workspace) => addUnreadCount(server, workspace)),
      ),
    ),
    http.get(`${SERVER_URL}/members`, ({ request }) => createPageResponse(request, server.members)),
    http.get(`${SERVER_URL}/channels`, ({ request }) => createPageResponse(request, server.channels)),
    http.post(`${SERVER_URL}/devices`, createEmptyResponse),
    ...['templates', 'saved-replies', 'flows', 'tags', 'custom-fields', 'contacts'].map((resource) =>
      http.get(`${SERVER_URL}/${resource}`, ({ request }) => createPageResponse(request, [])),
    ),
  ];
}
