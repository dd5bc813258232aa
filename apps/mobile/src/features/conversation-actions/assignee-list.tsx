import { spacing } from '@inbox/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectCurrentUserId } from '../../store/auth/auth-slice';
import { useAppSelector } from '../../store/hooks';
import { useGetMembersQuery } from '../../store/server-api';
import { Avatar } from '../../ui/display/avatar';
import { formatCount } from '../../ui/display/count-badge';
import { SearchField } from '../../ui/forms/search-field';
import { OptionRow } from '../../ui/sheets/option-row';
import { NoMatchText } from '../../ui/sheets/sheet-texts';
import { filterMembersByName, isActiveMember, type ActiveMember } from '../members/active-members';
import { ListQueryFallback } from '../requests/list-query-fallback';
import { useOfflineReason } from '../requests/use-offline-reason';

const AVATAR_SIZE = 40;

interface AssigneeListProps {
  assigneeId: string | null;
  onSelect: (member: ActiveMember) => void;
}

export function AssigneeList({ assigneeId, onSelect }: AssigneeListProps): ReactNode {
  const { t } = useTranslation(['conversationActions', 'common']);
  const currentUserId = useAppSelector(selectCurrentUserId);
  const offlineReason = useOfflineReason();
  const [searchText, setSearchText] = useState('');
  // No event announces a change of `openConversationCount`.
  const membersQuery = useGetMembersQuery(undefined, { refetchOnMountOrArgChange: true });

  if (!membersQuery.data) {
    return <ListQueryFallback query={membersQuery} />;
  }

  function describeMember({ userId, role, openConversationCount }: ActiveMember): string {
    const workload =
      openConversationCount === 0
        ? t('assign.noneOpen')
        : t('assign.openCount', { formattedCount: formatCount(openConversationCount) });
    if (userId === currentUserId) {
      return `${t('common:you')} · ${workload}`;
    }
    return role === 'admin' ? `${t('common:roles.admin')} · ${workload}` : workload;
  }

  const members = filterMembersByName(membersQuery.data.filter(isActiveMember), searchText).sort(
    (first, second) => Number(second.userId === currentUserId) - Number(first.userId === currentUserId),
  );
  return (
    <View>
      <View style={styles.search}>
        <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('assign.search')} />
      </View>
      {members.map((member) => (
        <OptionRow
          key={member.userId}
          label={member.displayName}
          description={describeMember(member)}
          leading={
            <Avatar id={member.userId} name={member.displayName} imageUrl={member.avatarUrl} size={AVATAR_SIZE} />
          }
          isSelected={member.userId === assigneeId}
          disabledReason={offlineReason}
          onPress={() => onSelect(member)}
        />
      ))}
      {members.length === 0 && <NoMatchText>{t('assign.noMatch')}</NoMatchText>}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm },
});
