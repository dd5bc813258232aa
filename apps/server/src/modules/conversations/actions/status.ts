import type { ConversationStatus } from '@inbox/domain';
import type { Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import { appendSystemMessage } from '../../messages/append-message';
import type { ChangeSource, ConversationChanges } from '../conversation-changes';
import { findNeedsReplySince, isClosedStatus } from '../needs-reply';

export async function changeStatus(
  transaction: Transaction,
  conversation: ConversationRow,
  status: ConversationStatus,
  source: ChangeSource,
): Promise<ConversationRow> {
  if (status === conversation.status) {
    return conversation;
  }

  const changes: ConversationChanges = { status };
  if (isClosedStatus(status)) {
    changes.needsReplySince = null;
    changes.snoozedUntil = null;
  } else if (isClosedStatus(conversation.status)) {
    changes.needsReplySince = await findNeedsReplySince(transaction, { ...conversation, status });
  }
  return appendSystemMessage(
    transaction,
    conversation,
    { ...source, event: { type: 'status_changed', status } },
    changes,
  );
}
