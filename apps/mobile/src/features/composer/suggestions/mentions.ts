import { canViewConversation, type AgentVisibility, type Conversation } from '@inbox/domain';
import type { ActiveMember } from '../../members/active-members';

const MENTION_QUERY_PATTERN = /(^|\s)@([^\s@]*)$/;
const MENTION_START_PATTERN = /(?:^|[^\p{Letter}\p{Number}])@/u;
const WORD_CHARACTER_PATTERN = /[\p{Letter}\p{Number}]/u;

/** Returns the name that is being typed at the end of `draft`, without its at sign, or null. */
export function getMentionQuery(draft: string): string | null {
  return MENTION_QUERY_PATTERN.exec(draft)?.[2] ?? null;
}

export function insertMention(draft: string, displayName: string): string {
  return `${draft.replace(MENTION_QUERY_PATTERN, '$1')}@${displayName} `;
}

export function filterMentionableMembers(
  members: ActiveMember[],
  conversation: Pick<Conversation, 'assigneeId'>,
  agentVisibility: AgentVisibility,
): ActiveMember[] {
  return members.filter(({ userId, role }) => canViewConversation({ userId, role, agentVisibility }, conversation));
}

/** Reads mentions from the text itself, so they survive in a stored draft and end when the name is deleted. */
export function findMentionedUserIds(body: string, members: ActiveMember[]): string[] {
  const longestNamesFirst = [...members].sort((first, second) => second.displayName.length - first.displayName.length);
  const [, ...textsAfterAtSign] = body.split(MENTION_START_PATTERN);
  const userIds = textsAfterAtSign.flatMap(
    (text) => longestNamesFirst.find(({ displayName }) => startsWithName(text, displayName))?.userId ?? [],
  );
  return [...new Set(userIds)];
}

function startsWithName(text: string, name: string): boolean {
  return text.startsWith(name) && !WORD_CHARACTER_PATTERN.test(text.charAt(name.length));
}
