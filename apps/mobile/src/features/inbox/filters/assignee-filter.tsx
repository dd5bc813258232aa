import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectCurrentUser } from '../../../store/auth/auth-slice';
import { useAppSelector } from '../../../store/hooks';
import { useGetMembersQuery } from '../../../store/server-api';
import { Avatar, UnassignedAvatar } from '../../../ui/display/avatar';
import { IconCircle } from '../../../ui/display/icon-circle';
import { OptionRow } from '../../../ui/sheets/option-row';
import { isActiveMember } from '../../members/active-members';
import { useMemberFirstName } from '../../members/use-member-first-name';
import { ListQueryFallback } from '../../requests/list-query-fallback';
import { MenuFilter, OPTION_ICON_SIZE } from './menu-filter';
import { useInboxFilters } from './use-inbox-filters';

export function AssigneeFilter(): ReactNode {
  const { t } = useTranslation(['inbox', 'common']);
  const { filters, updateFilters } = useInboxFilters();
  const user = useAppSelector(selectCurrentUser);
  const membersQuery = useGetMembersQuery();
  const selectedMemberName = useMemberFirstName(filters.assignee ?? null);

  const generalOptions = [
    {
      assignee: undefined,
      label: t('filters.anyone'),
      leading: <IconCircle icon={UsersRound} tone="neutral" size={OPTION_ICON_SIZE} />,
    },
    {
      assignee: 'me',
      label: t('filters.me'),
      leading: user && (
        <Avatar id={user.id} name={user.displayName} imageUrl={user.avatarUrl} size={OPTION_ICON_SIZE} />
      ),
    },
    { assignee: 'unassigned', label: t('common:unassigned'), leading: <UnassignedAvatar size={OPTION_ICON_SIZE} /> },
  ];
  const colleagueOptions = (membersQuery.data ?? [])
    .filter(isActiveMember)
    .filter(({ userId }) => userId !== user?.id)
    .map(({ userId, displayName, avatarUrl }) => ({
      assignee: userId,
      label: displayName,
      leading: <Avatar id={userId} name={displayName} imageUrl={avatarUrl} size={OPTION_ICON_SIZE} />,
    }));
  const selectedLabel =
    generalOptions.find(({ assignee }) => assignee === filters.assignee)?.label ?? selectedMemberName;

  return (
    <MenuFilter
      title={t('filters.assignee')}
      selection="single"
      selectedLabels={filters.assignee ? [selectedLabel] : []}
      onClear={() => updateFilters({ assignee: undefined })}
      renderOptions={(closeSheet) => (
        <>
          {[...generalOptions, ...colleagueOptions].map(({ assignee, ...option }) => (
            <OptionRow
              key={assignee ?? 'anyone'}
              {...option}
              isSelected={assignee === filters.assignee}
              onPress={() => {
                updateFilters({ assignee });
                closeSheet();
              }}
            />
          ))}
          {!membersQuery.data && <ListQueryFallback query={membersQuery} />}
        </>
      )}
    />
  );
}
