import { channelCapabilities, detectTextDirection } from '@inbox/domain';
import { ArrowUp, Paperclip } from 'lucide-react';
import { useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import type { OutboxContent } from '../chat/chat-state';
import { useChat } from './chat-context';
import { useTypingSignal } from './use-typing-signal';

interface ComposerProps {
  /** Returns false when the message was not queued, so that the draft is kept. */
  trySendMessage: (content: OutboxContent) => boolean;
}

export function Composer({ trySendMessage }: ComposerProps): ReactElement {
  const { texts, storage } = useChat();
  const signalTyping = useTypingSignal();
  const textInput = useRef<HTMLTextAreaElement>(null);
  const fileInput = useRef<HTMLInputElement>(null);
  const [draft, setDraft] = useState(() => storage.getItem('draft') ?? '');
  const body = draft.trim();
  const isTooLong = body.length > channelCapabilities.webchat.maxTextLength;

  function changeDraft(text: string): void {
    setDraft(text);
    storage.setItem('draft', text);
    signalTyping(text !== '');
  }

  function sendDraft(): void {
    if (body !== '' && !isTooLong && trySendMessage({ kind: 'text', body })) {
      changeDraft('');
    }
    textInput.current?.focus();
  }

  function sendFiles(files: FileList | null): void {
    for (const file of files ?? []) {
      trySendMessage({ kind: 'file', file });
    }
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing) {
      event.preventDefault();
      sendDraft();
    }
  }

  return (
    <div className="composer">
      {isTooLong && (
        <div className="field-error" role="alert">
          {texts.tooLong}
        </div>
      )}
      <div className="composer-field">
        <textarea
          ref={textInput}
          autoFocus
          rows={1}
          enterKeyHint="send"
          dir={detectTextDirection(draft) ?? undefined}
          aria-label={texts.composer}
          placeholder={texts.composer}
          value={draft}
          onChange={({ target }) => changeDraft(target.value)}
          onKeyDown={handleKeyDown}
        />
        <button className="icon-button" aria-label={texts.attach} onClick={() => fileInput.current?.click()}>
          <Paperclip size={20} />
        </button>
        <input
          ref={fileInput}
          type="file"
          hidden
          multiple
          onChange={({ target }) => {
            sendFiles(target.files);
            target.value = '';
          }}
        />
      </div>
      <button className="icon-button send-button" aria-label={texts.send} onClick={sendDraft}>
        <ArrowUp size={22} />
      </button>
    </div>
  );
}
