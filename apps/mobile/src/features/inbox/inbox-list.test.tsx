import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { http } from 'msw';
import { IGNORE_BIDI_MARKS } from '../../../test/conversation-screen';
import { createDeferred } from '../../../test/deferred';
import { COLLEAGUE_ID, createMedia, getTimeInMinutes } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { findRow, pullToRefresh, waitForRows } from '../../../test/inbox-screen';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { selectInboxConversationIds } from '../../store/conversations/conversation-selectors';
import { draftChanged } from '../../store/drafts/drafts-slice';
import { enqueueMessage } from '../../store/outbox/outbox-thunks';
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

async function renderOneRow(overrides?) {
  const { id } = fakeApi.addConversation(overrides);
  const app = await renderApp(fakeApi);
  return { ...app, id, row: await findRow() };
}

describe('a row', () => {
  it.each([
    ['Pending', () => ({ status: 'pending' })],
    ['Bot', () => ({ botActive: true })],
    ['Blocked', () => ({ contact: { blocked: true } })],
    ['Not sent', () => ({ hasFailedMessage: true })],
    ['+966 50 123 4567', () => ({ contact: { name: '' } })],
    ['2 h to reply', () => ({ replyWindowExpiresAt: getTimeInMinutes(150) })],
    ['Waiting 3 days', () => ({ needsReplySince: getTimeInMinutes(-3 * 24 * 60 - 5) })],
  ])('shows "%s"', async (expectedText, createOverrides) => {
    const { row } = await renderOneRow(createOverrides());

    expect(row).toHaveTextContent(expectedText, { exact: false });
  });

  it.each([
    ['WhatsApp', {}],
    ['Unassigned', {}],
    ['Assigned to Omar', { assigneeId: COLLEAGUE_ID }],
    ['Tracked', { tracked: true }],
    ['99+ unread', { unreadCount: 140 }],
  ])('has an indicator labelled "%s"', async (label, overrides) => {
    const { row } = await renderOneRow(overrides);

    expect(await within(row).findByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['Voice message · 0:24', { kind: 'voice', attachments: [createMedia({ kind: 'voice', durationSec: 24 })] }],
    ['This message was unsent', { unsentAt: getTimeInMinutes(0) }],
    ['Shared content', {}],
  ])('previews a message without text as "%s"', async (expectedText, message) => {
    const { id } = await renderOneRow();

    await act(async () => fakeApi.addMessage(id, { ...message, body: null }));

    await waitForRows(expectedText);
  });

  describe.each(['en', 'ar'])('with the %s interface', (language) => {
    const orderText = 'طلبك SA-1042 مع Aramex، اتصل على +966 50 123 4567';

    async function renderPreview(body) {
      fakeApi.addMessage(fakeApi.addConversation().id, { body });
      await renderApp(fakeApi, { language });
      return screen.findByText(body, IGNORE_BIDI_MARKS);
    }

    it.each([orderText, 'iPhone 15 متوفر عندكم؟'])('previews "%s" right to left', async (body) => {
      expect(await renderPreview(body)).toHaveStyle({ writingDirection: 'rtl' });
    });

    it('isolates a phone number inside an Arabic preview', async () => {
      expect(await renderPreview(orderText)).toHaveTextContent('\u2066+966 50 123 4567\u2069', { exact: false });
    });
  });

  it('previews a draft', async () => {
    const { id, store } = await renderOneRow();

    await act(async () => store.dispatch(draftChanged({ conversationId: id, mode: 'reply', text: 'Let me check' })));

    await waitForRows('Draft:Let me check');
  });

  it('counts down by the server clock when the phone is 3 hours behind', async () => {
    const { fetch } = globalThis;
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (...parameters) => {
      const response = await fetch(...parameters);
      response.headers.set('Date', new Date(getTimeInMinutes(180)).toUTCString());
      return response;
    });

    const { row } = await renderOneRow({ replyWindowExpiresAt: getTimeInMinutes(180 + 90) });
    fetchSpy.mockRestore();

    expect(row).toHaveTextContent(/1 h to reply/);
  });
});

describe('a message that the server refused', () => {
  it('marks its row', async () => {
    const { id, store } = await renderOneRow({ replyWindowExpiresAt: getTimeInMinutes(-5) });

    await act(() => store.dispatch(enqueueMessage(id, { kind: 'text', body: 'On its way' })));

    await waitForRows('Not sent');
  });

  it('can be copied after its conversation is deleted', async () => {
    const { id, store, device } = await renderOneRow();
    await act(async () => {
      device.network.setOnline(false);
      await store.dispatch(enqueueMessage(id, { kind: 'text', body: 'On its way' }));
      fakeApi.removeConversation(id);
      device.network.setOnline(true);
    });

    await pressButton('Review');
    await pressButton(/On its way/);
    await pressButton('Copy');

    expect(device.clipboard.copyText).toHaveBeenCalledWith('On its way');
  });
});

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
    const { device } = await renderOneRow();
    overrideList(() => createDeferred().promise);

    await renderApp(fakeApi, { device });

    await waitForRows('Layla Haddad');
  });

  it('applies a missed change on pull to refresh', async () => {
    const { id } = await renderOneRow();
    fakeApi.getSocket().isStalled = true;
    fakeApi.addMessage(id, { body: 'Missed message' });

    await pullToRefresh();

    await waitForRows('Missed message');
  });

  it('keeps its rows under one banner after a pull to refresh while offline', async () => {
    await renderOneRow();
    fakeApi.isReachable = false;

    await pullToRefresh();

    await screen.findByText(/You’re offline/);
    expect(screen.queryByText('Retry')).toBeNull();
    await waitForRows('Layla Haddad');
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
