import { Clock } from 'lucide-react';
import type { ReactElement } from 'react';
import { MessageText } from '../../../ui/message-text';
import type { OutboxEntry } from '../../chat/chat-state';
import { useChat } from '../chat-context';
import { FileSummary } from './attachment';

export function OutboxBubble({ entry }: { entry: OutboxEntry }): ReactElement {
  const { texts, outbox } = useChat();
  const { clientId, content, failure } = entry;
  const canResend = failure === 'rate_limited' || failure === 'rejected';

  return (
    <>
      <div className="bubble" data-own data-failed={failure !== null}>
        {content.kind === 'text' ? (
          <MessageText text={content.body} />
        ) : (
          <FileSummary fileName={content.file.name} sizeBytes={content.file.size} />
        )}
        {failure === null && (
          <div className="bubble-details">
            <Clock size={13} role="img" aria-label={texts.status.sending} />
          </div>
        )}
      </div>
      {failure !== null && (
        <div className="send-failure">
          {texts.failure[failure]}
          {canResend && <button onClick={() => outbox.resendEntry(clientId)}>{texts.resend}</button>}
          <button onClick={() => outbox.removeEntry(clientId)}>{texts.remove}</button>
        </div>
      )}
    </>
  );
}
