import { createAudioPlayer } from 'expo-audio';
import { acquireAudioSession, releaseAudioSession } from './audio-session';
import { setKeepAwake } from './keep-awake';
import type { AudioPlayer, PlaybackListener } from './media-device';

const PROGRESS_INTERVAL_MS = 100;

export async function createNativeAudioPlayer(uri: string, listener: PlaybackListener): Promise<AudioPlayer> {
  await acquireAudioSession('playback');
  // By default iOS deactivates the session 100 ms after `pause`, which would stop a recording that has just started.
  const player = createAudioPlayer({ uri }, { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true });

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      listener.onError();
    } else if (status.didJustFinish) {
      listener.onFinish();
    } else if (status.isLoaded && !status.isBuffering) {
      listener.onProgress({ isPlaying: status.playing, positionSec: status.currentTime, durationSec: status.duration });
    }
  });

  return {
    play() {
      player.play();
      setKeepAwake('playback', true);
    },
    pause() {
      player.pause();
      setKeepAwake('playback', false);
    },
    seekTo: (positionSec) => void player.seekTo(positionSec),
    setRate: (rate) => player.setPlaybackRate(rate),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      setKeepAwake('playback', false);
      void releaseAudioSession();
    },
  };
}
