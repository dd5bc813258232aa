import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import {
  CUSTOMER_TEXT,
  IGNORE_BIDI_MARKS,
  renderConversation,
  selectMessageAction,
  serveList,
} from '../../../test/conversation-screen';
import { COLLEAGUE_ID, createChannel, getTimeInMinutes } from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { pressButton } from '../../../test/user-actions';
import { connectionChanged } from '../../store/connection/connection-slice';
import { preferencesChanged } from '../../store/preferences/preferences-slice';

const fakeApi = setUpFakeApi();
const CLOSED_WINDOW = { replyWindowExpiresAt: getTimeInMinutes(-60) };

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function sendMessage(text) {
  typeMessage(text);
  await pressButton('Send');
  await screen.findByText(text);
}

async function typeNote(text) {
  await pressButton('Private note');
  fireEvent.changeText(screen.getByLabelText('Note for your team'), text);
}

async function expectLastStoredMessage(expectedFields) {
  await waitFor(() => expect(fakeApi.messages.at(-1)).toMatchObject(expectedFields));
}

async function renderOfflineConversation() {
  const app = await renderConversation(fakeApi);
  act(() => app.device.network.setOnline(false));
  return app;
}

describe('sending', () => {
  it('sends the trimmed text', async () => {
    await renderConversation(fakeApi);
    typeMessage(' It ships today.\n');

    await pressButton('Send');

    await expectLastStoredMessage({ kind: 'text', body: 'It ships today.' });
  });

  it('queues one message for a double tap', async () => {
    await renderOfflineConversation();
    typeMessage('It ships today.');

    fireEvent.press(screen.getByLabelText('Send'));
    fireEvent.press(screen.getByLabelText('Send'));

    await waitFor(() => expect(screen.getByLabelText('Message')).toHaveDisplayValue(''));
    expect(screen.getAllByText('It ships today.')).toHaveLength(1);
  });

  it('keeps the text when the outbox cannot be written', async () => {
    const { device } = await renderConversation(fakeApi);
    typeMessage('It ships today.');
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(device.keyValueStorage, 'setItem').mockImplementation(() => {
      throw new Error('Disk is full');
    });

    await pressButton('Send');

    await screen.findByText(/Couldn’t save this message/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('It ships today.');
  });

  it('sends a quote with a reply', async () => {
    const { messages } = await renderConversation(fakeApi);
    await selectMessageAction(CUSTOMER_TEXT, 'Reply');

    await sendMessage('Yes.');

    await expectLastStoredMessage({ body: 'Yes.', replyToId: messages[0].id });
  });

  it('cancels a queued message', async () => {
    await renderOfflineConversation();
    await sendMessage('Wrong customer');

    await selectMessageAction('Wrong customer', 'Cancel sending');

    expect(screen.queryByText('Wrong customer')).not.toBeOnTheScreen();
  });

  it('resends a message that the server refused', async () => {
    await renderConversation(fakeApi);
    fakeApi.use(
      http.post(`${SERVER_URL}/messages`, () => createErrorResponse(409, 'channel_inactive'), { once: true }),
    );
    await sendMessage('It ships today.');

    await pressButton('Resend');

    await expectLastStoredMessage({ body: 'It ships today.', status: 'pending' });
  });

  it('resends a message that the provider refused', async () => {
    await renderConversation(fakeApi, {
      messages: [{ direction: 'out', status: 'failed', errorCode: 'provider_rejected' }],
    });

    await pressButton('Resend');

    await expectLastStoredMessage({ status: 'pending' });
  });

  it('keeps an unsent message copyable after access is lost', async () => {
    const { conversation, device } = await renderConversation(fakeApi);
    fakeApi.use(http.post(`${SERVER_URL}/messages`, () => createErrorResponse(404, 'not_found')));
    await sendMessage('It ships today.');
    act(() => fakeApi.removeConversation(conversation.id));

    await pressButton('Copy');

    await screen.findByText('Copied');
    expect(device.clipboard.copyText).toHaveBeenCalledWith('It ships today.');
  });

  it('measures Instagram text in bytes', async () => {
    await renderConversation(fakeApi, { conversation: { channelType: 'instagram' } });

    typeMessage('م'.repeat(501));

    expect(screen.getByText('1002/1000')).toBeOnTheScreen();
  });

  it('disables Send for text over the limit', async () => {
    await renderConversation(fakeApi);

    typeMessage('a'.repeat(4097));

    expect(screen.getByHintText(/^Too long to send/)).toHaveAccessibleName('Send');
  });

  it('names the colleague who handles the conversation', async () => {
    await renderConversation(fakeApi, { conversation: { assigneeId: COLLEAGUE_ID } });

    expect(await screen.findByText('Omar handles this conversation', IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it('keeps Send inside the keyboard-avoiding view after five lines', async () => {
    await renderConversation(fakeApi);

    typeMessage('1\n2\n3\n4\n5');

    const avoidingView = screen.getByTestId('conversation-view');
    expect(avoidingView).toHaveProp('behavior', 'padding');
    expect(within(avoidingView).getByLabelText('Send')).toBeOnTheScreen();
  });
});

describe('after a switch to Arabic', () => {
  it('keeps the draft', async () => {
    const { store } = await renderConversation(fakeApi);
    typeMessage('It ships');

    act(() => store.dispatch(preferencesChanged({ locale: 'ar' })));

    expect(await screen.findByLabelText('اكتب رسالة')).toHaveDisplayValue('It ships');
  });

  it('keeps a queued message', async () => {
    const { store } = await renderOfflineConversation();
    await sendMessage('It ships today.');

    act(() => store.dispatch(preferencesChanged({ locale: 'ar' })));

    await screen.findByLabelText('جارٍ الإرسال');
    expect(screen.getByText('It ships today.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  const ownMessage = { direction: 'out', body: 'It ships Mondy.' };
  const editableScene = { conversation: { channelType: 'webchat' }, messages: [ownMessage] };

  it('saves the edited text', async () => {
    await renderConversation(fakeApi, editableScene);
    await selectMessageAction(ownMessage.body, 'Edit');
    typeMessage('It ships Monday.');

    await pressButton('Save edit');

    await expectLastStoredMessage({ sequence: 1, body: 'It ships Monday.' });
  });

  it('restores the draft after an edit', async () => {
    await renderConversation(fakeApi, editableScene);
    typeMessage('One more thing');
    await selectMessageAction(ownMessage.body, 'Edit');
    typeMessage('It ships Monday.');

    await pressButton('Save edit');

    expect(await screen.findByDisplayValue('One more thing')).toBeOnTheScreen();
  });

  it.each([
    ['on WhatsApp', 'whatsapp', {}],
    ['after 15 minutes', 'webchat', { createdAt: getTimeInMinutes(-16) }],
    ['for a colleague’s message', 'webchat', { senderUserId: COLLEAGUE_ID }],
  ])('hides Edit %s', async (_description, channelType, overrides) => {
    await renderConversation(fakeApi, { conversation: { channelType }, messages: [{ ...ownMessage, ...overrides }] });

    fireEvent(screen.getByText(ownMessage.body), 'longPress');

    await screen.findByRole('menuitem', { name: 'Copy' });
    expect(screen.queryByRole('menuitem', { name: 'Edit' })).not.toBeOnTheScreen();
  });
});

describe('saved replies', () => {
  beforeEach(() => {
    serveList(fakeApi, '/saved-replies', [
      { id: '1', shortcut: 'hello', body: 'Hi {{contact.firstName}}, this is {{agent.firstName}}.' },
      { id: '2', shortcut: 'شحن', body: 'الشحن خلال يومين.' },
    ]);
  });

  it('puts the reply into the draft with the names filled in', async () => {
    await renderConversation(fakeApi);
    await pressButton('Saved replies');

    await pressButton(/hello/);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi Layla, this is Sara.');
  });

  it('filters by an Arabic shortcut', async () => {
    await renderConversation(fakeApi);

    typeMessage('/شح');

    await screen.findByText('الشحن خلال يومين.');
    expect(screen.queryByText(/hello/)).not.toBeOnTheScreen();
  });
});

describe('private notes', () => {
  it('sends a note with the selected mention', async () => {
    await renderConversation(fakeApi);
    await typeNote('Ask @om');
    await pressButton(/Omar Khalid/);

    await pressButton('Add note');

    await expectLastStoredMessage({
      kind: 'note',
      body: 'Ask @Omar Khalid',
      content: { mentionedUserIds: [COLLEAGUE_ID] },
    });
  });

  it('keeps the note draft out of the reply', async () => {
    await renderConversation(fakeApi);
    await typeNote('Difficult customer');

    await pressButton('Close private note');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('reports typing a note as a separate activity', async () => {
    await renderConversation(fakeApi);

    await typeNote('Difficult customer');

    expect(fakeApi.getSocket().sentFrames.at(-1)).toMatchObject({ type: 'presence', activity: 'typing_note' });
  });

  it.each([
    ['the reply window is closed', CLOSED_WINDOW],
    ['the contact is blocked', { contact: { blocked: true } }],
  ])('sends a note while %s', async (_description, conversation) => {
    await renderConversation(fakeApi, { conversation });
    await typeNote('Call back tomorrow');

    await pressButton('Add note');

    await expectLastStoredMessage({ kind: 'note', body: 'Call back tomorrow' });
  });
});

describe('restrictions', () => {
  it.each([
    ['The 24-hour reply window has closed', CLOSED_WINDOW, {}],
    ['The reply window has closed', { ...CLOSED_WINDOW, channelType: 'instagram' }, {}],
    ['This contact is blocked', { contact: { blocked: true } }, {}],
    ['This channel is turned off', {}, { active: false }],
  ])('replaces the input with "%s"', async (expectedTitle, conversation, channel) => {
    fakeApi.channels = [createChannel(channel)];

    await renderConversation(fakeApi, { conversation });

    await screen.findByText(expectedTitle);
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('keeps the draft when the window closes', async () => {
    const { conversation } = await renderConversation(fakeApi);
    typeMessage('It ships');

    act(() => fakeApi.updateConversation(conversation.id, { replyWindowExpiresAt: getTimeInMinutes(0.01) }));

    expect(await screen.findByText('Draft saved: It ships', IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it('closes the window by the server’s clock when the phone is three hours slow', async () => {
    const { store, device } = await renderConversation(fakeApi, {
      conversation: { replyWindowExpiresAt: getTimeInMinutes(175) },
    });
    act(() => device.network.setOnline(false));

    act(() => store.dispatch(connectionChanged({ clockOffsetMs: 3 * 60 * 60_000 })));

    expect(screen.getByText('The 24-hour reply window has closed')).toBeOnTheScreen();
  });

  it('offers a template for a queued text whose window closed', async () => {
    const { conversation, device } = await renderOfflineConversation();
    await sendMessage('It ships today.');
    act(() => fakeApi.updateConversation(conversation.id, CLOSED_WINDOW));

    act(() => device.network.setOnline(true));

    const messageList = within(screen.getByTestId('message-list'));
    expect(await messageList.findByRole('button', { name: 'Send template' })).toBeOnTheScreen();
    expect(messageList.getByText('It ships today.')).toBeOnTheScreen();
  });

  it('restores the input after Unblock', async () => {
    const { conversation } = await renderConversation(fakeApi, { conversation: { contact: { blocked: true } } });
    fakeApi.use(
      http.patch(`${SERVER_URL}/contacts/${conversation.contactId}`, async ({ request }) =>
        HttpResponse.json(fakeApi.updateConversation(conversation.id, { contact: await request.json() }).contact),
      ),
    );

    await pressButton('Unblock');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});
