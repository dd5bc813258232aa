import type { AudioPlayer, PlaybackListener, VideoPlayerProps } from '@inbox/mobile/src/device/media/media-device';
import type { ReactNode } from 'react';

export function createBrowserAudioPlayer(uri: string, listener: PlaybackListener): Promise<AudioPlayer> {
  const audio = new Audio(uri);
  const listenerController = new AbortController();
  const { signal } = listenerController;

  function reportProgress(): void {
    const durationSec = Number.isFinite(audio.duration) ? audio.duration : 0;
    listener.onProgress({ isPlaying: !audio.paused, positionSec: audio.currentTime, durationSec });
  }
  audio.addEventListener('timeupdate', reportProgress, { signal });
  audio.addEventListener('ended', () => listener.onFinish(), { signal });
  audio.addEventListener('error', () => listener.onError(), { signal });

  return Promise.resolve({
    // `play` also rejects when `pause` interrupts it. A decoding failure fires the `error` event.
    play: () => void audio.play().catch(() => undefined),
    pause: () => audio.pause(),
    seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    setRate(rate) {
      audio.playbackRate = rate;
    },
    release() {
      listenerController.abort();
      audio.pause();
    },
  });
}

export function BrowserVideoPlayer({ uri, shouldAutoplay, onError }: VideoPlayerProps): ReactNode {
  const style = { position: 'absolute', width: '100%', height: '100%' } as const;
  return <video src={uri} autoPlay={shouldAutoplay} controls playsInline onError={onError} style={style} />;
}
