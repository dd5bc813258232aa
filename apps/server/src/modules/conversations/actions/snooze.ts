import { addDays } from 'date-fns/addDays';
import type { ServerContext } from '../../../context';
import type { Transaction } from '../../../database/database';
import type { ConversationRow } from '../../../database/tables/conversations';
import { InvalidRequestError } from '../../../http/api-errors';
import { appendSystemMessage } from '../../messages/append-message';
import { enqueueNotification } from '../../push/notify-members';
import { lockConversation } from '../conversation-access';
import type { ChangeSource } from '../conversation-changes';

const MAX_SNOOZE_DAYS = 366;

export async function changeSnooze(
  transaction: Transaction,
  conversation: ConversationRow,
  snoozedUntil: Date | null,
  source: ChangeSource,
): Promise<ConversationRow> {
  if (snoozedUntil?.getTime() === conversation.snoozedUntil?.getTime()) {
    return conversation;
  }
  if (snoozedUntil !== null && (snoozedUntil <= source.now || snoozedUntil > addDays(source.now, MAX_SNOOZE_DAYS))) {
    throw new InvalidRequestError(
      'invalid_request',
      `snoozedUntil=${snoozedUntil.toISOString()} must be within the next ${MAX_SNOOZE_DAYS} days`,
    );
  }
  const event = { type: 'snooze_changed', snoozedUntil: snoozedUntil?.toISOString() ?? null } as const;
  return appendSystemMessage(transaction, conversation, { ...source, event }, { snoozedUntil });
}

export async function endExpiredSnoozes({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const candidates = await database.selectFrom('conversations').select('id').where('snoozedUntil', '<=', now).execute();

  for (const { id: conversationId } of candidates) {
    await database.transaction().execute(async (transaction) => {
      const conversation = await lockConversation(transaction, conversationId);
      if (conversation?.snoozedUntil && conversation.snoozedUntil <= now) {
        await changeSnooze(transaction, conversation, null, { actorUserId: null, now });
        await enqueueNotification(transaction, { type: 'snooze_ended', conversationId });
      }
    });
  }
}
