import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import { createDeferred } from '../../../test/deferred';
import { getTimeInMinutes } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { pullToRefresh, renderOneRow, waitForRows } from '../../../test/inbox-screen';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { selectInboxConversationIds } from '../../store/conversations/conversation-selectors';
import { syncWithServer } from '../../store/sync/sync-thunks';
import { ConversationSummary } from './row/conversation-summary';

jest.mock('./row/conversation-summary', () => ({
  ConversationSummary: jest.fn(jest.requireActual('./row/conversation-summary').ConversationSummary),
}));

const fakeApi = setUpFakeApi();

function overrideList(respond) {
  const handler = jest.fn(respond);
  fakeApi.use(http.get(`${SERVER_URL}/conversations`, handler));
  return handler;
}

describe('the list', () => {
  it('shows a skeleton until the first response', async () => {
    overrideList(() => createDeferred().promise);

    await renderApp(fakeApi);

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  it('explains an empty workspace', async () => {
    await renderApp(fakeApi);

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('loads after Retry', async () => {
    fakeApi.addConversation();
    const handler = overrideList(() => createErrorResponse(503, 'service_unavailable'));
    await renderApp(fakeApi);
    await screen.findByText('Retry');
    handler.mockReturnValue(undefined);

    await pressButton('Retry');

    await waitForRows('Layla Haddad');
  });

  it('shows cached rows before any response after a restart', async () => {
    const { device } = await renderOneRow(fakeApi);
    overrideList(() => createDeferred().promise);

    await renderApp(fakeApi, { device });

    await waitForRows('Layla Haddad');
  });

  it('applies a missed change on pull to refresh', async () => {
    const { id } = await renderOneRow(fakeApi);
    fakeApi.getSocket().isStalled = true;
    fakeApi.addMessage(id, { body: 'Missed message' });

    await pullToRefresh();

    await waitForRows('Missed message');
  });

  it('keeps its rows under one banner after a pull to refresh while offline', async () => {
    await renderOneRow(fakeApi);
    fakeApi.isReachable = false;

    await pullToRefresh();

    await screen.findByText(/You’re offline/);
    expect(screen.queryByText('Retry')).toBeNull();
    await waitForRows('Layla Haddad');
  });

  it('shows the remaining row after it shrinks from 40 rows', async () => {
    const removedConversations = Array.from({ length: 39 }, () => fakeApi.addConversation());
    fakeApi.addConversation({ contact: { name: 'Daniel Okafor' }, lastMessageAt: getTimeInMinutes(-60) });
    await renderApp(fakeApi);
    await screen.findAllByTestId('conversation-row');

    await act(async () => removedConversations.forEach(({ id }) => fakeApi.removeConversation(id)));

    await waitForRows('Daniel Okafor');
  });

  it('mounts a bounded number of rows for 300 conversations', async () => {
    await renderOneRow(fakeApi);

    await act(async () => Array.from({ length: 299 }, () => fakeApi.addConversation()));

    expect(screen.getAllByTestId('conversation-row').length).toBeLessThan(40);
  });

  it('loads the next page at its end', async () => {
    Array.from({ length: 50 }, () => fakeApi.addConversation());
    const { store } = await renderApp(fakeApi);
    await screen.findAllByTestId('conversation-row');

    fireEvent(screen.getByTestId('conversation-list'), 'endReached');

    await waitFor(() => expect(selectInboxConversationIds(store.getState())).toHaveLength(50));
  });
});

describe('render counts', () => {
  async function renderSettledRows() {
    const conversations = Array.from({ length: 6 }, (_value, index) =>
      fakeApi.addConversation({ lastMessageAt: getTimeInMinutes(-index - 1) }),
    );
    const { store } = await renderApp(fakeApi);
    await act(() => store.dispatch(syncWithServer()));
    await waitForRows(...conversations.map(({ contact }) => contact.name));
    jest.mocked(ConversationSummary).mockClear();
    return { conversations, store };
  }

  function getRenderedIds() {
    return jest.mocked(ConversationSummary).mock.calls.map(([{ conversation }]) => conversation.id);
  }

  it('re-renders only the row of an inbound message', async () => {
    const { conversations } = await renderSettledRows();

    await act(async () => fakeApi.addMessage(conversations[4].id));

    expect(getRenderedIds()).toEqual([conversations[4].id]);
  });

  it('re-renders no row for a refetch without changes', async () => {
    const { store } = await renderSettledRows();

    await act(() => store.dispatch(syncWithServer()));

    expect(getRenderedIds()).toEqual([]);
  });
});
