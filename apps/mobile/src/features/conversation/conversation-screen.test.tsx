import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import {
  CUSTOMER_TEXT,
  IGNORE_BIDI_MARKS,
  renderConversation,
  selectMessageAction,
} from '../../../test/conversation-screen';
import { COLLEAGUE_ID, createChannel, createMessage, getTimeInMinutes, USER_ID } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { messagesReceived } from '../../store/messages/messages-slice';
import * as messageBubbleModule from './bubble/message-bubble';

const fakeApi = setUpFakeApi();

function createNumberedMessages(messageCount) {
  return Array.from({ length: messageCount }, (_value, index) => ({ body: `Message ${index + 1}` }));
}

/** Without a layout pass the list mounts only its first rows, so this checks its data. */
async function expectListedMessage(body) {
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

    await expectListedMessage('Message 10');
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

    await expectListedMessage('Message 3');
  });

  it('opens at the message in the sequence parameter', async () => {
    await renderConversation(fakeApi, { messages: createNumberedMessages(200), query: '?sequence=40' });

    await expectListedMessage('Message 40');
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

describe('bubbles', () => {
  const location = { type: 'location', latitude: 24.7, longitude: 46.6, name: 'Kingdom Centre', address: null };
  const contactCard = { type: 'contact_card', cards: [{ name: 'Hana', phones: ['+966550100118'], emails: [] }] };
  const order = { type: 'order', items: [{ productId: 'OUD-50', quantity: 2, unitPrice: 320, currency: 'SAR' }] };
  const template = { type: 'template', header: null, footer: null, buttons: [{ text: 'Track order', url: null }] };

  it.each([
    ['Unsupported message', { kind: 'unsupported', body: null }],
    ['This message was unsent', { body: null, unsentAt: getTimeInMinutes(0) }],
    ['Edited', { editedAt: getTimeInMinutes(0) }],
    ['👍', { direction: 'out', reaction: '👍' }],
    ['Omar', { direction: 'out', senderUserId: COLLEAGUE_ID }],
    ['Bot', { direction: 'out', senderType: 'bot', senderUserId: null }],
    ['WhatsApp app', { direction: 'out', senderType: 'external_app', senderUserId: null }],
    ['Only your team sees this', { direction: 'out', kind: 'note', content: { type: 'note', mentionedUserIds: [] } }],
    ['Delivery', { direction: 'out', content: { type: 'choices', labels: ['Delivery', 'Returns'] } }],
    ['Track order', { direction: 'out', kind: 'template', content: template }],
    ['Tapped a button', { content: { type: 'button_reply', payload: null } }],
    ['Kingdom Centre', { kind: 'location', body: 'Kingdom Centre', content: location }],
    ['+966 55 010 0118', { kind: 'contact_card', body: 'Hana', content: contactCard }],
    ['2 × OUD-50', { kind: 'order', content: order }],
    ['Bottle size', { content: { type: 'form_reply', fields: [{ name: 'bottle_size', value: '50 ml' }] } }],
    ['Eid offers', { body: null, content: { type: 'link', title: 'Eid offers', url: null } }],
    ['Eid sale', { origin: { type: 'ad', headline: 'Eid sale', body: null, url: null } }],
    ['Replied to your story', { origin: { type: 'story_reply', url: null } }],
    ['Mentioned you in their story', { body: null, origin: { type: 'story_mention', url: null } }],
    ['OUD-50', { origin: { type: 'product', productId: 'OUD-50' } }],
    ['Forwarded', { origin: { type: 'forwarded' } }],
  ])('shows "%s"', async (expectedText, message) => {
    await renderConversation(fakeApi, { messages: [message] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['en', 'Assigned to Omar by Sara', { type: 'assignee_changed', assigneeId: COLLEAGUE_ID }],
    ['en', 'Sara took this conversation', { type: 'assignee_changed', assigneeId: USER_ID }],
    ['en', 'Sara took over from the bot', { type: 'bot_takeover' }],
    ['en', 'Flow “Welcome” started by Sara', { type: 'flow_started', flowName: 'Welcome' }],
    ['en', 'Resolved by Sara', { type: 'status_changed', status: 'resolved' }],
    ['ar', 'تم حلّ المحادثة بواسطة Sara', { type: 'status_changed', status: 'resolved' }],
  ])('renders a system message in %s as "%s"', async (language, expectedText, event) => {
    const message = { direction: 'out', kind: 'system', body: null, content: { type: 'system', event } };

    await renderConversation(fakeApi, { messages: [message], language });

    expect(await screen.findByText(expectedText, IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it.each([
    ['https://example.com/oud', { body: 'See example.com/oud' }],
    ['tel:+966501234567', { body: 'Call 050 123 4567' }],
    ['https://www.google.com/maps/search/?api=1&query=24.7,46.6', { kind: 'location', content: location }],
  ])('opens %s', async (expectedUrl, message) => {
    const { device } = await renderConversation(fakeApi, { messages: [message] });

    fireEvent.press(screen.getByRole('link'));

    expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it.each([
    ['text', {}],
    ['location', { kind: 'location', content: location }],
  ])('opens the menu of a %s message for a screen reader', async (_description, message) => {
    await renderConversation(fakeApi, {
      messages: [{ ...message, createdAt: new Date('2027-01-09T10:00').toISOString() }],
    });

    fireEvent(screen.getByText('10:00'), 'accessibilityAction');

    expect(await screen.findByRole('menuitem', { name: 'Reply' })).toBeOnTheScreen();
  });

  it('does not link a URL with an app scheme', async () => {
    await renderConversation(fakeApi, { messages: [{ content: { type: 'link', title: 'Gift', url: 'bank://pay' } }] });

    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  });

  describe.each(['en', 'ar'])('with the %s interface', (language) => {
    const orderText = 'طلبك SA-1042 مع Aramex، اتصل على +966 50 123 4567';

    it.each([orderText, 'iPhone 15 متوفر عندكم؟'])('lays out "%s" right to left', async (body) => {
      await renderConversation(fakeApi, { messages: [{ body }], language });

      expect(screen.getByText(body, IGNORE_BIDI_MARKS)).toHaveStyle({ writingDirection: 'rtl' });
    });

    it('isolates a phone number inside Arabic text', async () => {
      await renderConversation(fakeApi, { messages: [{ body: orderText }], language });

      expect(screen.getByRole('link')).toHaveTextContent('\u2066+966 50 123 4567\u2069');
    });
  });
});

describe('render counts', () => {
  const bubbleRenders = jest.spyOn(messageBubbleModule, 'MessageBubble');

  it('renders no bubble for a keystroke', async () => {
    await renderConversation(fakeApi);
    bubbleRenders.mockClear();

    fireEvent.changeText(screen.getByLabelText('Message'), 'Y');

    expect(bubbleRenders).not.toHaveBeenCalled();
  });

  it('renders only the new bubble for an inbound message', async () => {
    const { conversation } = await renderConversation(fakeApi, { messages: createNumberedMessages(5) });
    bubbleRenders.mockClear();

    act(() => fakeApi.addMessage(conversation.id, { body: 'Message 6' }));

    await screen.findByText('Message 6');
    expect(bubbleRenders.mock.calls.map(([props]) => props.message.body)).toEqual(['Message 6']);
  });

  it('mounts a bounded number of bubbles for 5,000 loaded messages', async () => {
    const { conversation, store } = await renderConversation(fakeApi);
    const messages = createNumberedMessages(5000).map((message, index) =>
      createMessage({ ...message, conversationId: conversation.id, sequence: index + 1 }),
    );

    act(() => store.dispatch(messagesReceived(messages)));

    await screen.findByText('Message 5000');
    expect(screen.getAllByTestId('message-bubble').length).toBeLessThan(40);
  });
});
