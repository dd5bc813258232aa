import type { Language } from '@inbox/domain';
import { createContext, use, useSyncExternalStore } from 'react';
import type { ChatConnection } from '../chat/chat-connection';
import type { ChatOutbox } from '../chat/chat-outbox';
import type { ChatState } from '../chat/chat-state';
import type { ChatStore } from '../chat/chat-store';
import type { WidgetStorage } from '../widget-storage';
import type { PanelTexts } from './panel-texts';

export interface Chat {
  businessName: string;
  language: Language;
  texts: PanelTexts;
  storage: WidgetStorage;
  store: ChatStore;
  connection: ChatConnection;
  outbox: ChatOutbox;
}

export const ChatContext = createContext<Chat | null>(null);

export function useChat(): Chat {
  const chat = use(ChatContext);
  if (chat === null) {
    throw new Error('useChat requires a ChatContext provider');
  }
  return chat;
}

export function useChatState(): ChatState {
  const { store } = useChat();
  return useSyncExternalStore(store.subscribe, store.getState);
}
