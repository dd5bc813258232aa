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
  /** Resolves to null when the file is not available. */
  requestUri: () => Promise<string | null>;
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

  /** The track is current while its file downloads, so `stop` also cancels a playback that has not started. */
  async playTrack(track: Track): Promise<void> {
    this.stop();
    this.track = track;
    this.setState({ trackId: track.trackId, isPlaying: true, positionSec: track.startPositionSec, durationSec: 0 });
    await this.startPlayer(track).catch(() => this.handleError(track));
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

  private async startPlayer(track: Track): Promise<void> {
    const uri = await track.requestUri();
    if (this.track !== track) {
      return;
    }
    if (uri === null) {
      this.stop();
      return;
    }

    const player = await this.mediaDevice.createAudioPlayer(uri, {
      onProgress: (progress) => this.updateState(progress),
      onFinish: () => this.stop(),
      onError: () => this.handleError(track),
    });
    if (this.track !== track || this.state === null) {
      player.release();
      return;
    }
    const { positionSec, isPlaying } = this.state;
    this.player = player;
    player.setRate(this.rate);
    player.seekTo(positionSec);
    if (isPlaying) {
      player.play();
    }
  }

  private handleError(track: Track): void {
    if (this.track === track) {
      this.stop();
      track.onError();
    }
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
