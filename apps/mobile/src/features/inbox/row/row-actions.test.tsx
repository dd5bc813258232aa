import { act, fireEvent, screen } from '@testing-library/react-native';
import { http } from 'msw';
import { waitForStoredConversation } from '../../../../test/conversation-screen';
import { COLLEAGUE_ID } from '../../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../../test/fake-api';
import { renderOneRow, SWIPE_DISTANCE, swipeRow, waitForRows } from '../../../../test/inbox-screen';
import { pressButton, pressControl } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('swipes', () => {
  it.each([
    ['en', SWIPE_DISTANCE, {}, { unreadCount: 1 }],
    ['en', SWIPE_DISTANCE, { unreadCount: 2, lastSequence: 2 }, { unreadCount: 0 }],
    ['en', -SWIPE_DISTANCE, {}, { status: 'archived' }],
    ['ar', -SWIPE_DISTANCE, {}, { unreadCount: 1 }],
    ['ar', SWIPE_DISTANCE, {}, { status: 'archived' }],
  ])('in %s by %i points changes %j to %j', async (language, distance, overrides, expectedFields) => {
    const { id } = await renderOneRow(fakeApi, overrides, language);

    await swipeRow(id, distance);

    await waitForStoredConversation(fakeApi, id, expectedFields);
  });

  it('does nothing below the threshold', async () => {
    const { id } = await renderOneRow(fakeApi);

    await swipeRow(id, -40);

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('restores the previous status with Undo', async () => {
    const { id } = await renderOneRow(fakeApi, { status: 'pending' });
    await swipeRow(id, -SWIPE_DISTANCE);

    await pressButton('Undo');

    await waitForStoredConversation(fakeApi, id, { status: 'pending', version: 3 });
  });

  it('returns the row when the server refuses', async () => {
    const { id } = await renderOneRow(fakeApi);
    fakeApi.use(http.patch(`${SERVER_URL}/conversations/:id`, () => createErrorResponse(429, 'rate_limited')));

    await swipeRow(id, -SWIPE_DISTANCE);

    await screen.findByText(/Too many/);
    await waitForRows('Layla Haddad');
  });

  it('explains that it needs a connection', async () => {
    const { id, device } = await renderOneRow(fakeApi);
    await act(async () => device.network.setOnline(false));

    await swipeRow(id, -SWIPE_DISTANCE);

    expect(await screen.findByText(/Connect to the internet to do this/)).toBeOnTheScreen();
  });

  it('has a screen reader action', async () => {
    const { id, row } = await renderOneRow(fakeApi);

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'toggleArchived' } });

    await waitForStoredConversation(fakeApi, id, { status: 'archived' });
  });
});

describe('the long-press menu', () => {
  it.each([
    ['Track', { tracked: true }],
    ['Resolve', { status: 'resolved' }],
    ['Mark as unread', { unreadCount: 1 }],
  ])('applies %s', async (label, expectedFields) => {
    const { id, row } = await renderOneRow(fakeApi);
    fireEvent(row, 'longPress');

    await pressButton(label);

    await waitForStoredConversation(fakeApi, id, expectedFields);
  });

  it('assigns a colleague', async () => {
    const { id, row } = await renderOneRow(fakeApi);
    fireEvent(row, 'longPress');

    await pressButton('Assign');
    await pressControl('radio', /Omar Khalid/);

    await waitForStoredConversation(fakeApi, id, { assigneeId: COLLEAGUE_ID });
  });
});
