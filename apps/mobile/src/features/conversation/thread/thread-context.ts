import type { ChannelType, Message } from '@inbox/domain';
import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';
import { useRequiredContext } from '../../../use-required-context';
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
  return useRequiredContext(ThreadContext, 'ThreadContext');
}

/** Opens the menu of the enclosing bubble. A pressable inside a bubble receives the long press instead of it. */
export const BubbleLongPressContext = createContext<() => void>(() => undefined);
