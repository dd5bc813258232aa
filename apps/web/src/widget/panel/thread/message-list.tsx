import type { VisitorMessage } from '@inbox/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { LoaderCircle } from 'lucide-react';
import { Fragment, useEffect, useRef, type ReactElement } from 'react';
import { formatDay } from '../../../i18n/formats';
import { selectLastReplySequence } from '../../chat/chat-state';
import { useChat, useChatState } from '../chat-context';
import { MessageBubble } from './message-bubble';
import { OutboxBubble } from './outbox-bubble';

export function MessageList(): ReactElement {
  const { texts, language, connection, outbox } = useChat();
  const state = useChatState();
  const scrollContainer = useRef<HTMLDivElement>(null);
  const { messages } = state;
  const newestClientId = state.outbox.at(-1)?.clientId;
  // A reply shows that the messages before it were read, also where only the bot read them.
  const readSequence = Math.max(state.staffReadSequence, selectLastReplySequence(state));
  const choices = state.outbox.some(({ failure }) => failure === null) ? [] : (messages.at(-1)?.choices ?? []);

  useEffect(() => {
    if (newestClientId !== undefined) {
      // In a reversed column, offset 0 is the bottom.
      scrollContainer.current?.scrollTo({ top: 0 });
    }
  }, [newestClientId]);

  function sendChoice(body: string): void {
    outbox.enqueueMessage({ kind: 'text', body });
    // The button is about to be removed, which would move the focus out of the panel.
    scrollContainer.current?.focus();
  }

  return (
    <div ref={scrollContainer} className="thread" role="log" aria-label={texts.conversation} tabIndex={0}>
      {state.connection === 'loading' && <LoaderCircle className="spinner" role="img" aria-label={texts.loading} />}
      <div className="thread-content">
        {state.nextCursor !== null && (
          <button className="choice load-older" onClick={() => void connection.loadOlderMessages()}>
            {texts.loadOlder}
          </button>
        )}
        {messages.map((message, messageIndex) => (
          <Fragment key={message.id}>
            {needsDayLabel(message, messages[messageIndex - 1]) && (
              <div className="day-label">{formatDay(message.createdAt, language)}</div>
            )}
            <MessageBubble message={message} isRead={message.sequence <= readSequence} />
          </Fragment>
        ))}
        {choices.length > 0 && (
          <div className="choices">
            {choices.map((label) => (
              <button key={label} className="choice" dir="auto" onClick={() => sendChoice(label)}>
                {label}
              </button>
            ))}
          </div>
        )}
        {state.outbox.map((entry) => (
          <OutboxBubble key={entry.clientId} entry={entry} />
        ))}
        {state.isStaffTyping && (
          <div className="bubble typing" role="img" aria-label={texts.typing}>
            <span />
            <span />
            <span />
          </div>
        )}
      </div>
    </div>
  );
}

/** A conversation that started today has no label. */
function needsDayLabel(message: VisitorMessage, previousMessage: VisitorMessage | undefined): boolean {
  return !isSameDay(message.createdAt, previousMessage?.createdAt ?? new Date());
}
