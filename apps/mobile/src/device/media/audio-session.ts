import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

let referenceCount = 0;

/** Pauses other apps' audio until the matching `releaseAudioSession` call. */
export async function acquireAudioSession(purpose: 'playback' | 'recording'): Promise<void> {
  referenceCount += 1;
  try {
    await setAudioModeAsync({
      allowsRecording: purpose === 'recording',
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    // After a deactivation, Android ignores `play` until this call.
    await setIsAudioActiveAsync(true);
  } catch (error) {
    await releaseAudioSession();
    throw error;
  }
}

export async function releaseAudioSession(): Promise<void> {
  referenceCount -= 1;
  if (referenceCount === 0) {
    // iOS refuses the deactivation during a call or while a video plays, which then owns the session.
    await setIsAudioActiveAsync(false).catch(() => undefined);
  }
}
