import type { AudioPlayer, MediaDevice } from '../../../device/media/media-device';

const NORMAL_RATE = 1;
const PLAYBACK_RATES = [NORMAL_RATE, 1.5, 2];

export interface TrackState {
  trackId: string;
  isPlaying: boolean;
  positionSec: number;
  /** Zero until the player has read the file. */
  durationSec: number;
}

interface Track {
  trackId: string;
  uri: string;
  startPositionSec: number;
  onError: () => void;
}

/** Plays one track at a time. Components read it through `useSyncExternalStore`. */
export class VoicePlayback {
  private readonly listeners = new Set<() => void>();
  private track: Track | null = null;
  private player: AudioPlayer | null = null;
  private state: TrackState | null = null;
  private rate = NORMAL_RATE;

  constructor(private readonly mediaDevice: MediaDevice) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getRate = (): number => this.rate;

  /** Returns null unless `trackId` is playing or paused. */
  getTrackState(trackId: string): TrackState | null {
    return this.state?.trackId === trackId ? this.state : null;
  }

  async playTrack(track: Track): Promise<void> {
    this.stop();
    this.track = track;
    this.setState({ trackId: track.trackId, isPlaying: true, positionSec: track.startPositionSec, durationSec: 0 });

    const onError = (): void => {
      this.stop();
      track.onError();
    };
    try {
      const player = await this.mediaDevice.createAudioPlayer(track.uri, {
        onProgress: (progress) => this.updateState(progress),
        onFinish: () => this.stop(),
        onError,
      });
      if (this.track !== track) {
        player.release();
        return;
      }
      this.player = player;
      player.setRate(this.rate);
      player.seekTo(track.startPositionSec);
      player.play();
    } catch {
      onError();
    }
  }

  setPlaying(isPlaying: boolean): void {
    if (isPlaying) {
      this.player?.play();
    } else {
      this.player?.pause();
    }
    this.updateState({ isPlaying });
  }

  seekTo(positionSec: number): void {
    this.player?.seekTo(positionSec);
    this.updateState({ positionSec });
  }

  /** The rate also applies to later tracks. */
  selectNextRate(): void {
    this.rate = PLAYBACK_RATES.find((rate) => rate > this.rate) ?? NORMAL_RATE;
    this.player?.setRate(this.rate);
    this.notifyListeners();
  }

  stop(): void {
    this.player?.release();
    this.player = null;
    this.track = null;
    this.setState(null);
  }

  private updateState(changes: Partial<TrackState>): void {
    this.setState(this.state && { ...this.state, ...changes });
  }

  private setState(state: TrackState | null): void {
    this.state = state;
    this.notifyListeners();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }
}
