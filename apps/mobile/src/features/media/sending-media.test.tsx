import { BYTES_PER_MEGABYTE } from '@inbox/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getTimeInMinutes } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { createAttachment } from '../../../test/fake-media-device';
import { holdRecordButton, openMediaConversation } from '../../../test/media-conversation';
import { fillField, pressButton } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();

async function takePhoto(caption = '') {
  await pressButton('Camera');
  await pressButton('Take photo');
  fireEvent.changeText(await screen.findByLabelText('Add a caption'), caption);
}

describe('the camera', () => {
  it.each([
    ['whatsapp', [{ kind: 'image', body: 'This one' }]],
    ['instagram', [{ kind: 'image' }, { kind: 'text', body: 'This one' }]],
  ])('sends a captioned photo on %s as %j', async (channelType, expectedMessages) => {
    const { getSentMessages } = await openMediaConversation(fakeApi, { channelType });
    await takePhoto('This one');

    await pressButton('Send');

    await waitFor(() => expect(getSentMessages()).toMatchObject(expectedMessages));
  });

  it.each([
    ['Switch camera', 'facing', 'front'],
    ['Flash off', 'flash', 'auto'],
  ])('applies the "%s" button', async (buttonName, propName, expectedValue) => {
    await openMediaConversation(fakeApi);
    await pressButton('Camera');

    await pressButton(buttonName);

    expect(screen.getByTestId('viewfinder')).toHaveProp(propName, expectedValue);
  });

  it('is released during the preview', async () => {
    await openMediaConversation(fakeApi);

    await takePhoto();

    expect(screen.queryByTestId('viewfinder')).toBeNull();
  });

  it('keeps the caption for a retake', async () => {
    await openMediaConversation(fakeApi);
    await takePhoto('This one');

    await pressButton('Retake');
    await pressButton('Take photo');

    expect(screen.getByLabelText('Add a caption')).toHaveDisplayValue('This one');
  });

  it('asks before discarding a caption', async () => {
    await openMediaConversation(fakeApi);
    await takePhoto('This one');

    await pressButton('Close');

    expect(await screen.findByText('Discard this message?')).toBeOnTheScreen();
  });

  it('keeps the preview when the photo cannot be stored', async () => {
    const { files } = await openMediaConversation(fakeApi);
    files.storeAttachment.mockRejectedValueOnce(new Error('ENOSPC'));
    await takePhoto('This one');

    await pressButton('Send');

    await screen.findByText(/Couldn’t save the file/);
    expect(screen.getByLabelText('Add a caption')).toHaveDisplayValue('This one');
  });

  it('links to the system settings after a denial', async () => {
    const { device, camera } = await openMediaConversation(fakeApi);
    camera.requestPermission.mockResolvedValue(false);

    await pressButton('Camera');
    await pressButton('Open Settings');

    expect(device.links.openSystemSettings).toHaveBeenCalled();
  });
});

describe('the pickers', () => {
  const largeVideo = createAttachment({ kind: 'video', fileName: 'clip.mov', sizeBytes: 20 * BYTES_PER_MEGABYTE });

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

    await pressButton('Send 2');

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

  it('refuses a document type that the channel does not accept', async () => {
    const { picker } = await openMediaConversation(fakeApi);
    picker.pickDocuments.mockResolvedValue([createAttachment({ kind: 'document', mime: 'application/zip' })]);

    await pressButton('Attach');
    await pressButton(/Document/);

    expect(await screen.findByText('This file type can’t be sent')).toBeOnTheScreen();
  });
});

describe('an upload', () => {
  /** Returns the request of an upload that ends only when it is aborted. */
  async function startUpload() {
    const { files } = await openMediaConversation(fakeApi);
    files.uploadAttachment.mockImplementation(
      (_attachment, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    await takePhoto();
    await pressButton('Send');
    await waitFor(() => expect(files.uploadAttachment).toHaveBeenCalled());
    return files.uploadAttachment.mock.lastCall[1];
  }

  it('shows its progress', async () => {
    const { onProgress } = await startUpload();

    act(() => onProgress(1_200_000));

    expect(await screen.findByText('1.2 of 2 MB')).toBeOnTheScreen();
  });

  it('can be cancelled', async () => {
    const { signal } = await startUpload();

    await pressButton('Cancel upload');

    expect(signal.aborted).toBe(true);
  });
});

describe('the voice recorder', () => {
  async function startRecording(options) {
    const conversation = await openMediaConversation(fakeApi, options);
    const touch = await holdRecordButton();
    await screen.findByText('0:03');
    return { ...conversation, touch };
  }

  it('sends on release', async () => {
    const { touch, getSentMessages } = await startRecording();

    await touch.release();

    await waitFor(() => expect(getSentMessages()).toMatchObject([{ kind: 'voice' }]));
  });

  it.each([
    ['en', -120],
    ['ar', 120],
  ])('discards the recording in %s after a slide of %i points', async (language, x) => {
    const { touch, recorder, files } = await startRecording({ language });

    await touch.dragTo({ x });
    await touch.release();

    await waitFor(() => expect(recorder.isMicrophoneInUse).toBe(false));
    expect(files.storeAttachment).not.toHaveBeenCalled();
  });

  it('keeps recording after a slide up', async () => {
    const { touch, recorder } = await startRecording();

    await touch.dragTo({ y: -120 });
    await touch.release();

    await screen.findByRole('button', { name: 'Stop and listen' });
    expect(recorder.isMicrophoneInUse).toBe(true);
  });

  it.each([
    ['reaches five minutes', { durationMs: 300_000 }, /5-minute limit/],
    ['is interrupted', { isRecording: false, durationMs: 0 }, /interrupted/],
  ])('keeps a recording that %s for review', async (_description, status, noticePattern) => {
    const { touch, recorder, files } = await startRecording();

    Object.assign(recorder.status, status);
    await screen.findByText(noticePattern);
    await touch.release();

    expect(screen.getByRole('button', { name: 'Send voice message' })).toBeOnTheScreen();
    expect(files.storeAttachment).not.toHaveBeenCalled();
  });

  it('sends a recording from review after the system cancelled the touch', async () => {
    const { touch, getSentMessages } = await startRecording();
    await touch.release(State.CANCELLED);

    await pressButton('Send voice message');

    await waitFor(() => expect(getSentMessages()).toMatchObject([{ kind: 'voice' }]));
  });

  it('keeps a locked recording when the composer receives text', async () => {
    const { touch } = await startRecording();
    await touch.dragTo({ y: -120 });
    await touch.release();

    await fillField('Message', 'One moment');

    expect(screen.getByRole('button', { name: 'Send voice message' })).toBeOnTheScreen();
  });

  it('releases the microphone when the conversation closes', async () => {
    const { recorder } = await startRecording();

    await pressButton('Back');

    await waitFor(() => expect(recorder.isMicrophoneInUse).toBe(false));
  });

  it('keeps a recording as a failed message when the reply window closes during it', async () => {
    const { touch } = await startRecording();
    act(() => fakeApi.updateConversation(fakeApi.conversations[0].id, { replyWindowExpiresAt: getTimeInMinutes(-1) }));

    await touch.release();

    expect(await screen.findByLabelText('Failed')).toBeOnTheScreen();
  });

  it('explains the gesture after a tap', async () => {
    const { recorder } = await openMediaConversation(fakeApi);
    recorder.status.durationMs = 100;

    await (await holdRecordButton()).release();

    expect(await screen.findByText('Hold to record, release to send.')).toBeOnTheScreen();
  });

  it('records without holding for a screen reader', async () => {
    await openMediaConversation(fakeApi);

    fireEvent(screen.getByLabelText('Record voice message'), 'accessibilityAction');

    expect(await screen.findByRole('button', { name: 'Stop and listen' })).toBeOnTheScreen();
  });

  it('opens the permission sheet after a denial', async () => {
    const { recorder } = await openMediaConversation(fakeApi);
    recorder.hasPermission.mockResolvedValue(false);
    recorder.requestPermission.mockResolvedValue(false);

    await holdRecordButton();

    expect(await screen.findByText('Allow the microphone')).toBeOnTheScreen();
  });
});
