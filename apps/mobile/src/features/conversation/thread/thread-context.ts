import type { ChannelType, Message } from '@inbox/domain';
import { createContext, use, type RefObject } from 'react';
import type { View } from 'react-native';
import type { SendRestriction } from '../send-restriction';

export interface MessageMenuTarget {
  messageKey: string;
  bubbleRef: RefObject<View | null>;
}

/** Every bubble reads this value, so it holds nothing that changes when a message arrives or the user types. */
export interface ThreadContextValue {
  channelType: ChannelType;
  contactName: string;
  sendRestriction: SendRestriction | null;
  startReply: (message: Message) => void;
  startEdit: (message: Message) => void;
  showMessage: (sequence: number) => void;
  openMessageMenu: (target: MessageMenuTarget) => void;
  openTemplates: () => void;
}

export const ThreadContext = createContext<ThreadContextValue | null>(null);

export function useThreadContext(): ThreadContextValue {
  const value = use(ThreadContext);
  if (!value) {
    throw new Error('useThreadContext requires a ThreadContext provider');
  }
  return value;
}

/** Opens the menu of the enclosing bubble. A pressable inside a bubble receives the long press instead of it. */
export const BubbleLongPressContext = createContext<() => void>(() => undefined);
