import { canViewConversation } from '@inbox/domain';
import { uniq } from 'es-toolkit/array';
import type { Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import { InvalidRequestError } from '../../../http/api-errors';
import { enqueueNotification } from '../../push/notify-members';
import { selectActiveMemberships } from '../../workspaces/memberships';
import { appendMessage, type NewMessage } from '../append-message';

interface NewNote extends Pick<NewMessage, 'clientId' | 'senderUserId' | 'body' | 'replyToId' | 'createdAt'> {
  mentionedUserIds?: string[];
}

/** Returns the message ID. A note is stored as `sent`, so delivery never selects it. */
export async function appendNote(
  transaction: Transaction,
  conversation: ConversationRow,
  { mentionedUserIds: requestedUserIds = [], ...columns }: NewNote,
): Promise<string> {
  const mentionedUserIds = uniq(requestedUserIds);
  const { messageId } = await appendMessage(transaction, conversation, {
    ...columns,
    senderType: 'user',
    kind: 'note',
    content: { type: 'note', mentionedUserIds },
    status: 'sent',
  });

  if (mentionedUserIds.length > 0) {
    await assertMentionable(transaction, conversation, mentionedUserIds);
    await enqueueNotification(transaction, {
      type: 'mention',
      conversationId: conversation.id,
      messageId,
      actorUserId: columns.senderUserId,
      recipientUserIds: mentionedUserIds,
    });
  }
  return messageId;
}

async function assertMentionable(
  transaction: Transaction,
  conversation: ConversationRow,
  userIds: string[],
): Promise<void> {
  const members = await selectActiveMemberships(transaction)
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .select(['userId', 'role', 'agentVisibility'])
    .where('workspaceId', '=', conversation.workspaceId)
    .where('userId', 'in', userIds)
    .execute();
  const viewerIds = members.filter((member) => canViewConversation(member, conversation)).map(({ userId }) => userId);

  const userId = userIds.find((id) => !viewerIds.includes(id));
  if (userId !== undefined) {
    const message = `userId=${userId} cannot see conversationId=${conversation.id}`;
    throw new InvalidRequestError('mention_not_allowed', message, { userId });
  }
}
