import type { Conversation } from '@inbox/domain';
import type { SheetVisibilityProps } from '../../ui/sheets/sheet';

export interface ConversationSheetProps extends SheetVisibilityProps {
  conversation: Conversation;
}

/** The props of a sheet's content, which is mounted only while the sheet is open. */
export type ConversationSheetContentProps = Omit<ConversationSheetProps, 'isOpen'>;
