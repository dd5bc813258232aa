import type { VisitorMessage } from '@inbox/domain';
import { Check, CheckCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { formatTime } from '../../../i18n/formats';
import { MessageText } from '../../../ui/message-text';
import { useChat } from '../chat-context';
import { Attachment } from './attachment';

interface MessageBubbleProps {
  message: VisitorMessage;
  isRead: boolean;
}

export function MessageBubble({ message, isRead }: MessageBubbleProps): ReactElement {
  const { texts, language } = useChat();
  const { sender, quote, attachment, body } = message;
  const isOwn = sender === 'visitor';
  const senderName = sender === 'bot' ? texts.bot : message.senderName;
  const status = isRead ? 'read' : 'delivered';
  const StatusIcon = isRead ? CheckCheck : Check;

  return (
    <div className="bubble" data-own={isOwn}>
      {quote && (
        <blockquote>
          <MessageText text={quote.body ?? texts.attachment} />
        </blockquote>
      )}
      {attachment && <Attachment attachment={attachment} />}
      {body && <MessageText text={body} />}
      <div className="bubble-details">
        {senderName && <bdi className="bubble-detail">{senderName}</bdi>}
        {message.isEdited && <span className="bubble-detail">{texts.edited}</span>}
        <time className="bubble-detail" dateTime={message.createdAt}>
          {formatTime(message.createdAt, language)}
        </time>
        {isOwn && <StatusIcon size={15} data-status={status} role="img" aria-label={texts.status[status]} />}
      </div>
    </div>
  );
}
