import { size } from '@inbox/design-tokens';
import Video from 'lucide-react-native/icons/video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device/device';
import type { StoredAttachment } from '../../../device/media/media-device';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { getAttachment, type OutboxEntry } from '../../../store/outbox/outbox-entry';
import { selectUploadProgress } from '../../../store/outbox/outbox-slice';
import { cancelOutboxEntry } from '../../../store/outbox/outbox-thunks';
import { Pressable } from '../../../ui/controls/pressable';
import { Circle } from '../../../ui/display/circle';
import { Icon } from '../../../ui/display/icon';
import { FileIcon } from '../file-icon';
import { formatTransferProgress, formatTypeAndSize } from '../file-sizes';
import { PlayButton } from '../playback/playback-buttons';
import { useVoiceTrack } from '../playback/use-voice-track';
import type { AttachmentProps } from './attachment-props';
import { CancelRing } from './cancel-ring';
import { FileRow } from './file-row';
import { isVisualKind, OVERLAY_CIRCLE_SIZE, VisualFrame } from './visual-frame';
import { VoiceContent } from './voice-content';

interface UploadingAttachmentProps extends Pick<AttachmentProps, 'onLongPress' | 'footer'> {
  entry: OutboxEntry;
}

interface LocalContentProps {
  attachment: StoredAttachment;
  /** Both are null once the upload has finished or failed. */
  cancelButton: ReactNode;
  progressLabel: string | null;
  footer: ReactNode;
}

const CONTENT_BY_KIND = { image: LocalImage, video: LocalVideo, document: LocalDocument, voice: LocalVoice };
const OVERLAY_RING_PROPS = { size: OVERLAY_CIRCLE_SIZE, color: 'onAccent' } as const;

/** The part of a bubble that shows the attachment of an outbox entry. */
export function UploadingAttachment({ entry, onLongPress, footer }: UploadingAttachmentProps): ReactNode {
  const { t } = useTranslation('media');
  const dispatch = useAppDispatch();
  const progress = useAppSelector((state) => selectUploadProgress(state, entry.clientId));
  const attachment = getAttachment(entry.message);
  if (attachment === undefined) {
    return null;
  }

  const Content = CONTENT_BY_KIND[attachment.kind];
  if (entry.status !== 'queued' || entry.mediaId !== null) {
    return <Content attachment={attachment} cancelButton={null} progressLabel={null} footer={footer} />;
  }

  const progressLabel =
    progress === undefined ? t('transfer.waiting') : formatTransferProgress(t, progress, attachment.sizeBytes);
  const cancelButton = (
    <Pressable
      aria-label={t('transfer.cancelUpload')}
      onPress={() => dispatch(cancelOutboxEntry(entry.clientId))}
      onLongPress={onLongPress}
    >
      <Circle size={size.touchTarget}>
        <CancelRing progress={progress ?? 0} {...(isVisualKind(attachment.kind) && OVERLAY_RING_PROPS)} />
      </Circle>
    </Pressable>
  );
  return <Content attachment={attachment} cancelButton={cancelButton} progressLabel={progressLabel} footer={footer} />;
}

function LocalImage({ attachment, cancelButton, progressLabel }: LocalContentProps): ReactNode {
  const { files } = useDevice().media;
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    void files.getAttachmentUri(attachment.fileKey).then(setUri);
  }, [files, attachment.fileKey]);

  return (
    <VisualFrame source={attachment} imageUri={uri} badge={progressLabel}>
      {cancelButton}
    </VisualFrame>
  );
}

function LocalVideo({ attachment, cancelButton, progressLabel }: LocalContentProps): ReactNode {
  const { t } = useTranslation('media');
  return (
    <VisualFrame source={attachment} imageUri={null} badge={progressLabel ?? formatTypeAndSize(t, attachment)}>
      {cancelButton ?? <Icon icon={Video} color="onAccent" />}
    </VisualFrame>
  );
}

function LocalDocument({ attachment, cancelButton, progressLabel, footer }: LocalContentProps): ReactNode {
  const { t } = useTranslation('media');
  return (
    <FileRow
      isOutbound
      icon={cancelButton ?? <FileIcon mime={attachment.mime} />}
      title={attachment.fileName}
      description={progressLabel ?? formatTypeAndSize(t, attachment)}
      footer={footer}
    />
  );
}

function LocalVoice({ attachment, cancelButton, footer }: LocalContentProps): ReactNode {
  const { files } = useDevice().media;
  const { fileKey, durationSec, waveform } = attachment;
  const track = useVoiceTrack({ trackId: fileKey, durationSec, requestUri: () => files.getAttachmentUri(fileKey) });
  const control = cancelButton ?? <PlayButton track={track} />;
  return <VoiceContent track={track} waveform={waveform} control={control} footer={footer} />;
}
