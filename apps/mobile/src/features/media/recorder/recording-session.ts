import { createWaveform, MAX_VOICE_DURATION_SEC } from '@inbox/domain';
import { millisecondsInSecond } from 'date-fns/constants';
import { AppState } from 'react-native';
import type { Recorder, TemporaryAttachment } from '../../../device/media/media-device';

const SAMPLE_INTERVAL_MS = 100;
/** A shorter recording is an accidental tap. */
const MIN_DURATION_SEC = 0.7;

export type StopReason = 'limit' | 'interruption';

export interface RecordingProgress {
  durationSec: number;
  amplitudes: number[];
}

interface SessionListener {
  onProgress: (progress: RecordingProgress) => void;
  /** The recording cannot continue. The listener must call `stop`. */
  onStopRequired: (reason: StopReason) => void;
}

export interface RecordingSession {
  /** Releases the microphone. Resolves to null when the recording is too short to send. */
  stop: () => Promise<TemporaryAttachment | null>;
}

export async function startRecordingSession(recorder: Recorder, listener: SessionListener): Promise<RecordingSession> {
  const recording = await recorder.startRecording();
  let progress: RecordingProgress = { durationSec: 0, amplitudes: [] };

  const timer = setInterval(() => {
    const { isRecording, durationMs, amplitude } = recording.getStatus();
    // iOS reports a duration of zero once the system has stopped the recorder.
    const durationSec = Math.max(progress.durationSec, durationMs / millisecondsInSecond);
    progress = { durationSec, amplitudes: [...progress.amplitudes, amplitude] };
    listener.onProgress(progress);

    if (durationSec >= MAX_VOICE_DURATION_SEC) {
      listener.onStopRequired('limit');
    } else if (!isRecording) {
      listener.onStopRequired('interruption');
    }
  }, SAMPLE_INTERVAL_MS);

  // Timers stop in the background, and the native recorder would resume by itself in the foreground.
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') {
      listener.onStopRequired('interruption');
    }
  });

  return {
    async stop() {
      clearInterval(timer);
      appStateSubscription.remove();
      const file = await recording.stop();
      if (progress.durationSec < MIN_DURATION_SEC) {
        return null;
      }
      const durationSec = Math.round(progress.durationSec);
      const waveform = createWaveform(progress.amplitudes);
      return { ...file, kind: 'voice', durationSec, waveform, width: null, height: null };
    },
  };
}
