import type { Conversation } from '@inbox/domain';
import type { ReactNode } from 'react';
import { Avatar } from '../../../ui/display/avatar';
import { ActionRow } from '../../../ui/sheets/action-row';
import { filterMembersByName } from '../../members/active-members';
import { SuggestionPanel } from './suggestion-panel';
import { useMentionableMembers } from './use-mentionable-members';

interface MentionListProps {
  conversation: Conversation;
  query: string;
  onSelect: (displayName: string) => void;
}

export function MentionList({ conversation, query, onSelect }: MentionListProps): ReactNode {
  const members = filterMembersByName(useMentionableMembers(conversation), query);
  if (members.length === 0) {
    return null;
  }
  return (
    <SuggestionPanel>
      {members.map(({ userId, displayName, avatarUrl }) => (
        <ActionRow
          key={userId}
          label={displayName}
          leading={<Avatar id={userId} name={displayName} imageUrl={avatarUrl} size={32} />}
          onPress={() => onSelect(displayName)}
        />
      ))}
    </SuggestionPanel>
  );
}
