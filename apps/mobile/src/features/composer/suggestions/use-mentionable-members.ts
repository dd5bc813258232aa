import type { Conversation } from '@inbox/domain';
import { useAppSelector } from '../../../store/hooks';
import { useGetMembersQuery } from '../../../store/server-api';
import { selectViewer } from '../../../store/workspaces/workspaces-slice';
import { isActiveMember, type ActiveMember } from '../../members/active-members';
import { filterMentionableMembers } from './mentions';

export function useMentionableMembers(conversation: Conversation): ActiveMember[] {
  const viewer = useAppSelector(selectViewer);
  const { data: members = [] } = useGetMembersQuery();
  if (!viewer) {
    return [];
  }
  const colleagues = members.filter(isActiveMember).filter((member) => member.userId !== viewer.userId);
  return filterMentionableMembers(colleagues, conversation, viewer.agentVisibility);
}
