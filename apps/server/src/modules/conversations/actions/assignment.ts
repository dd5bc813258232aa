import type { Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import { InvalidRequestError } from '../../../http/api-errors';
import { appendSystemMessage } from '../../messages/append-message';
import { selectActiveMemberships, type MembershipKey } from '../../workspaces/memberships';
import type { ChangeSource } from '../conversation-changes';

/** The caller checks `canChangeAssignee` and notifies the assignee. */
export async function changeAssignee(
  transaction: Transaction,
  conversation: ConversationRow,
  assigneeId: string | null,
  source: ChangeSource,
): Promise<ConversationRow> {
  const { workspaceId } = conversation;
  if (assigneeId !== null && !(await tryLockMembership(transaction, { workspaceId, userId: assigneeId }))) {
    throw new InvalidRequestError(
      'assignee_not_member',
      `assigneeId=${assigneeId} is not a member of workspaceId=${workspaceId}`,
    );
  }
  const event = { type: 'assignee_changed', assigneeId } as const;
  return appendSystemMessage(transaction, conversation, { ...source, event }, { assigneeId });
}

/** Returns false for a user who is not a member. A concurrent removal waits for the lock, so it sees the assignment. */
export async function tryLockMembership(transaction: Transaction, key: MembershipKey): Promise<boolean> {
  const membership = await selectActiveMemberships(transaction)
    .select('userId')
    .where('workspaceId', '=', key.workspaceId)
    .where('userId', '=', key.userId)
    .forShare()
    .executeTakeFirst();
  return membership !== undefined;
}
