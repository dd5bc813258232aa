import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import type { TemporaryAttachment } from '../../../device/media/media-device';
import { useAppDispatch } from '../../../store/hooks';
import { useToast } from '../../../ui/feedback/toast';
import { sendAttachment } from '../composer/send-attachment';
import { useMediaContext, type MessageTarget } from '../media-context';
import {
  startRecordingSession,
  type RecordingProgress,
  type RecordingSession,
  type StopReason,
} from './recording-session';

type RecorderState =
  | { phase: 'idle' | 'held' | 'locked' | 'denied' }
  | { phase: 'review'; attachment: TemporaryAttachment; stopReason: StopReason | null };

export interface VoiceRecorderControls {
  state: RecorderState;
  /** Null until the microphone delivers its first sample. */
  progress: RecordingProgress | null;
  startRecording: (phase: 'held' | 'locked') => void;
  lockRecording: () => void;
  reviewRecording: (stopReason: StopReason | null) => Promise<void>;
  sendRecording: () => Promise<void>;
  discardRecording: () => Promise<void>;
}

export function useVoiceRecorder(target: MessageTarget): VoiceRecorderControls {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { recorder } = useDevice().media;
  const { voicePlayback } = useMediaContext();
  const isFocused = useIsFocused();
  const [state, setState] = useState<RecorderState>({ phase: 'idle' });
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  // A promise, because the user can release the button before the microphone has started.
  const sessionRef = useRef<Promise<RecordingSession | null>>(null);

  async function openSession(): Promise<RecordingSession | null> {
    try {
      if (await recorder.hasPermission()) {
        const onStopRequired = (stopReason: StopReason): void => void reviewRecording(stopReason);
        return await startRecordingSession(recorder, { onProgress: setProgress, onStopRequired });
      }
      // The system prompt ends the touch, so recording starts with the next one.
      const isGranted = await recorder.requestPermission();
      setState({ phase: isGranted ? 'idle' : 'denied' });
    } catch {
      resetWithMessage(t('recorder.failed'));
    }
    sessionRef.current = null;
    return null;
  }

  /** Resolves to null, with the recorder reset, when there is nothing to send. */
  async function closeSession({ isDiscarded = false } = {}): Promise<TemporaryAttachment | null> {
    const sessionPromise = sessionRef.current;
    sessionRef.current = null;
    try {
      const session = await sessionPromise;
      if (session === null) {
        return null;
      }
      const attachment = await session.stop();
      if (attachment === null && !isDiscarded) {
        resetWithMessage(t('recorder.tooShort'));
      }
      return attachment;
    } catch {
      resetWithMessage(t('recorder.failed'));
      return null;
    }
  }

  function resetWithMessage(message: string): void {
    setState({ phase: 'idle' });
    showToast({ message });
  }

  function startRecording(phase: 'held' | 'locked'): void {
    if (sessionRef.current === null) {
      voicePlayback.stop();
      setProgress(null);
      setState({ phase });
      sessionRef.current = openSession();
    }
  }

  function lockRecording(): void {
    setState((currentState) => (currentState.phase === 'held' ? { phase: 'locked' } : currentState));
  }

  async function reviewRecording(stopReason: StopReason | null): Promise<void> {
    const attachment = await closeSession();
    if (attachment !== null) {
      setState({ phase: 'review', attachment, stopReason });
    }
  }

  async function sendRecording(): Promise<void> {
    const attachment = state.phase === 'review' ? state.attachment : await closeSession();
    if (attachment === null) {
      return;
    }
    voicePlayback.stop();
    setState({ phase: 'idle' });
    try {
      await dispatch(sendAttachment(target, attachment));
      target.onSent();
    } catch {
      setState({ phase: 'review', attachment, stopReason: null });
      showToast({ message: t('saveFailed') });
    }
  }

  async function discardRecording(): Promise<void> {
    voicePlayback.stop();
    setState({ phase: 'idle' });
    await closeSession({ isDiscarded: true });
  }

  // Releases the microphone when another screen covers the conversation, and on unmount.
  const interruptRecording = useEffectEvent(() => void reviewRecording('interruption'));
  useEffect(() => () => interruptRecording(), [isFocused]);

  return { state, progress, startRecording, lockRecording, reviewRecording, sendRecording, discardRecording };
}
