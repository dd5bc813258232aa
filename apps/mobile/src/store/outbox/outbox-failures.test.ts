import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { getTimeInMinutes } from '../../../test/factories';
import { createErrorResponse, setUpFakeApi } from '../../../test/fake-api';
import { storeSentMessage } from '../../../test/fake-server/message-handlers';
import { startOutbox } from '../../../test/test-outbox';
import { resendMessage } from '../messages/message-thunks';
import { resendOutboxEntry } from './outbox-thunks';

const fakeApi = setUpFakeApi();
let app;

beforeEach(async () => {
  app = await startOutbox(fakeApi);
});

describe('retries', () => {
  it.each([
    ['a network error', () => HttpResponse.error()],
    ['429', () => createErrorResponse(429, 'rate_limited')],
    ['503', () => createErrorResponse(503, 'service_unavailable')],
  ])('keeps the order after %s', async (_description, respond) => {
    app.overrideNextSend(respond);

    await app.sendText('First');
    await app.sendText('Second');

    await app.waitForStoredBodies(['First', 'Second']);
  });

  it.each([
    ['the event arrives', false],
    ['the event is lost too', true],
  ])('shows one message for a lost response when %s', async (_description, isStalled) => {
    fakeApi.getSocket().isStalled = isStalled;
    app.overrideNextSend(async ({ request }) => {
      storeSentMessage(fakeApi, await request.json());
      return HttpResponse.error();
    });

    await app.sendText('On its way');

    await waitFor(() => expect(app.getEntries()).toEqual([]));
    expect(app.getMessages(app.conversationId)).toMatchObject([{ body: 'On its way' }]);
  });

  it('loads missed messages before it replaces the entry', async () => {
    fakeApi.getSocket().isStalled = true;
    fakeApi.addMessage(app.conversationId, { body: 'Missed' });

    await app.sendText('On its way');

    await waitFor(() => expect(app.getEntries()).toEqual([]));
    expect(app.getMessages(app.conversationId)).toMatchObject([{ body: 'Missed' }, { body: 'On its way' }]);
  });
});

describe('refusals', () => {
  it('keeps the text of an entry whose reply window closed while it was queued', async () => {
    app.setOnline(false);
    await app.sendText('On its way');
    fakeApi.updateConversation(app.conversationId, { replyWindowExpiresAt: getTimeInMinutes(-5) });

    app.setOnline(true);

    await app.waitForFailure('window_closed');
    expect(app.getEntries()[0].message.body).toBe('On its way');
  });

  it('keeps an entry whose conversation was deleted', async () => {
    app.setOnline(false);
    await app.sendText('On its way');
    fakeApi.removeConversation(app.conversationId);

    app.setOnline(true);

    await app.waitForFailure('not_found');
  });

  it('continues with the next entry', async () => {
    app.overrideNextSend(() => createErrorResponse(400, 'text_too_long'));

    await app.sendText('First');
    await app.sendText('Second');

    await app.waitForStoredBodies(['Second']);
  });

  it('resends a failed entry once under the same clientId', async () => {
    app.overrideNextSend(() => createErrorResponse(409, 'contact_blocked'));
    await app.sendText('On its way');
    await app.waitForFailure('contact_blocked');
    const [{ clientId }] = app.getEntries();

    app.dispatch(resendOutboxEntry(clientId));
    app.dispatch(resendOutboxEntry(clientId));

    await waitFor(() => expect(fakeApi.messages).toMatchObject([{ clientId }]));
  });

  it('accepts a second Resend of a stored message', async () => {
    const { id } = fakeApi.addMessage(app.conversationId, { direction: 'out', status: 'failed' });

    await Promise.all([app.dispatch(resendMessage(id)), app.dispatch(resendMessage(id))]);

    expect(app.getMessages(app.conversationId)).toMatchObject([{ status: 'pending', version: 2 }]);
  });
});
