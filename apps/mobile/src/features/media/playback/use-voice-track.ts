import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../ui/feedback/toast';
import { useMediaContext } from '../media-context';

interface VoiceSource {
  trackId: string;
  durationSec: number | null;
  requestUri: () => Promise<string | null>;
}

export interface VoiceTrack {
  isPlaying: boolean;
  /** Null until playback starts. */
  positionSec: number | null;
  durationSec: number;
  togglePlayback: () => void;
  seekTo: (positionSec: number) => void;
}

export function useVoiceTrack(source: VoiceSource): VoiceTrack {
  const { t } = useTranslation('media');
  const showToast = useToast();
  const { voicePlayback } = useMediaContext();
  const { trackId, requestUri } = source;
  const state = useSyncExternalStore(voicePlayback.subscribe, () => voicePlayback.getTrackState(trackId));
  const durationSec = state && state.durationSec > 0 ? state.durationSec : (source.durationSec ?? 0);

  function startPlayback(startPositionSec: number): void {
    const onError = (): void => showToast({ message: t('playback.failed') });
    void voicePlayback.playTrack({ trackId, requestUri, startPositionSec, onError });
  }

  function togglePlayback(): void {
    if (state === null) {
      startPlayback(0);
    } else {
      voicePlayback.setPlaying(!state.isPlaying);
    }
  }

  function seekTo(requestedPositionSec: number): void {
    const positionSec = Math.min(Math.max(requestedPositionSec, 0), durationSec);
    if (state === null) {
      startPlayback(positionSec);
    } else {
      voicePlayback.seekTo(positionSec);
    }
  }

  return {
    isPlaying: state?.isPlaying ?? false,
    positionSec: state?.positionSec ?? null,
    durationSec,
    togglePlayback,
    seekTo,
  };
}
