import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import { formatDuration } from '../../../i18n/date-formats';
import { Pressable } from '../../../ui/controls/pressable';
import { Icon } from '../../../ui/display/icon';
import { getCacheKey, type MediaVariant } from '../downloads/download-media';
import { useMediaFile } from '../downloads/use-media-file';
import { useMediaContext } from '../media-context';
import type { AttachmentProps } from './attachment-props';
import { VisualFrame } from './visual-frame';

export function VisualAttachment(props: AttachmentProps): ReactNode {
  return props.media.kind === 'video' ? <VideoAttachment {...props} /> : <ImageAttachment {...props} />;
}

function ImageAttachment({ media, attribution, onLongPress }: AttachmentProps): ReactNode {
  const { t } = useTranslation('media');
  const { files } = useDevice().media;
  const { openMediaScreen } = useMediaContext();
  // A photo that this phone sent is already cached, and the thumbnail of a sticker is not animated.
  const [variant] = useState((): MediaVariant => {
    const isOriginalCached = files.getCachedUri(getCacheKey(media.id, 'original')) !== null;
    return isOriginalCached || media.kind === 'sticker' || media.thumbnailUrl === null ? 'original' : 'thumbnail';
  });
  const { uri, hasFailed, requestUri } = useMediaFile(media, { variant, shouldPreload: true });

  return (
    <Pressable
      aria-label={t(`kinds.${media.kind}`, { ns: 'conversation' })}
      onPress={hasFailed ? () => void requestUri() : () => openMediaScreen({ type: 'viewer', media, attribution })}
      onLongPress={onLongPress}
    >
      <VisualFrame source={media} imageUri={uri} badge={hasFailed ? t('transfer.tapToRetry') : null}>
        {hasFailed && <Icon icon={RotateCw} color="onAccent" />}
      </VisualFrame>
    </Pressable>
  );
}

function VideoAttachment({ media, attribution, onLongPress }: AttachmentProps): ReactNode {
  const { t } = useTranslation('media');
  const { openMediaScreen } = useMediaContext();
  const poster = useMediaFile(media, { variant: 'thumbnail', shouldPreload: media.thumbnailUrl !== null });
  const duration = media.durationSec === null ? null : formatDuration(media.durationSec);

  return (
    <Pressable
      aria-label={t('kinds.video', { ns: 'conversation' })}
      onPress={() => openMediaScreen({ type: 'viewer', media, attribution })}
      onLongPress={onLongPress}
    >
      <VisualFrame source={media} imageUri={poster.uri} badge={duration}>
        <Icon icon={Play} size={20} color="onAccent" isFilled />
      </VisualFrame>
    </Pressable>
  );
}
