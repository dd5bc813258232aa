import type { Conversation } from '@inbox/domain';
import { useMemo, useState } from 'react';
import { REPLY_MODE, type ComposerMode } from '../composer/composer-mode';
import { useContactName } from '../contacts/contact-name';
import type { SheetName } from './header/header-props';
import { useSendRestriction } from './send-restriction';
import type { MessageMenuTarget, ThreadContextValue } from './thread/thread-context';
import type { ScrollRequest } from './thread/use-scroll-to-message';

export interface InitialViewState {
  /** The message to scroll to and highlight. */
  sequence: number | undefined;
  sheet: SheetName | null;
}

interface ViewState {
  composerMode: ComposerMode;
  openSheet: SheetName | null;
  menuTarget: MessageMenuTarget | null;
  scrollRequest: ScrollRequest | null;
  threadContext: ThreadContextValue;
  setComposerMode: (mode: ComposerMode) => void;
  setOpenSheet: (sheet: SheetName | null) => void;
  setMenuTarget: (target: MessageMenuTarget | null) => void;
}

/** The state that the header, the thread and the composer share. */
export function useViewState(conversation: Conversation, initialState: InitialViewState): ViewState {
  const { id: conversationId, channelType, contact } = conversation;
  const contactName = useContactName(contact);
  const sendRestriction = useSendRestriction(conversation);
  const [composerMode, setComposerMode] = useState(REPLY_MODE);
  const [openSheet, setOpenSheet] = useState(initialState.sheet);
  const [menuTarget, setMenuTarget] = useState<MessageMenuTarget | null>(null);
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest | null>(
    initialState.sequence ? { conversationId, sequence: initialState.sequence, target: 'message' } : null,
  );

  const threadContext = useMemo<ThreadContextValue>(
    () => ({
      channelType,
      contactName,
      sendRestriction,
      startReply: (message) => setComposerMode({ type: 'reply', quote: message }),
      startEdit: (message) => setComposerMode({ type: 'edit', message }),
      showMessage: (sequence) => setScrollRequest({ conversationId, sequence, target: 'message' }),
      openMessageMenu: setMenuTarget,
      openTemplates: () => setOpenSheet('templates'),
    }),
    [conversationId, channelType, contactName, sendRestriction],
  );

  return {
    composerMode,
    openSheet,
    menuTarget,
    scrollRequest,
    threadContext,
    setComposerMode,
    setOpenSheet,
    setMenuTarget,
  };
}
