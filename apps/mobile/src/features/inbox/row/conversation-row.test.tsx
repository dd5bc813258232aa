import { act, screen, within } from '@testing-library/react-native';
import { IGNORE_BIDI_MARKS } from '../../../../test/conversation-screen';
import { COLLEAGUE_ID, createMedia, getTimeInMinutes } from '../../../../test/factories';
import { setUpFakeApi } from '../../../../test/fake-api';
import { renderOneRow, waitForRows } from '../../../../test/inbox-screen';
import { renderApp } from '../../../../test/render-app';
import { pressButton } from '../../../../test/user-actions';
import { draftChanged } from '../../../store/drafts/drafts-slice';
import { enqueueMessage } from '../../../store/outbox/outbox-thunks';

const fakeApi = setUpFakeApi();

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
    const { row } = await renderOneRow(fakeApi, createOverrides());

    expect(row).toHaveTextContent(expectedText, { exact: false });
  });

  it.each([
    ['WhatsApp', {}],
    ['Unassigned', {}],
    ['Assigned to Omar', { assigneeId: COLLEAGUE_ID }],
    ['Tracked', { tracked: true }],
    ['99+ unread', { unreadCount: 140 }],
  ])('has an indicator labelled "%s"', async (label, overrides) => {
    const { row } = await renderOneRow(fakeApi, overrides);

    expect(await within(row).findByLabelText(label)).toBeOnTheScreen();
  });

  it.each([
    ['Voice message · 0:24', { kind: 'voice', attachments: [createMedia({ kind: 'voice', durationSec: 24 })] }],
    ['This message was unsent', { unsentAt: getTimeInMinutes(0) }],
    ['Shared content', {}],
  ])('previews a message without text as "%s"', async (expectedText, message) => {
    const { id } = await renderOneRow(fakeApi);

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
    const { id, store } = await renderOneRow(fakeApi);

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

    const { row } = await renderOneRow(fakeApi, { replyWindowExpiresAt: getTimeInMinutes(180 + 90) });
    fetchSpy.mockRestore();

    expect(row).toHaveTextContent(/1 h to reply/);
  });
});

describe('a message that the server refused', () => {
  it('marks its row', async () => {
    const { id, store } = await renderOneRow(fakeApi, { replyWindowExpiresAt: getTimeInMinutes(-5) });

    await act(() => store.dispatch(enqueueMessage(id, { kind: 'text', body: 'On its way' })));

    await waitForRows('Not sent');
  });

  it('can be copied after its conversation is deleted', async () => {
    const { id, store, device } = await renderOneRow(fakeApi);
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
