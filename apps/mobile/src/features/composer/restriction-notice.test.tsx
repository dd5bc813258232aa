import { act, screen, within } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { sendMessage, typeMessage } from '../../../test/composer-actions';
import { IGNORE_BIDI_MARKS, renderConversation, renderOfflineConversation } from '../../../test/conversation-screen';
import { CLOSED_WINDOW, createChannel, getTimeInMinutes } from '../../../test/factories';
import { SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { pressButton } from '../../../test/user-actions';
import { connectionChanged } from '../../store/connection/connection-slice';

const fakeApi = setUpFakeApi();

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
    const { conversation, device } = await renderOfflineConversation(fakeApi);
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
