import { MAX_WAVEFORM_AMPLITUDE } from '@inbox/domain';
import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { acquireAudioSession, releaseAudioSession } from './audio-session';
import { setKeepAwake } from './keep-awake';
import type { RecordedFile, Recorder, RecordingStatus } from './media-device';

const SILENCE_DECIBELS = -50;

/** `LOW_QUALITY` would record AMR in 3GP on Android. */
const preset = RecordingPresets.HIGH_QUALITY;
/** The native constructor reads the platform's options from the top level. */
const RECORDING_OPTIONS = {
  ...preset,
  ...(Platform.OS === 'ios' ? preset.ios : preset.android),
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export const nativeRecorder: Recorder = {
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  async startRecording() {
    await acquireAudioSession('recording');
    try {
      const recorder = await startRecorder();
      return { getStatus: () => getStatus(recorder), stop: () => stopRecorder(recorder) };
    } catch (error) {
      await releaseAudioSession();
      throw error;
    }
  },
};

async function startRecorder(): Promise<AudioRecorder> {
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    setKeepAwake('recording', true);
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

function getStatus(recorder: AudioRecorder): RecordingStatus {
  const { isRecording, durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
  const loudness = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
  return { isRecording, durationMs: durationMillis, amplitude: Math.round(loudness * MAX_WAVEFORM_AMPLITUDE) };
}

async function stopRecorder(recorder: AudioRecorder): Promise<RecordedFile> {
  try {
    await recorder.stop();
    const { uri } = recorder;
    if (uri === null) {
      throw new Error('The recorder stopped without a file: uri=null');
    }
    return { uri, fileName: 'voice.m4a', mime: 'audio/mp4', sizeBytes: new File(uri).size };
  } finally {
    setKeepAwake('recording', false);
    recorder.release();
    await releaseAudioSession();
  }
}
