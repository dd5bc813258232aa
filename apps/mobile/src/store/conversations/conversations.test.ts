import { http, HttpResponse } from 'msw';
import { createDeferred } from '../../../test/deferred';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { startWithConversation } from '../../../test/test-store';
import { toRequestError } from '../../api/api-error';
import { selectIsConversationRemoved } from './conversation-selectors';
import { fetchConversation, updateConversation } from './conversation-thunks';

const fakeApi = setUpFakeApi();

describe('versions', () => {
  it('ignores an older version of a conversation', async () => {
    const { conversation, id, getCachedConversation } = await startWithConversation(fakeApi);
    fakeApi.updateConversation(id, { status: 'resolved' });

    fakeApi.publish({ type: 'conversation.updated', payload: conversation });

    expect(getCachedConversation().status).toBe('resolved');
  });

  it('counts unread messages from the newest read state when a newer conversation carries an older one', async () => {
    const { conversation, id, getCachedConversation } = await startWithConversation(fakeApi, { unreadCount: 2 });
    fakeApi.updateReadState(id, { lastReadSequence: 0 });

    fakeApi.publish({
      type: 'conversation.updated',
      payload: { ...conversation, version: 2, inboundCount: 3, unreadCount: 3 },
    });

    expect(getCachedConversation().unreadCount).toBe(1);
  });

  it('does not let a stale response restore a removed conversation', async () => {
    const { app, conversation, id } = await startWithConversation(fakeApi);
    fakeApi.use(http.get(`${SERVER_URL}/conversations/:id`, () => HttpResponse.json(conversation)));
    const request = app.dispatch(fetchConversation(id));

    fakeApi.removeConversation(id);
    await request;

    expect(app.select(selectIsConversationRemoved, id)).toBe(true);
  });
});

describe('optimistic changes', () => {
  it('apply before the server responds', async () => {
    const { app, id, getCachedConversation } = await startWithConversation(fakeApi);

    const request = app.dispatch(updateConversation(id, { tracked: true }));

    expect(getCachedConversation().tracked).toBe(true);
    await request;
  });

  it('roll back to the newest server state when refused', async () => {
    const { app, id, getCachedConversation } = await startWithConversation(fakeApi);
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => createErrorResponse(409, 'assignment_conflict')));
    const request = app.dispatch(updateConversation(id, { tracked: true })).catch(toRequestError);

    fakeApi.updateConversation(id, { status: 'pending' });
    await request;

    expect(getCachedConversation()).toMatchObject({ tracked: false, status: 'pending' });
  });

  it('reach the server in order when the first request is slow', async () => {
    const { app, id } = await startWithConversation(fakeApi);
    const firstRequest = createDeferred();
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => firstRequest.promise, { once: true }));

    const requests = ['archived', 'open'].map((status) => app.dispatch(updateConversation(id, { status })));
    await app.dispatch(fetchConversation(id));
    firstRequest.resolve();
    await Promise.all(requests);

    expect(fakeApi.getConversation(id).status).toBe('open');
  });
});
