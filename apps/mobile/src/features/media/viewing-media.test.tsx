import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { IGNORE_BIDI_MARKS, renderConversation } from '../../../test/conversation-screen';
import { createDeferred } from '../../../test/deferred';
import { COLLEAGUE_ID, createMedia } from '../../../test/factories';
import { SERVER_URL, setUpFakeApi } from '../../../test/fake-api';
import { createFakeDevice } from '../../../test/fake-device';
import { holdRecordButton, openMediaConversation } from '../../../test/media-conversation';
import { pressButton } from '../../../test/user-actions';

const fakeApi = setUpFakeApi();
const MEDIA_ID = '0b9f1c52-7d0e-4c1a-9d57-3f2a6e8b4c10';

describe('an attachment', () => {
  it.each([
    [{ kind: 'image', state: 'downloading' }, 'Photo · Downloading…'],
    [{ kind: 'voice', state: 'unavailable' }, 'No longer available'],
    [{ kind: 'document', fileName: 'offer.pdf', sizeBytes: 188_000 }, 'PDF · 184 KB'],
    [{ kind: 'audio', fileName: 'song.m4a' }, 'song.m4a'],
    [{ kind: 'video', durationSec: 75 }, '1:15'],
  ])('%j shows %j', async (media, expectedText) => {
    await openMediaConversation(fakeApi, { attachments: [media] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is requested only from the app’s server', async () => {
    const media = { id: MEDIA_ID, thumbnailUrl: 'https://other.example/thumbnail' };

    const { files } = await openMediaConversation(fakeApi, { attachments: [media] });

    await waitFor(() => expect(files.downloadToCache).toHaveBeenCalled());
    expect(files.downloadToCache.mock.lastCall[1]).toMatchObject({
      url: `${SERVER_URL}/media/${MEDIA_ID}/thumbnail`,
      headers: { Authorization: expect.stringMatching(/^Bearer /) },
    });
  });

  it('loads on a tap after a failed download', async () => {
    const device = createFakeDevice();
    device.media.files.downloadToCache.mockResolvedValueOnce({ status: 503 });
    await openMediaConversation(fakeApi, { device, attachments: [{ kind: 'image' }] });
    await screen.findByText('Tap to load');

    await pressButton('Photo');

    expect(screen.queryByText('Tap to load')).toBeNull();
  });

  it('ignores the progress of a cancelled download', async () => {
    const document = { kind: 'document', fileName: 'offer.pdf', sizeBytes: 188_000 };
    const { files } = await openMediaConversation(fakeApi, { attachments: [document] });
    files.downloadToCache.mockReturnValueOnce(createDeferred().promise);
    await pressButton('offer.pdf');
    await pressButton('offer.pdf');
    const [, { onProgress }] = files.downloadToCache.mock.lastCall;

    act(() => onProgress(1000));

    expect(screen.getByText('PDF · 184 KB')).toBeOnTheScreen();
  });

  it('opens a document under its Arabic name', async () => {
    const fileName = 'فاتورة رقم ١٢٣ (نهائي).pdf';
    const { files } = await openMediaConversation(fakeApi, { attachments: [{ kind: 'document', fileName }] });

    await pressButton(fileName);

    expect(files.openFile).toHaveBeenCalledWith(expect.objectContaining({ fileName }));
  });
});

describe('the viewer', () => {
  function createMediaMessage(kind, overrides) {
    return { kind, body: null, attachments: [createMedia({ kind })], ...overrides };
  }

  it.each([
    ['image', 'Photo'],
    ['video', 'Video'],
  ])('names the customer who sent the %s', async (kind, buttonName) => {
    await renderConversation(fakeApi, { messages: [createMediaMessage(kind)] });

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', { name: 'Layla Haddad' })).toBeOnTheScreen();
  });

  it('names the member who sent a photo', async () => {
    const message = createMediaMessage('image', { direction: 'out', senderType: 'user', senderUserId: COLLEAGUE_ID });
    await renderConversation(fakeApi, { messages: [message] });
    await screen.findByText(/Omar/);

    await pressButton('Photo');

    expect(await screen.findByRole('heading', { name: 'Omar' })).toBeOnTheScreen();
  });

  it.each([
    { language: 'en', buttonName: 'Photo', expectedText: '12 March 2024, 18:02' },
    { language: 'ar', buttonName: 'صورة', expectedText: '12 مارس 2024، 6:02 م' },
  ])('shows when the message was sent for language=$language', async ({ language, buttonName, expectedText }) => {
    const message = createMediaMessage('image', { providerTimestamp: new Date('2024-03-12T18:02').toISOString() });
    await renderConversation(fakeApi, { language, messages: [message] });

    await pressButton(buttonName);

    expect(await screen.findByText(expectedText, IGNORE_BIDI_MARKS)).toBeOnTheScreen();
  });

  it('shares the original of a photo', async () => {
    const { files } = await openMediaConversation(fakeApi, { attachments: [{ id: MEDIA_ID }] });
    await pressButton('Photo');

    await pressButton('Share or save');

    expect(files.shareFile).toHaveBeenCalledWith(expect.objectContaining({ uri: `file:///cache/${MEDIA_ID}` }));
  });

  it('plays a video', async () => {
    await openMediaConversation(fakeApi, { attachments: [{ id: MEDIA_ID, kind: 'video' }] });

    await pressButton('Video');

    expect(await screen.findByTestId('video-player')).toHaveProp('uri', `file:///cache/${MEDIA_ID}`);
  });

  it('explains a video that cannot be decoded', async () => {
    await openMediaConversation(fakeApi, { attachments: [{ kind: 'video' }] });
    await pressButton('Video');

    fireEvent(await screen.findByTestId('video-player'), 'error');

    expect(screen.getByText('Can’t open this file here')).toBeOnTheScreen();
  });
});

describe('the voice player', () => {
  const voice = { kind: 'voice', durationSec: 24 };

  async function playFirstVoice(attachments = [voice]) {
    const { audioPlayers } = await openMediaConversation(fakeApi, { attachments });
    const [playButton] = await screen.findAllByRole('button', { name: 'Play' });
    await act(async () => fireEvent.press(playButton));
    await waitFor(() => expect(audioPlayers[0].play).toHaveBeenCalled());
    return audioPlayers[0];
  }

  it('shows the position', async () => {
    const player = await playFirstVoice();

    act(() => player.listener.onProgress({ isPlaying: true, positionSec: 7, durationSec: 24 }));

    expect(screen.getByText('0:07')).toBeOnTheScreen();
  });

  it('plays one message at a time', async () => {
    const firstPlayer = await playFirstVoice([voice, voice]);

    await pressButton('Play');

    expect(firstPlayer.release).toHaveBeenCalledTimes(1);
  });

  it('changes the speed', async () => {
    const player = await playFirstVoice();

    await pressButton('Playback speed 1×');

    expect(player.setRate).toHaveBeenLastCalledWith(1.5);
  });

  it('seeks', async () => {
    const player = await playFirstVoice();

    fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(player.seekTo).toHaveBeenLastCalledWith(5);
  });

  it.each([
    ['the user paused it', () => pressButton('Pause')],
    ['a recording started', holdRecordButton],
  ])('does not play a file whose download ends after %s', async (_description, interruptPlayback) => {
    const { files, audioPlayers } = await openMediaConversation(fakeApi, { attachments: [{ kind: 'audio' }] });
    const download = createDeferred();
    const addToCache = files.downloadToCache.getMockImplementation();
    files.downloadToCache.mockImplementationOnce((entry) => download.promise.then(() => addToCache(entry)));
    await pressButton('Play');
    await interruptPlayback();

    await act(async () => download.resolve());

    expect(audioPlayers.flatMap(({ play }) => play.mock.calls)).toEqual([]);
  });

  it('stops when the conversation closes', async () => {
    const player = await playFirstVoice();

    await pressButton('Back');

    await waitFor(() => expect(player.release).toHaveBeenCalledTimes(1));
  });
});
