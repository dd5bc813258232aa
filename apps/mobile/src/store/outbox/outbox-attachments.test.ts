import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { createDeferred } from '../../../test/deferred';
import { createErrorResponse, setUpFakeApi } from '../../../test/fake-api';
import { createAttachment } from '../../../test/fake-media-device';
import { stubRoute } from '../../../test/stub-route';
import { startOutbox } from '../../../test/test-outbox';
import { selectUploadProgress } from './outbox-slice';
import { cancelOutboxEntry } from './outbox-thunks';

const fakeApi = setUpFakeApi();
let app;

beforeEach(async () => {
  app = await startOutbox(fakeApi);
});

describe('attachments', () => {
  it('reports upload progress', async () => {
    const upload = app.stallNextUpload();
    await app.sendPhoto('Photo');

    (await upload).onProgress(createAttachment().sizeBytes / 4);

    expect(app.select(selectUploadProgress, app.getEntries()[0].clientId)).toBe(0.25);
  });

  it('continues with the next entry when an upload is cancelled', async () => {
    const upload = app.stallNextUpload();
    await app.sendPhoto('Photo');
    await app.sendText('Text');
    await upload;

    app.dispatch(cancelOutboxEntry(app.getEntries()[0].clientId));

    await app.waitForStoredBodies(['Text']);
  });

  it('does not delay another conversation', async () => {
    const otherConversation = fakeApi.addConversation();
    void app.stallNextUpload();
    await app.sendPhoto('Photo');

    await app.sendText('Text', otherConversation.id);

    await app.waitForStoredBodies(['Text']);
  });

  it('deletes the stored copy after the message is stored', async () => {
    await app.sendPhoto('Photo');

    await waitFor(() => expect(app.device.media.files.storedFileKeys.size).toBe(0));
  });

  it('removes the entry from storage before it deletes the file', async () => {
    const storedOutbox = createDeferred();
    app.device.media.files.deleteAttachment.mockImplementationOnce(async () =>
      storedOutbox.resolve(app.device.keyValueStorage.getItem('local/1/outbox')),
    );

    await app.sendPhoto('Photo');

    expect(await storedOutbox.promise).toBe('[]');
  });

  it('refreshes an expired token for the upload', async () => {
    fakeApi.expireAccessTokens();

    await app.sendPhoto('Photo');

    await app.waitForStoredBodies(['Photo']);
  });

  it('uploads again when the server deleted the upload during a retry delay', async () => {
    app.overrideNextSend(() => createErrorResponse(409, 'media_unavailable'));
    app.overrideNextSend(() => HttpResponse.error());

    await app.sendPhoto('Photo');

    await app.waitForStoredBodies(['Photo']);
    expect(fakeApi.uploads).toHaveLength(2);
  });

  it('fails an entry whose upload the server refuses', async () => {
    stubRoute(fakeApi, 'post', '/media', () => createErrorResponse(413, 'file_too_large'));

    await app.sendPhoto('Photo');

    await app.waitForFailure('file_too_large');
  });

  it('fails an entry whose file is missing', async () => {
    app.setOnline(false);
    await app.sendPhoto('Photo');
    app.device.media.files.storedFileKeys.clear();

    app.setOnline(true);

    await app.waitForFailure('media_unavailable');
  });
});
