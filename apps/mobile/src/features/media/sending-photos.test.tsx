import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setUpFakeApi } from '../../../test/fake-api';
import { openMediaConversation } from '../../../test/media-conversation';
import { pressButton } from '../../../test/user-actions';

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

  it('sends the photo once after its separate caption could not be stored', async () => {
    const { device, getSentMessages } = await openMediaConversation(fakeApi, { channelType: 'instagram' });
    await takePhoto('This one');
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    const setItem = jest.spyOn(device.keyValueStorage, 'setItem').mockImplementation((_key, value) => {
      if (value.includes('This one')) {
        throw new Error('ENOSPC');
      }
    });
    await pressButton('Send');
    await screen.findByText(/Couldn’t save the file/);
    setItem.mockRestore();

    await pressButton('Send');

    await waitFor(() => expect(getSentMessages()).toMatchObject([{ kind: 'image' }, { kind: 'text' }]));
  });

  it('links to the system settings after a denial', async () => {
    const { device, camera } = await openMediaConversation(fakeApi);
    camera.requestPermission.mockResolvedValue(false);

    await pressButton('Camera');
    await pressButton('Open Settings');

    expect(device.links.openSystemSettings).toHaveBeenCalled();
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
