import { waitFor } from '@testing-library/react-native';
import { http } from 'msw';
import { selectOutboxEntries } from '../src/store/outbox/outbox-slice';
import { enqueueMessage } from '../src/store/outbox/outbox-thunks';
import { createDeferred } from './deferred';
import { SERVER_URL, type FakeApi } from './fake-api';
import { createAttachment } from './fake-media-device';
import { startWithConversation } from './test-store';

/** Starts the store with one open conversation, to which the returned functions send. */
export async function startOutbox(fakeApi: FakeApi) {
  const { app, id: conversationId } = await startWithConversation(fakeApi);
  await app.openThread(conversationId);
  const getEntries = () => app.select(selectOutboxEntries);

  return {
    ...app,
    conversationId,
    getEntries,
    sendText: (body: string, targetId = conversationId) =>
      app.dispatch(enqueueMessage(targetId, { kind: 'text', body })),
    sendPhoto: (body: string) =>
      app.dispatch(enqueueMessage(conversationId, { kind: 'image', body, attachment: createAttachment() })),
    overrideNextSend: (respond) => fakeApi.use(http.post(`${SERVER_URL}/messages`, respond, { once: true })),
    waitForStoredBodies: (expectedBodies: string[]) =>
      waitFor(() => expect(fakeApi.messages.map(({ body }) => body)).toEqual(expectedBodies)),
    waitForFailure: (errorCode: string) =>
      waitFor(() => expect(getEntries()).toMatchObject([{ status: 'failed', errorCode }])),

    /** Resolves to the request of the next upload, which stays in progress until it is aborted. */
    stallNextUpload() {
      const uploadRequest = createDeferred();
      app.device.media.files.uploadAttachment.mockImplementationOnce((_attachment, request) => {
        uploadRequest.resolve(request);
        return new Promise((_resolve, reject) => request.signal.addEventListener('abort', reject));
      });
      return uploadRequest.promise;
    },
  };
}
