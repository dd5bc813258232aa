import type { VisitorAttachment } from '@inbox/domain';
import { FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatFileSize } from '../../../i18n/formats';
import { useChat } from '../chat-context';

export function Attachment({ attachment }: { attachment: VisitorAttachment }): ReactElement {
  const { kind, url, thumbnailUrl, fileName, sizeBytes } = attachment;
  const dimensions = { width: attachment.width ?? undefined, height: attachment.height ?? undefined };
  switch (kind) {
    case 'video':
      return <video {...dimensions} src={url} poster={thumbnailUrl ?? undefined} preload="none" controls playsInline />;
    case 'voice':
      return <audio src={url} preload="metadata" controls />;
    default:
      return (
        <a className="attachment-link" href={url} target="_blank" rel="noreferrer">
          {kind === 'image' ? (
            <img {...dimensions} src={thumbnailUrl ?? url} alt={fileName} />
          ) : (
            <FileSummary fileName={fileName} sizeBytes={sizeBytes} />
          )}
        </a>
      );
  }
}

export function FileSummary({ fileName, sizeBytes }: Pick<VisitorAttachment, 'fileName' | 'sizeBytes'>): ReactElement {
  const { language } = useChat();
  return (
    <span className="file">
      <span className="file-icon">
        <FileText size={20} />
      </span>
      <span>
        <bdi>{fileName}</bdi>
        <small>{formatFileSize(sizeBytes, language)}</small>
      </span>
    </span>
  );
}
