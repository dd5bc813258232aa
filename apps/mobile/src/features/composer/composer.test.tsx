import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { sendMessage, typeMessage, waitForStoredMessage } from '../../../test/composer-actions';
import {
  CUSTOMER_TEXT,
  IGNORE_BIDI_MARKS,
  renderConversation,
  renderOfflineConversation,
  selectMessageAction,
} from '../../../test/conversation-screen';
import { COLLEAGUE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { stubList } from '../../../test/stub-route';
import { pressButton } from '../../../test/user-actions';
import { preferencesChanged } from '../../store/preferences/preferences-slice';

const fakeApi = setUpFakeApi();

describe('sending', () => {
  it('sends the trimmed text', async () => {
    await renderConversation(fakeApi);
    typeMessage(' It ships today.\n');

    await pressButton('Send');

    await waitForStoredMessage(fakeApi, { kind: 'text', body: 'It ships today.' });
  });

  it('queues one message for a double tap', async () => {
    await renderOfflineConversation(fakeApi);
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

    await waitForStoredMessage(fakeApi, { body: 'Yes.', replyToId: messages[0].id });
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
    const { store } = await renderOfflineConversation(fakeApi);
    await sendMessage('It ships today.');

    act(() => store.dispatch(preferencesChanged({ locale: 'ar' })));

    await screen.findByLabelText('جارٍ الإرسال');
    expect(screen.getByText('It ships today.')).toBeOnTheScreen();
  });
});

describe('saved replies', () => {
  beforeEach(() => {
    stubList(fakeApi, '/saved-replies', [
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
