import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/display/icon';
import { Spinner } from '../../../ui/feedback/spinner';
import type { AttachmentProps } from './attachment-props';
import { AudioAttachment } from './audio-attachment';
import { DocumentAttachment } from './document-attachment';
import { FileRow } from './file-row';
import { VisualAttachment } from './visual-attachment';
import { isVisualKind, VisualFrame } from './visual-frame';

const PLACEHOLDER_SOURCE = { kind: 'image', width: null, height: null } as const;

/** The part of a bubble that shows one stored attachment. It must be keyed by `media.id`. */
export function AttachmentContent(props: AttachmentProps): ReactNode {
  const { kind, state } = props.media;
  if (state !== 'ready') {
    return <AttachmentPlaceholder {...props} />;
  }
  if (isVisualKind(kind)) {
    return <VisualAttachment {...props} />;
  }
  return kind === 'document' ? <DocumentAttachment {...props} /> : <AudioAttachment {...props} />;
}

/** For a file that the server is still copying from the provider, or could not copy. */
function AttachmentPlaceholder({ media, isOutbound, footer }: AttachmentProps): ReactNode {
  const { t } = useTranslation('media');
  const isDownloading = media.state === 'downloading';
  const isVisual = isVisualKind(media.kind);
  const kindLabel = t(`kinds.${media.kind}`, { ns: 'conversation' });
  const stateLabel = t(isDownloading ? 'transfer.downloading' : 'transfer.unavailable');
  const color = isVisual ? 'onAccent' : 'textSecondary';
  const icon = isDownloading ? <Spinner color={color} /> : <Icon icon={CloudOff} color={color} />;

  if (isVisual) {
    return (
      <VisualFrame source={PLACEHOLDER_SOURCE} imageUri={null} badge={`${kindLabel} · ${stateLabel}`}>
        {icon}
      </VisualFrame>
    );
  }
  const title = media.kind === 'document' ? media.fileName : kindLabel;
  return <FileRow icon={icon} title={title} description={stateLabel} isOutbound={isOutbound} footer={footer} />;
}
