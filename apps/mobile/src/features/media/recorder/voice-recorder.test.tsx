import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getTimeInMinutes } from '../../../../test/factories';
import { setUpFakeApi } from '../../../../test/fake-api';
import { holdRecordButton, openMediaConversation } from '../../../../test/media-conversation';
import { fillField, pressButton } from '../../../../test/user-actions';

const fakeApi = setUpFakeApi();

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
