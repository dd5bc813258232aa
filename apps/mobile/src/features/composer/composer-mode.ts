import type { Conversation, Message, QuotedMessage } from '@inbox/domain';

export type ComposerMode =
  { type: 'reply'; quote: QuotedMessage | null } | { type: 'edit'; message: Message } | { type: 'note' };

export const REPLY_MODE: ComposerMode = { type: 'reply', quote: null };
export const NOTE_MODE: ComposerMode = { type: 'note' };

export interface ComposerProps {
  conversation: Conversation;
  mode: ComposerMode;
  onModeChange: (mode: ComposerMode) => void;
}
