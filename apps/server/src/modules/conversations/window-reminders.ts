import { channelCapabilities, getReplyWindowExpiry } from '@inbox/domain';
import { addHours } from 'date-fns/addHours';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { subHours } from 'date-fns/subHours';
import { sql, type SqlBool } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/database';
import { enqueueNotification } from '../push/notify-members';

const REMINDER_LEAD_HOURS = 1;
const MAX_WINDOW_HOURS = Math.max(
  ...Object.values(channelCapabilities).map(
    ({ humanAgentWindowHours, replyWindowHours }) => humanAgentWindowHours ?? replyWindowHours ?? 0,
  ),
);

const awaitsReminderPredicate = sql<SqlBool>`needs_reply_since is not null and window_reminder_sent_at is null`;

/** Notifies staff once when an unanswered conversation enters the last hour of its reply window. */
export async function sendWindowReminders({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  const candidates = await database
    .selectFrom('conversations')
    .innerJoin('channels', 'channels.id', 'conversations.channelId')
    .select(['conversations.id', 'conversations.lastInboundAt', 'channels.type', 'channels.settings'])
    .where(awaitsReminderPredicate)
    .where('conversations.lastInboundAt', '>', subHours(now, MAX_WINDOW_HOURS))
    .execute();

  const reminderInterval = { start: now, end: addHours(now, REMINDER_LEAD_HOURS) };
  for (const { id, lastInboundAt, ...channel } of candidates) {
    const expiresAt = getReplyWindowExpiry(channel, lastInboundAt, 'user');
    if (expiresAt !== null && isWithinInterval(expiresAt, reminderInterval)) {
      await sendWindowReminder(database, id, now);
    }
  }
}

async function sendWindowReminder(database: Database, conversationId: string, now: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable('conversations')
      .set({ windowReminderSentAt: now })
      .where('id', '=', conversationId)
      .where(awaitsReminderPredicate)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await enqueueNotification(transaction, { type: 'window_closing', conversationId });
    }
  });
}
