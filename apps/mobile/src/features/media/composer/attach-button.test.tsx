import { BYTES_PER_MEGABYTE } from '@inbox/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpFakeApi } from '../../../../test/fake-api';
import { createAttachment } from '../../../../test/fake-media-device';
import { openMediaConversation } from '../../../../test/media-conversation';
import { pressButton } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();

describe('the pickers', () => {
  const largeVideo = createAttachment({ kind: 'video', fileName: 'clip.mov', sizeBytes: 20 * BYTES_PER_MEGABYTE });
  const emptyDocument = createAttachment({ kind: 'document', mime: 'application/pdf', sizeBytes: 0 });
  const zipArchive = createAttachment({ kind: 'document', mime: 'application/zip' });

  async function pickPhotosOrVideos(picker, attachments) {
    picker.pickPhotosOrVideos.mockResolvedValue(attachments);
    await pressButton('Attach');
    await pressButton(/Photos and videos/);
  }

  it('sends a multiple selection in order', async () => {
    const { picker, getSentMessages } = await openMediaConversation(fakeApi);
    await pickPhotosOrVideos(picker, [
      createAttachment({ kind: 'video', uri: 'file:///clip.mp4' }),
      createAttachment(),
    ]);

    await pressButton('Send 2 files');

    await waitFor(() => expect(getSentMessages()).toMatchObject([{ kind: 'video' }, { kind: 'image' }]));
  });

  it('names the limit that a file exceeds', async () => {
    const { picker } = await openMediaConversation(fakeApi);

    await pickPhotosOrVideos(picker, [largeVideo]);

    await screen.findByText('File too large for this channel');
    expect(screen.getByText(/is 20 MB\. The limit is 16 MB\./)).toBeOnTheScreen();
  });

  it('sends the rest of a selection that has an oversize file', async () => {
    const { picker, getSentMessages } = await openMediaConversation(fakeApi);
    await pickPhotosOrVideos(picker, [largeVideo, createAttachment()]);

    await pressButton('Continue with the other files');
    await pressButton('Send');

    await waitFor(() => expect(getSentMessages()).toMatchObject([{ kind: 'image' }]));
  });

  it.each([
    ['a document type that the channel does not accept', [zipArchive], 'This file type can’t be sent'],
    ['an empty document', [emptyDocument], 'This file is empty'],
    ['two documents for different reasons', [zipArchive, emptyDocument], 'These files can’t be sent'],
  ])('refuses %s', async (_description, documents, expectedTitle) => {
    const { picker } = await openMediaConversation(fakeApi);
    picker.pickDocuments.mockResolvedValue(documents);

    await pressButton('Attach');
    await pressButton(/Document/);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
