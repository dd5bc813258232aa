import { getInitials } from '@inbox/domain';
import { X } from 'lucide-react';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { selectUnreadCount, type OutboxContent } from '../chat/chat-state';
import type { PanelOptions } from '../widget-contract';
import { useChat, useChatState } from './chat-context';
import { Composer } from './composer';
import { MessageList } from './thread/message-list';
import { useProfileForm } from './use-profile-form';
import { useUnsentFileWarning } from './use-unsent-file-warning';
import { Welcome } from './welcome';

interface ChatPanelProps extends Pick<PanelOptions, 'onClose' | 'onUnreadCountChange'> {
  isOpen: boolean;
}

export function ChatPanel({ isOpen, onClose, onUnreadCountChange }: ChatPanelProps): ReactElement | null {
  const { businessName, texts, connection, outbox } = useChat();
  const state = useChatState();
  const profileForm = useProfileForm();
  const isPageVisible = useSyncExternalStore(subscribeToVisibility, () => !document.hidden);
  const unreadCount = selectUnreadCount(state);
  const isReading = isOpen && isPageVisible;
  const isNewChat = state.connection === 'online' && state.messages.length === 0 && state.outbox.length === 0;

  useUnsentFileWarning(state.outbox);
  useEffect(() => {
    if (isReading && unreadCount > 0) {
      connection.markRepliesRead();
    } else {
      onUnreadCountChange(unreadCount);
    }
  }, [connection, isReading, onUnreadCountChange, unreadCount]);

  function trySendMessage(content: OutboxContent): boolean {
    const profile = state.messages.length === 0 ? profileForm.validateProfile() : undefined;
    if (profile === null) {
      return false;
    }
    outbox.enqueueMessage(content, profile);
    return true;
  }

  if (!isOpen) {
    return null;
  }
  return (
    <div
      className="panel"
      role="dialog"
      aria-label={businessName}
      onKeyDown={({ key }) => {
        if (key === 'Escape') {
          onClose();
        }
      }}
    >
      <div className="header">
        <span className="header-avatar" aria-hidden>
          {Array.from(getInitials(businessName))[0]}
        </span>
        <div className="header-text">
          <strong>
            <bdi>{businessName}</bdi>
          </strong>
          {texts.subtitle}
        </div>
        <button className="icon-button" aria-label={texts.close} onClick={onClose}>
          <X size={22} />
        </button>
      </div>
      {(state.connection === 'offline' || state.connection === 'unavailable') && (
        <div className="connection-notice" role="status">
          {texts.connection[state.connection]}
        </div>
      )}
      {isNewChat ? <Welcome form={profileForm} /> : <MessageList />}
      <Composer trySendMessage={trySendMessage} />
    </div>
  );
}

function subscribeToVisibility(listener: () => void): () => void {
  document.addEventListener('visibilitychange', listener);
  return () => document.removeEventListener('visibilitychange', listener);
}
