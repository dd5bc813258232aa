import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { COLLEAGUE_ID, createChannel, WORKSPACE_ID } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { setAppState, startSignedInStore } from '../../../test/test-store';
import { refreshCurrentUser } from '../auth/auth-thunks';
import { selectClockOffsetMs, selectIsOffline } from '../connection/connection-slice';
import { selectConversation } from '../conversations/conversation-selectors';
import { serverApi } from '../server-api';
import { syncWithServer } from './sync-thunks';

const fakeApi = setUpFakeApi();
const HOUR_MS = 3_600_000;

describe.each([
  [
    'the app returns to the foreground',
    () => {
      setAppState('background');
      setAppState('active');
    },
  ],
  ['the socket reconnects', () => fakeApi.getSocket().closeFromServer()],
])('when %s after a stall', (_description, recover) => {
  async function missEvents() {
    const { id } = fakeApi.addConversation();
    const deletedConversation = fakeApi.addConversation();
    fakeApi.addMessage(id);
    const app = await startSignedInStore(fakeApi);
    await app.openThread(id);

    fakeApi.getSocket().isStalled = true;
    Array.from({ length: 120 }, () => fakeApi.addMessage(id));
    fakeApi.updateConversation(id, { assigneeId: COLLEAGUE_ID });
    fakeApi.removeConversation(deletedConversation.id);
    return { app, id };
  }

  it('shows the current inbox', async () => {
    const { app } = await missEvents();

    recover();

    await waitFor(() => expect(app.getInboxRows()).toEqual(fakeApi.conversations));
  });

  it('shows the history without a gap', async () => {
    const { app, id } = await missEvents();

    recover();

    await waitFor(() => expect(app.getMessages(id).length).toBe(121));
  });
});

describe('polling', () => {
  it('refetches every 30 seconds while the socket cannot connect', async () => {
    const createStalledSocket = () => Object.assign(fakeApi.createSocket(), { isStalled: true });
    const app = await startSignedInStore({ ...fakeApi, createSocket: createStalledSocket });
    fakeApi.addConversation();

    await jest.advanceTimersByTimeAsync(30_000);

    await waitFor(() => expect(app.getInboxRows()).toHaveLength(1));
  });

  it('makes no request while the socket is connected', async () => {
    await startSignedInStore(fakeApi);
    const recordRequest = jest.fn();
    fakeApi.use(http.get(`${SERVER_URL}/conversations`, recordRequest));

    await jest.advanceTimersByTimeAsync(90_000);

    expect(recordRequest).not.toHaveBeenCalled();
  });

  it('repeats a refetch that failed while the socket is connected', async () => {
    fakeApi.addConversation();
    const respond = jest.fn(() => createErrorResponse(503, 'service_unavailable'));
    fakeApi.use(http.get(`${SERVER_URL}/conversations`, respond));
    const app = await startSignedInStore(fakeApi);
    respond.mockReturnValue(undefined);

    await jest.advanceTimersByTimeAsync(30_000);

    await waitFor(() => expect(app.getInboxRows()).toHaveLength(1));
  });
});

describe('connection state', () => {
  it('is offline while the server is unreachable over a working network', async () => {
    const app = await startSignedInStore(fakeApi);
    fakeApi.isReachable = false;

    await app.dispatch(syncWithServer());

    expect(app.select(selectIsOffline)).toBe(true);
  });

  it.each([-3, 3])('measures a server clock that differs from the phone by %i hours', async (hourCount) => {
    const app = await startSignedInStore(fakeApi);
    const headers = { Date: new Date(Date.now() + hourCount * HOUR_MS).toUTCString() };
    fakeApi.use(http.get(`${SERVER_URL}/me`, () => HttpResponse.json(fakeApi.user, { headers })));

    await app.dispatch(refreshCurrentUser());

    expect(app.select(selectClockOffsetMs) / HOUR_MS).toBeCloseTo(hourCount, 1);
  });

  it('resubscribes with a refreshed token after the access token expires', async () => {
    await startSignedInStore(fakeApi);
    fakeApi.expireAccessTokens();

    fakeApi.getSocket().closeFromServer();

    await waitFor(() => expect(fakeApi.getSocket()).toMatchObject({ isClosed: false, workspaceId: WORKSPACE_ID }));
  });
});

it.each([
  ['an event', () => fakeApi.publish({ type: 'membership.removed', payload: { workspaceId: WORKSPACE_ID } })],
  ['a refetch', (app) => app.dispatch(syncWithServer())],
])('drops the cached data of a workspace whose removal %s reports', async (_description, reportRemoval) => {
  const { id } = fakeApi.addConversation();
  fakeApi.addMessage(id);
  const app = await startSignedInStore(fakeApi);
  await app.openThread(id);
  fakeApi.workspaces = [];

  await reportRemoval(app);

  expect([app.select(selectConversation, id), app.getMessages(id)]).toEqual([undefined, []]);
});

it('clears cached media when a membership is removed', async () => {
  const app = await startSignedInStore(fakeApi);

  fakeApi.publish({ type: 'membership.removed', payload: { workspaceId: WORKSPACE_ID } });

  expect(app.device.media.files.clearCache).toHaveBeenCalled();
});

it('refetches a collection that an event reports as changed', async () => {
  const app = await startSignedInStore(fakeApi);
  fakeApi.channels = [createChannel({ name: 'Support' })];

  fakeApi.publish({ type: 'resource.changed', payload: { resource: 'channels' } });

  await waitFor(() => expect(app.select(serverApi.endpoints.getChannels.select()).data).toEqual(fakeApi.channels));
});
