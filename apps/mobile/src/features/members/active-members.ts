import { normalizeSearchText, type Member } from '@inbox/domain';

export interface ActiveMember extends Member {
  displayName: string;
}

export function isActiveMember(member: Member): member is ActiveMember {
  return member.active && member.displayName !== null;
}

export function filterMembersByName(members: ActiveMember[], query: string): ActiveMember[] {
  const normalizedQuery = normalizeSearchText(query);
  return members.filter((member) => normalizeSearchText(member.displayName).includes(normalizedQuery));
}
