import { AudioModule, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createNativeAudioPlayer } from './native-audio-player';
import { nativeRecorder } from './native-recorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn().mockResolvedValue(undefined),
}));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn().mockResolvedValue(undefined),
  deactivateKeepAwake: jest.fn().mockResolvedValue(undefined),
}));

const recorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  getStatus: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};
const player = {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
const listener = { onProgress: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };
AudioModule.AudioRecorder.mockReturnValue(recorder);
createAudioPlayer.mockReturnValue(player);

async function recordVoice() {
  const recording = await nativeRecorder.startRecording();
  return recording.stop();
}

describe('nativeRecorder', () => {
  it('passes the platform’s format to the native constructor', async () => {
    await recordVoice();

    const outputFormat = Platform.select({ ios: 'aac ', android: 'mpeg4' });
    expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ outputFormat, numberOfChannels: 1 }),
    );
  });

  it.each([
    [-160, 0],
    [-25, 50],
    [3, 100],
    [undefined, 0],
  ])('maps a level of %s dB to the amplitude %i', async (metering, expectedAmplitude) => {
    recorder.getStatus.mockReturnValue({ isRecording: true, durationMillis: 100, metering });
    const recording = await nativeRecorder.startRecording();

    const { amplitude } = recording.getStatus();

    await recording.stop();
    expect(amplitude).toBe(expectedAmplitude);
  });

  it.each(['prepareToRecordAsync', 'stop'])('releases the microphone when %s fails', async (methodName) => {
    recorder[methodName].mockRejectedValueOnce(new Error('Microphone in use'));

    await expect(recordVoice()).rejects.toThrow('Microphone in use');

    expect(recorder.release).toHaveBeenCalledTimes(1);
  });
});

describe('the audio session', () => {
  it('is deactivated after a recording', async () => {
    await recordVoice();

    expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
  });

  it('allows recording only while recording', async () => {
    await recordVoice();

    (await createNativeAudioPlayer(recorder.uri, listener)).release();

    expect(setAudioModeAsync.mock.calls).toMatchObject([[{ allowsRecording: true }], [{ allowsRecording: false }]]);
  });

  it('stays active when a player is released during a recording', async () => {
    const audioPlayer = await createNativeAudioPlayer(recorder.uri, listener);
    const recording = await nativeRecorder.startRecording();

    audioPlayer.release();

    expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
    await recording.stop();
  });
});

describe('the automatic screen lock', () => {
  it('is disabled during a recording', async () => {
    await recordVoice();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
  });

  it('is enabled after a recording', async () => {
    await recordVoice();

    expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
  });

  it.each([
    ['disabled', 'play', activateKeepAwakeAsync],
    ['enabled', 'pause', deactivateKeepAwake],
  ])('is %s by %s', async (_description, methodName, expectedFunction) => {
    const audioPlayer = await createNativeAudioPlayer(recorder.uri, listener);

    audioPlayer[methodName]();

    expect(expectedFunction).toHaveBeenCalledWith('playback');
    audioPlayer.release();
  });
});

describe('createNativeAudioPlayer', () => {
  it.each([
    [{ isLoaded: true, playing: true }, 'onProgress'],
    [{ isLoaded: true, didJustFinish: true }, 'onFinish'],
    [{ error: 'Unsupported format' }, 'onError'],
  ])('reports the status %j through %s', async (status, callbackName) => {
    const audioPlayer = await createNativeAudioPlayer(recorder.uri, listener);
    const [, emitStatus] = player.addListener.mock.lastCall;

    emitStatus(status);

    audioPlayer.release();
    expect(listener[callbackName]).toHaveBeenCalledTimes(1);
  });
});
