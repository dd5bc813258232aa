import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { createDeferred } from '../../../test/deferred';
import {
  COLLEAGUE_ID,
  createUser,
  createWorkspace,
  getTimeInMinutes,
  OTHER_WORKSPACE_ID,
} from '../../../test/factories';
import { createErrorResponse, SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { createAttachment } from '../../../test/fake-media-device';
import { storeSentMessage } from '../../../test/fake-server/message-handlers';
import { startSignedInStore } from '../../../test/test-store';
import { selectAuthStatus } from '../auth/auth-slice';
import { resendMessage } from '../messages/message-thunks';
import { refreshWorkspaces } from '../workspaces/workspace-thunks';
import { workspaceSelected } from '../workspaces/workspaces-slice';
import { selectOutboxEntries, selectUploadProgress } from './outbox-slice';
import { cancelOutboxEntry, enqueueMessage, resendOutboxEntry } from './outbox-thunks';

const fakeApi = setUpFakeApi();
let app;
let conversationId;

beforeEach(async () => {
  conversationId = fakeApi.addConversation().id;
  app = await startSignedInStore(fakeApi);
  await app.openThread(conversationId);
});

const sendText = (body, targetId = conversationId) => app.dispatch(enqueueMessage(targetId, { kind: 'text', body }));
const sendPhoto = (body) =>
  app.dispatch(enqueueMessage(conversationId, { kind: 'image', body, attachment: createAttachment() }));
const getEntries = () => app.select(selectOutboxEntries);
const overrideNextSend = (respond) => fakeApi.use(http.post(`${SERVER_URL}/messages`, respond, { once: true }));

function waitUntilServerHas(expectedBodies) {
  return waitFor(() => expect(fakeApi.messages.map(({ body }) => body)).toEqual(expectedBodies));
}

function waitUntilFailed(errorCode) {
  return waitFor(() => expect(getEntries()).toMatchObject([{ status: 'failed', errorCode }]));
}

/** Resolves to the request of the next upload, which stays in progress until it is aborted. */
function stallNextUpload() {
  const uploadRequest = createDeferred();
  app.device.media.files.uploadAttachment.mockImplementationOnce((_attachment, request) => {
    uploadRequest.resolve(request);
    return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
  });
  return uploadRequest.promise;
}

describe('durability', () => {
  it('has written the entry to storage when enqueueMessage resolves', async () => {
    await sendText('On its way');

    expect([...app.device.keyValueStorage.values.values()].join()).toContain('On its way');
  });

  it('queues nothing when storage refuses the write', async () => {
    jest.spyOn(app.device.keyValueStorage, 'setItem').mockImplementationOnce(() => {
      throw new Error('Disk is full');
    });

    await expect(sendText('On its way')).rejects.toThrow('Disk is full');

    expect(getEntries()).toEqual([]);
  });

  it('keeps the written order across a restart during a slow upload', async () => {
    app.setOnline(false);
    await sendText('First');
    await sendPhoto('Second');
    await sendText('Third');
    const upload = stallNextUpload();
    app.setOnline(true);
    await upload;

    await app.restart();

    await waitUntilServerHas(['First', 'Second', 'Third']);
  });

  it('sends an entry to its own workspace after a workspace switch', async () => {
    fakeApi.workspaces.push(createWorkspace({ id: OTHER_WORKSPACE_ID }));
    await app.dispatch(refreshWorkspaces());
    app.setOnline(false);
    await sendText('On its way');
    const workspaceHeader = createDeferred();
    overrideNextSend(({ request }) => workspaceHeader.resolve(request.headers.get('x-workspace-id')));

    app.dispatch(workspaceSelected(OTHER_WORKSPACE_ID));
    app.setOnline(true);

    expect(await workspaceHeader.promise).toBe(fakeApi.getConversation(conversationId).workspaceId);
  });
});

describe('after the session expires', () => {
  beforeEach(async () => {
    fakeApi.sessions = [];
    await sendText('On its way');
    await waitFor(() => expect(app.select(selectAuthStatus)).toBe('expired'));
  });

  it('resumes when the same user signs in', async () => {
    await app.signIn();

    await waitUntilServerHas(['On its way']);
  });

  it('sends nothing for another user', async () => {
    fakeApi.user = createUser({ id: COLLEAGUE_ID });
    await app.signIn();

    await sendText('From Omar');

    await waitUntilServerHas(['From Omar']);
  });
});

describe('retries', () => {
  it.each([
    ['a network error', () => HttpResponse.error()],
    ['429', () => createErrorResponse(429, 'rate_limited')],
    ['503', () => createErrorResponse(503, 'service_unavailable')],
  ])('keeps the order after %s', async (_description, respond) => {
    overrideNextSend(respond);

    await sendText('First');
    await sendText('Second');

    await waitUntilServerHas(['First', 'Second']);
  });

  it.each([
    ['the event arrives', false],
    ['the event is lost too', true],
  ])('shows one message for a lost response when %s', async (_description, isStalled) => {
    fakeApi.getSocket().isStalled = isStalled;
    overrideNextSend(async ({ request }) => {
      storeSentMessage(fakeApi, await request.json());
      return HttpResponse.error();
    });

    await sendText('On its way');

    await waitFor(() => expect(getEntries()).toEqual([]));
    expect(app.getMessages(conversationId)).toMatchObject([{ body: 'On its way' }]);
  });

  it('loads missed messages before it replaces the entry', async () => {
    fakeApi.getSocket().isStalled = true;
    fakeApi.addMessage(conversationId, { body: 'Missed' });

    await sendText('On its way');

    await waitFor(() => expect(getEntries()).toEqual([]));
    expect(app.getMessages(conversationId)).toMatchObject([{ body: 'Missed' }, { body: 'On its way' }]);
  });
});

describe('refusals', () => {
  it('keeps the text of an entry whose reply window closed while it was queued', async () => {
    app.setOnline(false);
    await sendText('On its way');
    fakeApi.updateConversation(conversationId, { replyWindowExpiresAt: getTimeInMinutes(-5) });

    app.setOnline(true);

    await waitUntilFailed('window_closed');
    expect(getEntries()[0].message.body).toBe('On its way');
  });

  it('keeps an entry whose conversation was deleted', async () => {
    app.setOnline(false);
    await sendText('On its way');
    fakeApi.removeConversation(conversationId);

    app.setOnline(true);

    await waitUntilFailed('not_found');
  });

  it('continues with the next entry', async () => {
    overrideNextSend(() => createErrorResponse(400, 'text_too_long'));

    await sendText('First');
    await sendText('Second');

    await waitUntilServerHas(['Second']);
  });

  it('resends a failed entry once under the same clientId', async () => {
    overrideNextSend(() => createErrorResponse(409, 'contact_blocked'));
    await sendText('On its way');
    await waitUntilFailed('contact_blocked');
    const [{ clientId }] = getEntries();

    app.dispatch(resendOutboxEntry(clientId));
    app.dispatch(resendOutboxEntry(clientId));

    await waitFor(() => expect(fakeApi.messages).toMatchObject([{ clientId }]));
  });

  it('accepts a second Resend of a stored message', async () => {
    const { id } = fakeApi.addMessage(conversationId, { direction: 'out', status: 'failed' });

    await Promise.all([app.dispatch(resendMessage(id)), app.dispatch(resendMessage(id))]);

    expect(app.getMessages(conversationId)).toMatchObject([{ status: 'pending', version: 2 }]);
  });
});

describe('attachments', () => {
  it('reports upload progress', async () => {
    const upload = stallNextUpload();
    await sendPhoto('Photo');

    (await upload).onProgress(createAttachment().sizeBytes / 4);

    expect(app.select(selectUploadProgress, getEntries()[0].clientId)).toBe(0.25);
  });

  it('continues with the next entry when an upload is cancelled', async () => {
    const upload = stallNextUpload();
    await sendPhoto('Photo');
    await sendText('Text');
    await upload;

    app.dispatch(cancelOutboxEntry(getEntries()[0].clientId));

    await waitUntilServerHas(['Text']);
  });

  it('does not delay another conversation', async () => {
    const otherConversation = fakeApi.addConversation();
    void stallNextUpload();
    await sendPhoto('Photo');

    await sendText('Text', otherConversation.id);

    await waitUntilServerHas(['Text']);
  });

  it('deletes the stored copy after the message is stored', async () => {
    await sendPhoto('Photo');

    await waitFor(() => expect(app.device.media.files.storedFileKeys.size).toBe(0));
  });

  it('removes the entry from storage before it deletes the file', async () => {
    const storedOutbox = createDeferred();
    app.device.media.files.deleteAttachment.mockImplementationOnce(async () =>
      storedOutbox.resolve(app.device.keyValueStorage.getItem('local/1/outbox')),
    );

    await sendPhoto('Photo');

    expect(await storedOutbox.promise).toBe('[]');
  });

  it('refreshes an expired token for the upload', async () => {
    fakeApi.expireAccessTokens();

    await sendPhoto('Photo');

    await waitUntilServerHas(['Photo']);
  });

  it('uploads again when the server deleted the upload during a retry delay', async () => {
    overrideNextSend(() => createErrorResponse(409, 'media_unavailable'));
    overrideNextSend(() => HttpResponse.error());

    await sendPhoto('Photo');

    await waitUntilServerHas(['Photo']);
    expect(fakeApi.uploads).toHaveLength(2);
  });

  it('fails an entry whose file is missing', async () => {
    app.setOnline(false);
    await sendPhoto('Photo');
    app.device.media.files.storedFileKeys.clear();

    app.setOnline(true);

    await waitUntilFailed('media_unavailable');
  });
});

it('does not cancel an entry whose request is in flight', async () => {
  overrideNextSend(() => createDeferred().promise);
  await sendText('On its way');

  app.dispatch(cancelOutboxEntry(getEntries()[0].clientId));

  expect(getEntries()).toMatchObject([{ status: 'sending' }]);
});
