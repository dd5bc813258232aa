import type { ReactNode } from 'react';
import { AssignSheet } from '../../conversation-actions/assign-sheet';
import { FlowSheet } from '../../conversation-actions/flow-sheet';
import { ParticipantSheet } from '../../conversation-actions/participant-sheet';
import { SnoozeSheet } from '../../conversation-actions/snooze-sheet';
import { StatusSheet } from '../../conversation-actions/status-sheet';
import { TemplateSheet } from '../../templates/template-sheet';
import { MenuSheet } from './menu-sheet';
import type { HeaderProps, SheetName } from './header-props';

interface ConversationSheetsProps extends HeaderProps {
  openSheet: SheetName | null;
  onClose: () => void;
}

export function ConversationSheets({ openSheet, onOpenSheet, ...sheetProps }: ConversationSheetsProps): ReactNode {
  return (
    <>
      <MenuSheet {...sheetProps} isOpen={openSheet === 'menu'} onOpenSheet={onOpenSheet} />
      <AssignSheet {...sheetProps} isOpen={openSheet === 'assign'} />
      <StatusSheet {...sheetProps} isOpen={openSheet === 'status'} />
      <SnoozeSheet {...sheetProps} isOpen={openSheet === 'snooze'} />
      <FlowSheet {...sheetProps} isOpen={openSheet === 'flow'} />
      <ParticipantSheet {...sheetProps} isOpen={openSheet === 'participants'} />
      <TemplateSheet {...sheetProps} isOpen={openSheet === 'templates'} />
    </>
  );
}
