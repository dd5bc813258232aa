import { conversationStatusSchema, type ConversationStatus } from '@inbox/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle } from '../../ui/display/icon-circle';
import { OptionRow } from '../../ui/sheets/option-row';
import { Sheet } from '../../ui/sheets/sheet';
import { useOfflineReason } from '../requests/use-offline-reason';
import type { ConversationSheetProps } from './conversation-sheet-props';
import { STATUS_APPEARANCE } from './status-appearance';
import { useConversationActions } from './use-conversation-actions';

export function StatusSheet({ isOpen, conversation, onClose }: ConversationSheetProps): ReactNode {
  const { t } = useTranslation(['conversationActions', 'common']);
  const offlineReason = useOfflineReason();
  const { setStatus } = useConversationActions();

  function handleSelect(status: ConversationStatus): void {
    onClose();
    if (status !== conversation.status) {
      setStatus(conversation, status);
    }
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('status.title')}>
      {conversationStatusSchema.options.map((status) => (
        <OptionRow
          key={status}
          label={t(`common:statuses.${status}`)}
          description={t(`status.descriptions.${status}`)}
          leading={<IconCircle {...STATUS_APPEARANCE[status]} size={40} />}
          isSelected={status === conversation.status}
          disabledReason={offlineReason}
          onPress={() => handleSelect(status)}
        />
      ))}
    </Sheet>
  );
}
