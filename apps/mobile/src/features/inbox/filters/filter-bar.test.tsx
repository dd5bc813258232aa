import { fireEvent, screen, within } from '@testing-library/react-native';
import { COLLEAGUE_ID, createChannel, getTimeInMinutes, USER_ID } from '../../../../test/factories';
import { setUpFakeApi } from '../../../../test/fake-api';
import { renderOneRow, waitForRows } from '../../../../test/inbox-screen';
import { renderApp } from '../../../../test/render-app';
import { pressButton, pressControl } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();
const WEBCHAT_CHANNEL_ID = '00000000-0000-4000-8000-000000000021';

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
    await renderOneRow(fakeApi);
    pressFilter('Unread');
    await screen.findByText('No conversations match these filters');

    await pressButton('Clear filters');

    await waitForRows('Layla Haddad');
  });

  it('empties the Unread list with Mark all as read', async () => {
    await renderOneRow(fakeApi, { unreadCount: 3 });
    pressFilter('Unread');

    await pressButton('Mark all as read');
    await pressButton('Mark as read');

    expect(await screen.findByText('No conversations match these filters')).toBeOnTheScreen();
  });
});
