import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { http } from 'msw';
import { COLLEAGUE_ID, createChannel, getTimeInMinutes, USER_ID } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { enterSearch, findRow, swipeRow, waitForRows } from '../../../test/inbox-screen';
import { renderApp } from '../../../test/render-app';
import { pressButton, pressControl, waitForPathname } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();
const WEBCHAT_CHANNEL_ID = '00000000-0000-4000-8000-000000000021';
const SWIPE_DISTANCE = 120;

async function renderOneRow(overrides = {}, language = 'en') {
  const { id } = fakeApi.addConversation(overrides);
  const app = await renderApp(fakeApi, { language });
  return { ...app, id, row: await findRow() };
}

function waitUntilSaved(id, expectedFields) {
  return waitFor(() => expect(fakeApi.getConversation(id)).toMatchObject(expectedFields));
}

function pressFilter(label) {
  fireEvent.press(within(screen.getByTestId('filter-bar')).getByLabelText(label));
}

describe('filters', () => {
  async function renderTwoConversations(danielOverrides) {
    fakeApi.channels.push(createChannel({ id: WEBCHAT_CHANNEL_ID, type: 'webchat' }));
    fakeApi.addConversation({ assigneeId: danielOverrides.assigneeId === null ? USER_ID : null });
    fakeApi.addConversation({ contact: { name: 'Daniel Okafor' }, ...danielOverrides });
    await renderApp(fakeApi);
    await screen.findByText('Layla Haddad');
  }

  it.each([
    ['Unread', { unreadCount: 1 }],
    ['Tracked', { tracked: true }],
    ['Needs reply', { needsReplySince: getTimeInMinutes(-5) }],
    ['Snoozed', { snoozedUntil: getTimeInMinutes(60) }],
  ])('shows only matching rows for %s', async (label, overrides) => {
    await renderTwoConversations(overrides);

    pressFilter(label);

    await waitForRows('Daniel Okafor');
  });

  it.each([
    ['Assignee', 'Me', 'radio', { assigneeId: USER_ID }],
    ['Assignee', 'Unassigned', 'radio', { assigneeId: null }],
    ['Assignee', 'Omar Khalid', 'radio', { assigneeId: COLLEAGUE_ID }],
    ['Status', 'Archived', 'checkbox', { status: 'archived' }],
    ['Channel', 'Website chat', 'checkbox', { channelId: WEBCHAT_CHANNEL_ID, channelType: 'webchat' }],
  ])('shows only matching rows for %s: %s', async (label, option, role, overrides) => {
    await renderTwoConversations(overrides);
    pressFilter(label);

    await pressControl(role, option);
    screen.queryAllByText('Show conversations').forEach((button) => fireEvent.press(button));

    await waitForRows('Daniel Okafor');
  });

  it('combines filters', async () => {
    fakeApi.addConversation({ contact: { name: 'Emma Rossi' }, tracked: true });
    await renderTwoConversations({ tracked: true, unreadCount: 1 });

    pressFilter('Unread');
    pressFilter('Tracked');

    await waitForRows('Daniel Okafor');
  });

  it('lists the longest wait first for Needs reply', async () => {
    fakeApi.addConversation({
      contact: { name: 'Emma Rossi' },
      needsReplySince: getTimeInMinutes(-70),
      lastMessageAt: getTimeInMinutes(-1),
    });
    await renderTwoConversations({ needsReplySince: getTimeInMinutes(-310) });

    pressFilter('Needs reply');

    await waitForRows('Waiting 5 h', 'Waiting 1 h');
  });

  it('restores the rows with Clear filters', async () => {
    await renderOneRow();
    pressFilter('Unread');
    await screen.findByText('No conversations match these filters');

    await pressButton('Clear filters');

    await waitForRows('Layla Haddad');
  });

  it('empties the Unread list with Mark all as read', async () => {
    await renderOneRow({ unreadCount: 3 });
    pressFilter('Unread');

    await pressButton('Mark all as read');
    await pressButton('Mark as read');

    expect(await screen.findByText('No conversations match these filters')).toBeOnTheScreen();
  });
});

describe('swipes', () => {
  it.each([
    ['en', SWIPE_DISTANCE, {}, { unreadCount: 1 }],
    ['en', SWIPE_DISTANCE, { unreadCount: 2, lastSequence: 2 }, { unreadCount: 0 }],
    ['en', -SWIPE_DISTANCE, {}, { status: 'archived' }],
    ['ar', -SWIPE_DISTANCE, {}, { unreadCount: 1 }],
    ['ar', SWIPE_DISTANCE, {}, { status: 'archived' }],
  ])('in %s by %i points changes %j to %j', async (language, distance, overrides, expectedFields) => {
    const { id } = await renderOneRow(overrides, language);

    await swipeRow(id, distance);

    await waitUntilSaved(id, expectedFields);
  });

  it('does nothing below the threshold', async () => {
    const { id } = await renderOneRow();

    await swipeRow(id, -40);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('restores the previous status with Undo', async () => {
    const { id } = await renderOneRow({ status: 'pending' });
    await swipeRow(id, -SWIPE_DISTANCE);

    await pressButton('Undo');

    await waitUntilSaved(id, { status: 'pending', version: 3 });
  });

  it('returns the row when the server refuses', async () => {
    const { id } = await renderOneRow();
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => createErrorResponse(429, 'rate_limited')));

    await swipeRow(id, -SWIPE_DISTANCE);

    await screen.findByText(/Too many/);
    await waitForRows('Layla Haddad');
  });

  it('explains that it needs a connection', async () => {
    const { id, device } = await renderOneRow();
    await act(async () => device.network.setOnline(false));

    await swipeRow(id, -SWIPE_DISTANCE);

    expect(await screen.findByText(/Connect to the internet to do this/)).toBeOnTheScreen();
  });

  it('has a screen reader action', async () => {
    const { id, row } = await renderOneRow();

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'toggleArchived' } });

    await waitUntilSaved(id, { status: 'archived' });
  });
});

describe('the long-press menu', () => {
  it.each([
    ['Track', { tracked: true }],
    ['Resolve', { status: 'resolved' }],
    ['Mark as unread', { unreadCount: 1 }],
  ])('applies %s', async (label, expectedFields) => {
    const { id, row } = await renderOneRow();
    fireEvent(row, 'longPress');

    await pressButton(label);

    await waitUntilSaved(id, expectedFields);
  });

  it('assigns a colleague', async () => {
    const { id, row } = await renderOneRow();
    fireEvent(row, 'longPress');

    await pressButton('Assign');
    await pressControl('radio', /Omar Khalid/);

    await waitUntilSaved(id, { assigneeId: COLLEAGUE_ID });
  });
});

describe('search', () => {
  it('retrieves an archived conversation from its results', async () => {
    const { id } = fakeApi.addConversation({ contact: { name: 'Daniel Okafor' }, status: 'archived' });
    await renderOneRow();
    enterSearch('daniel');
    await waitForRows('Daniel Okafor');

    await swipeRow(id, -SWIPE_DISTANCE);

    await waitUntilSaved(id, { status: 'open' });
  });

  it('finds cached conversations while offline', async () => {
    const { device } = await renderOneRow();
    await act(async () => {
      fakeApi.addConversation({ contact: { name: 'أحمد' } });
      fakeApi.isReachable = false;
      device.network.setOnline(false);
    });

    enterSearch('احمد');

    await waitForRows('أحمد');
  });

  it('says when nothing matches', async () => {
    await renderOneRow();

    enterSearch('Zanzibar');

    expect(await screen.findByText(/No results for .*Zanzibar/)).toBeOnTheScreen();
  });

  describe('for message text', () => {
    async function searchForMessage() {
      const { id } = await renderOneRow();
      await act(async () => fakeApi.addMessage(id, { body: 'أين الفاتورة؟' }));
      enterSearch('الفاتوره');
      return id;
    }

    it('highlights the match in its original spelling', async () => {
      await searchForMessage();

      expect(await screen.findByTestId('search-match')).toHaveTextContent('الفاتورة');
    });

    it('opens the conversation of a result', async () => {
      const id = await searchForMessage();

      fireEvent.press(await screen.findByTestId('message-result'));

      await waitForPathname(`/conversations/${id}`);
    });
  });
});
