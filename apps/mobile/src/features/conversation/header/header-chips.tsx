import { size } from '@inbox/design-tokens';
import type { Conversation } from '@inbox/domain';
import Bot from 'lucide-react-native/icons/bot';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { updateConversation } from '../../../store/conversations/conversation-thunks';
import { useAppDispatch } from '../../../store/hooks';
import { useChannel } from '../../../store/server-api';
import { FilterChip, FilterChipRow } from '../../../ui/controls/filter-chip';
import { Avatar } from '../../../ui/display/avatar';
import { useToast } from '../../../ui/feedback/toast';
import { STATUS_APPEARANCE } from '../../conversation-actions/status-appearance';
import { useMemberFirstName } from '../../members/use-member-first-name';
import { useServerAction } from '../../requests/use-server-action';
import type { HeaderProps } from './header-props';

/** The chips are not dimmed offline, because they also show the conversation's state. */
export function HeaderChips({ conversation, onOpenSheet }: HeaderProps): ReactNode {
  const { t } = useTranslation(['conversation', 'common']);
  const { assigneeId, status, participants } = conversation;
  const memberName = useMemberFirstName(assigneeId);
  const assigneeLabel = assigneeId === null ? t('common:unassigned') : memberName;
  const statusLabel = t(`common:statuses.${status}`);

  return (
    <FilterChipRow>
      <FilterChip
        hasMenu
        label={assigneeLabel}
        aria-label={t('header.assignee', { name: assigneeLabel })}
        icon={assigneeId === null ? UserRound : undefined}
        leading={assigneeId !== null && <Avatar id={assigneeId} name={memberName} size={size.avatarAssignee} />}
        onPress={() => onOpenSheet('assign')}
      />
      <FilterChip
        hasMenu
        label={statusLabel}
        aria-label={t('header.status', { status: statusLabel })}
        isSelected={status !== 'open'}
        tone={STATUS_APPEARANCE[status].tone}
        onPress={() => onOpenSheet('status')}
      />
      <BotChip conversation={conversation} />
      {participants.map(({ id, name }) => (
        <FilterChip
          key={id}
          icon={UsersRound}
          label={name || t('unnamedContact')}
          onPress={() => onOpenSheet('participants')}
        />
      ))}
    </FilterChipRow>
  );
}

function BotChip({ conversation: { id, channelId, botActive } }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('conversation');
  const dispatch = useAppDispatch();
  const channel = useChannel(channelId);
  const runServerAction = useServerAction();
  const showToast = useToast();

  function toggleBot(): void {
    if (!botActive && channel?.defaultFlowId === null) {
      showToast({ message: t('header.noBotFlow'), icon: Bot });
    }
    runServerAction(() => dispatch(updateConversation(id, { botActive: !botActive })));
  }

  return (
    <FilterChip
      icon={Bot}
      tone="bot"
      label={t(botActive ? 'header.botOn' : 'header.botOff')}
      isSelected={botActive}
      onPress={toggleBot}
    />
  );
}
