import { act, screen } from '@testing-library/react-native';
import { http } from 'msw';
import { sendMessage, waitForStoredMessage } from '../../../test/composer-actions';
import { renderConversation, renderOfflineConversation, selectMessageAction } from '../../../test/conversation-screen';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { pressButton } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('an unsent message', () => {
  it('cancels a queued message', async () => {
    await renderOfflineConversation(fakeApi);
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

    await waitForStoredMessage(fakeApi, { body: 'It ships today.', status: 'pending' });
  });

  it('resends a message that the provider refused', async () => {
    await renderConversation(fakeApi, {
      messages: [{ direction: 'out', status: 'failed', errorCode: 'provider_rejected' }],
    });

    await pressButton('Resend');

    await waitForStoredMessage(fakeApi, { status: 'pending' });
  });

  it.each([
    ['whatsapp', 'WhatsApp didn’t accept this message'],
    ['other', 'The channel didn’t accept this message'],
  ])('explains a refusal by channelType=%s', async (channelType, expectedText) => {
    const messages = [{ direction: 'out', status: 'failed', errorCode: 'provider_rejected' }];

    await renderConversation(fakeApi, { conversation: { channelType }, messages });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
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
});
