import type { ReactNode } from 'react';
import { useMediaFile } from '../downloads/use-media-file';
import { PlayButton } from '../playback/playback-buttons';
import { useVoiceTrack } from '../playback/use-voice-track';
import type { AttachmentProps } from './attachment-props';
import { VoiceContent } from './voice-content';

export function AudioAttachment({ media, footer }: AttachmentProps): ReactNode {
  const isVoice = media.kind === 'voice';
  // A voice message is small, so it is loaded ahead and plays at once. An audio file can be long.
  const { progress, requestUri } = useMediaFile(media, { shouldPreload: isVoice });
  const track = useVoiceTrack({ trackId: media.id, durationSec: media.durationSec, requestUri });

  return (
    <VoiceContent
      track={track}
      waveform={media.waveform}
      control={<PlayButton track={track} isLoading={progress !== null} />}
      title={isVoice ? undefined : media.fileName}
      footer={footer}
    />
  );
}
