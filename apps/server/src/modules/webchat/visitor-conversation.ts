import type { VisitorReceipt } from '@inbox/domain';
import { sql } from 'kysely';
import type { CustomerIdentity } from '../../channels/channel-adapter';
import type { Database } from '../../database/database';
import { applyDeliveryWatermark } from '../delivery/delivery-receipts';
import { lockCustomer } from '../inbound/customers/customer-conversations';
import type { Visitor } from './visitor-sessions';

export function getCustomerIdentity(visitor: Visitor): CustomerIdentity {
  return { externalUserId: visitor.id, externalPhone: null };
}

/** The result is keyed by visitor ID, and has no entry for a visitor who has not written yet. */
export async function findConversationIds(database: Database, visitors: Visitor[]): Promise<Map<string, string>> {
  if (visitors.length === 0) {
    return new Map();
  }
  const channelIds = new Set(visitors.map(({ channel }) => channel.id));
  const visitorIds = visitors.map(({ id }) => id);
  const rows = await database
    .selectFrom('contactChannels')
    .innerJoin('conversations', 'conversations.contactChannelId', 'contactChannels.id')
    .select(['externalUserId', 'conversations.id'])
    .where('contactChannels.channelId', 'in', [...channelIds])
    .where('externalUserId', 'in', visitorIds)
    .$narrowType<{ externalUserId: string }>()
    .execute();
  return new Map(rows.map(({ externalUserId, id }) => [externalUserId, id]));
}

/** The highest sequence that any member has read. */
export async function getStaffReadSequence(database: Database, conversationId: string): Promise<number> {
  const { maxSequence } = await database
    .selectFrom('readStates')
    .select(sql<number | null>`max(last_read_sequence)`.as('maxSequence'))
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow();
  return maxSequence ?? 0;
}

export async function applyVisitorReceipt(
  database: Database,
  visitor: Visitor,
  { status, sequence }: VisitorReceipt,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const customer = await lockCustomer(transaction, visitor.channel.id, getCustomerIdentity(visitor));
    if (customer !== undefined) {
      await applyDeliveryWatermark(transaction, customer.conversation, { status, until: { sequence } });
    }
  });
}
