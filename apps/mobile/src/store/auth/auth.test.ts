import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createDeferred } from '../../../test/deferred';
import {
  COLLEAGUE_ID,
  createUser,
  createWorkspace,
  OTHER_WORKSPACE_ID,
  USER_ID,
  WORKSPACE_ID,
} from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore } from '../../../test/test-store';
import { toRequestError } from '../../api/api-error';
import { selectConversation } from '../conversations/conversation-selectors';
import { fetchConversation } from '../conversations/conversation-thunks';
import { inboxFiltersChanged, selectInboxFilters } from '../conversations/inbox-filters-slice';
import { draftChanged, selectDraft } from '../drafts/drafts-slice';
import { refreshWorkspaces } from '../workspaces/workspace-thunks';
import { selectCurrentWorkspaceId, workspaceSelected } from '../workspaces/workspaces-slice';
import { selectAuthStatus } from './auth-slice';
import { refreshAccessToken, signOut } from './auth-thunks';

const fakeApi = setUpFakeApi();

function getStoredText({ keyValueStorage }) {
  return [...keyValueStorage.values.values()].join();
}

describe('sign-in', () => {
  it('survives a restart without a network', async () => {
    const app = await startSignedInStore(fakeApi);
    app.setOnline(false);

    const restartedApp = await app.restart();

    expect(restartedApp.select(selectAuthStatus)).toBe('signed_in');
  });

  it('keeps tokens out of key-value storage', async () => {
    const app = await startSignedInStore(fakeApi);

    await app.restart();

    expect(getStoredText(app.device)).not.toMatch(/access-|refresh-/);
  });

  it('selects the only workspace', async () => {
    const app = await startSignedInStore(fakeApi);

    expect(app.select(selectCurrentWorkspaceId)).toBe(WORKSPACE_ID);
  });

  it('selects none of several workspaces', async () => {
    fakeApi.workspaces.push(createWorkspace({ id: OTHER_WORKSPACE_ID }));

    const app = await startSignedInStore(fakeApi);

    expect(app.select(selectCurrentWorkspaceId)).toBeUndefined();
  });

  it('selects the workspace that the user last used', async () => {
    fakeApi.workspaces.push(createWorkspace({ id: OTHER_WORKSPACE_ID }));
    const app = await startSignedInStore(fakeApi);
    app.dispatch(workspaceSelected(OTHER_WORKSPACE_ID));
    await app.dispatch(signOut());

    await app.signIn();

    expect(app.select(selectCurrentWorkspaceId)).toBe(OTHER_WORKSPACE_ID);
  });
});

describe('token refresh', () => {
  it('is shared by concurrent requests', async () => {
    const app = await startSignedInStore(fakeApi);
    const recordRefresh = jest.fn();
    fakeApi.use(http.post(`${SERVER_URL}/auth/refresh`, recordRefresh));
    fakeApi.expireAccessTokens();

    await Promise.all(Array.from({ length: 5 }, () => app.dispatch(refreshWorkspaces())));

    expect(recordRefresh).toHaveBeenCalledTimes(1);
  });

  it('saves the rotated tokens for the next start', async () => {
    const app = await startSignedInStore(fakeApi);
    await app.dispatch(refreshAccessToken());

    const restartedApp = await app.restart();

    await expect(restartedApp.dispatch(refreshAccessToken())).resolves.toBeUndefined();
  });

  it.each([
    ['a network error', () => HttpResponse.error()],
    ['a server error', () => createErrorResponse(503, 'service_unavailable')],
    ['a 401 page from a proxy', () => HttpResponse.html('<html></html>', { status: 401 })],
  ])('keeps the session after %s', async (_description, respond) => {
    const app = await startSignedInStore(fakeApi);
    fakeApi.use(http.post(`${SERVER_URL}/auth/refresh`, respond));

    await app.dispatch(refreshAccessToken()).catch(toRequestError);

    expect(app.select(selectAuthStatus)).toBe('signed_in');
  });
});

describe('session expiry', () => {
  async function expireSession(app) {
    fakeApi.revokeSessions();
    await waitFor(() => expect(app.select(selectAuthStatus)).toBe('expired'));
  }

  async function expireSessionWithDraft() {
    const { id } = fakeApi.addConversation();
    const app = await startSignedInStore(fakeApi);
    app.dispatch(draftChanged({ conversationId: id, mode: 'reply', text: 'On its way' }));
    await expireSession(app);
    return { app, id };
  }

  it('clears cached conversations', async () => {
    const { app, id } = await expireSessionWithDraft();

    expect(app.select(selectConversation, id)).toBeUndefined();
  });

  it('clears cached media', async () => {
    const { app } = await expireSessionWithDraft();

    expect(app.device.media.files.clearCache).toHaveBeenCalled();
  });

  it('returns a draft to the same user', async () => {
    const { app, id } = await expireSessionWithDraft();

    await app.signIn();

    expect(app.select(selectDraft, id, 'reply')).toBe('On its way');
  });

  it.each([
    ['keeps the inbox filters for the same user', USER_ID, { tracked: true }],
    ['resets the inbox filters for another user', COLLEAGUE_ID, {}],
  ])('%s', async (_description, userId, expectedFilters) => {
    const app = await startSignedInStore(fakeApi);
    app.dispatch(inboxFiltersChanged({ workspaceId: WORKSPACE_ID, filters: { tracked: true } }));
    await expireSession(app);
    fakeApi.user = createUser({ id: userId });

    await app.signIn();

    expect(app.select(selectInboxFilters)).toEqual(expectedFilters);
  });

  it('hides a draft from another user', async () => {
    const { app, id } = await expireSessionWithDraft();
    fakeApi.user = createUser({ id: COLLEAGUE_ID });

    await app.signIn();

    expect(app.select(selectDraft, id, 'reply')).toBe('');
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    const app = await startSignedInStore(fakeApi);

    await app.dispatch(signOut());

    await waitFor(() => expect(fakeApi.sessions).toEqual([]));
  });

  it('revokes a session that was ended offline once the network returns', async () => {
    const app = await startSignedInStore(fakeApi);
    app.setOnline(false);
    await app.dispatch(signOut());
    const restartedApp = await app.restart();

    restartedApp.setOnline(true);

    await waitFor(() => expect(fakeApi.sessions).toEqual([]));
  });

  it('leaves no personal data in storage', async () => {
    const { id } = fakeApi.addConversation();
    fakeApi.addMessage(id, { body: 'Private message' });
    const app = await startSignedInStore(fakeApi);
    await app.openThread(id);
    app.dispatch(draftChanged({ conversationId: id, mode: 'note', text: 'Private draft' }));
    const restartedApp = await app.restart();

    await restartedApp.dispatch(signOut());

    expect(getStoredText(app.device)).not.toMatch(/Private|Layla|Sara|Omar|Oud/);
  });

  it('clears cached media', async () => {
    const app = await startSignedInStore(fakeApi);

    await app.dispatch(signOut());

    expect(app.device.media.files.clearCache).toHaveBeenCalled();
  });

  it('completes when secure storage refuses the write', async () => {
    const app = await startSignedInStore(fakeApi);
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    jest.spyOn(app.device.secureStorage, 'setItem').mockRejectedValueOnce(new Error('Keychain write failed'));

    await app.dispatch(signOut());

    expect(app.select(selectAuthStatus)).toBe('signed_out');
  });

  it('discards a response that arrives afterwards', async () => {
    const conversation = fakeApi.addConversation();
    const app = await startSignedInStore(fakeApi);
    const response = createDeferred();
    fakeApi.use(http.get(`${SERVER_URL}/conversations/:id`, () => response.promise));
    const request = app.dispatch(fetchConversation(conversation.id)).catch(toRequestError);

    await app.dispatch(signOut());
    response.resolve(HttpResponse.json(conversation));
    await request;

    expect(app.select(selectConversation, conversation.id)).toBeUndefined();
  });
});
