import type { Conversation } from '@inbox/domain';

export type SheetName = 'menu' | 'assign' | 'status' | 'snooze' | 'flow' | 'participants' | 'templates';

export interface HeaderProps {
  conversation: Conversation;
  onOpenSheet: (sheetName: SheetName) => void;
}
