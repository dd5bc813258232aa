import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import {
  createNumberedMessages,
  CUSTOMER_TEXT,
  IGNORE_BIDI_MARKS,
  renderConversation,
  selectMessageAction,
} from '../../../test/conversation-screen';
import { COLLEAGUE_ID, createChannel, createMessage } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

/** Without a layout pass the list mounts only its first rows, so this checks its data. */
async function waitForListedMessage(body) {
  await waitFor(() =>
    expect(screen.getByTestId('message-list').props.data.map((row) => row.message.body)).toContain(body),
  );
}

function scrollList(offset) {
  const size = { width: 400, height: 900 };
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize: size, layoutMeasurement: size },
  });
}

describe('thread', () => {
  it('groups messages by day', async () => {
    await renderConversation(fakeApi, {
      messages: [{ createdAt: '2025-03-12T12:00:00.000Z' }, { createdAt: '2025-03-14T12:00:00.000Z' }],
    });

    expect(screen.getAllByRole('heading', { name: /March 2025/ })).toHaveLength(2);
  });

  it('shows a customer message that arrives live', async () => {
    const { conversation } = await renderConversation(fakeApi);

    act(() => fakeApi.addMessage(conversation.id, { body: 'Are you there?' }));

    expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
  });

  it.each([
    ['sent', 'Sent'],
    ['delivered', 'Delivered'],
    ['read', 'Read'],
    ['failed', 'Failed'],
  ])('shows a change to the %s status', async (status, expectedLabel) => {
    const { messages } = await renderConversation(fakeApi, { messages: [{ direction: 'out', status: 'pending' }] });

    act(() => fakeApi.updateMessage(messages[0].id, { status }));

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('loads the previous page at the end of the list', async () => {
    await renderConversation(fakeApi, { messages: createNumberedMessages(60) });

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    await waitForListedMessage('Message 10');
  });

  it('loads the thread after Retry', async () => {
    const conversation = fakeApi.addConversation();
    fakeApi.addMessage(conversation.id, { body: CUSTOMER_TEXT });
    let response = () => createErrorResponse(400, 'invalid_cursor');
    fakeApi.use(http.get(`${SERVER_URL}/conversations/:id/messages`, () => response()));
    await renderApp(fakeApi, { path: `/conversations/${conversation.id}` });
    await screen.findByText('Couldn’t load this');
    response = () => undefined;

    await pressButton('Retry');

    expect(await screen.findByText(CUSTOMER_TEXT)).toBeOnTheScreen();
  });

  it('marks read only the messages that the app has received', async () => {
    const conversation = fakeApi.addConversation();
    fakeApi.addMessage(conversation.id);
    fakeApi.updateConversation(conversation.id, { lastSequence: 2, inboundCount: 2 });

    await renderApp(fakeApi, { path: `/conversations/${conversation.id}` });

    await waitFor(() => expect(fakeApi.getConversation(conversation.id).readState.lastReadSequence).toBe(1));
  });

  it('keeps the unread divider after marking the messages read', async () => {
    const { conversation } = await renderConversation(fakeApi);

    await waitFor(() => expect(fakeApi.getConversation(conversation.id).unreadCount).toBe(0));

    expect(screen.getByText('Unread messages')).toBeOnTheScreen();
  });

  it('counts the messages that arrive while the list is scrolled away', async () => {
    const { conversation } = await renderConversation(fakeApi, { messages: createNumberedMessages(30) });
    scrollList(1000);

    act(() => fakeApi.addMessage(conversation.id));

    expect(await screen.findByLabelText('1 unread')).toBeOnTheScreen();
  });

  it('loads the original of a quote that is outside the loaded pages', async () => {
    const replyTo = createMessage({ sequence: 3, body: 'Quoted text' });
    await renderConversation(fakeApi, { messages: [...createNumberedMessages(200), { replyTo }] });

    fireEvent.press(screen.getByText('Quoted text'));

    await waitForListedMessage('Message 3');
  });

  it('opens at the message in the sequence parameter', async () => {
    await renderConversation(fakeApi, { messages: createNumberedMessages(200), query: '?sequence=40' });

    await waitForListedMessage('Message 40');
  });

  it('copies the text of a message', async () => {
    const { device } = await renderConversation(fakeApi);

    await selectMessageAction(CUSTOMER_TEXT, 'Copy');

    await screen.findByText('Copied');
    expect(device.clipboard.copyText).toHaveBeenCalledWith(CUSTOMER_TEXT);
  });

  it('removes the messages when access is lost', async () => {
    const { conversation } = await renderConversation(fakeApi);

    act(() => fakeApi.removeConversation(conversation.id));

    await screen.findByText('This conversation isn’t available');
    expect(screen.queryByText(CUSTOMER_TEXT)).not.toBeOnTheScreen();
  });

  it('reports a channel that cannot send', async () => {
    fakeApi.channels = [createChannel({ errorCode: 'channel_unauthorized' })];

    await renderConversation(fakeApi);

    expect(await screen.findByText(/This channel needs reconnecting/)).toBeOnTheScreen();
  });

  it.each([
    [COLLEAGUE_ID, 'viewing', 'Omar is viewing'],
    [COLLEAGUE_ID, 'typing', 'Omar is replying…'],
    [null, 'typing', 'Layla is typing…'],
  ])('shows the presence of user %s with activity %s', async (userId, activity, expectedText) => {
    const { conversation } = await renderConversation(fakeApi);

    act(() =>
      fakeApi.publish({ type: 'presence.updated', payload: { conversationId: conversation.id, userId, activity } }),
    );

    expect(await screen.findByText(expectedText, IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });
});
