import { randomUUID } from 'node:crypto';
import type { Transaction } from '@inbox/server/database/database';
import type { ConversationRow } from '@inbox/server/database/tables/conversations';
import { updateConversation } from '@inbox/server/modules/conversations/conversation-changes';
import { findNeedsReplySince, isClosedStatus } from '@inbox/server/modules/conversations/needs-reply';
import type { SimulatedCustomer } from '@inbox/simulator';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { LocalStack } from '../local-stack';
import { generateProviderMessageId, restoreThread } from '../simulator-sync/restore-thread';
import type { SeededChannel } from './seed-channel';
import { seedContact } from './seed-contact';
import { seedMessages } from './seed-messages';
import type { ContactSeed, ConversationSeed, MessageSeed } from './seeds';

const defaultContact: ContactSeed = { name: 'Layla Haddad' };
const defaultMessages: MessageSeed[] = [{ from: 'customer', body: 'Is my order shipped?' }];

export interface SeededConversation extends ConversationRow {
  /** The customer's side in the simulator. Undefined for website chat, which has no provider. */
  customer: SimulatedCustomer | undefined;
}

export async function seedConversation(
  { context }: LocalStack,
  channel: SeededChannel,
  seed: ConversationSeed,
): Promise<SeededConversation> {
  const { contact = defaultContact, messages = defaultMessages, username, unreadCount = 0 } = seed;
  const phone = channel.type === 'whatsapp' && contact.phone !== null ? contact.phone?.replace('+', '') : null;
  const customer = channel.account?.createCustomer({ name: contact.name, phone, username });

  const conversation = await context.database.transaction().execute(async (transaction) => {
    const row = await seedMessages(context, transaction, {
      conversation: await insertConversation(transaction, channel, customer, { ...seed, contact }),
      seeds: messages,
      generateProviderMessageId: () => (customer ? generateProviderMessageId(customer) : randomUUID()),
    });
    await seedReadStates(transaction, row, unreadCount);

    const expectsReply = !isClosedStatus(row.status) && !contact.blocked;
    const needsReplySince = expectsReply ? await findNeedsReplySince(transaction, row) : null;
    const updatedRow = await updateConversation(transaction, row, { needsReplySince });
    return seed.runningFlow ? seedFlowRun(transaction, updatedRow, seed.runningFlow) : updatedRow;
  });

  if (customer) {
    await restoreThread(context, customer, conversation);
  }
  return { ...conversation, customer };
}

async function insertConversation(
  transaction: Transaction,
  { id: channelId, workspaceId }: SeededChannel,
  customer: SimulatedCustomer | undefined,
  seed: ConversationSeed & { contact: ContactSeed },
): Promise<ConversationRow> {
  const { contact, participants = [], username, assignee, status, botActive, tracked, snoozedUntil } = seed;
  const phone = customer?.phone ? `+${customer.phone}` : contact.phone;
  const { id: contactId } = await seedContact(transaction, workspaceId, { ...contact, phone });

  const { id: contactChannelId } = await transaction
    .insertInto('contactChannels')
    .values({
      contactId,
      channelId,
      username,
      externalUserId: customer?.id ?? randomUUID(),
      externalPhone: customer?.phone,
    })
    .returning('id')
    .executeTakeFirstOrThrow();

  const state = { assigneeId: assignee?.userId, status, botActive, tracked, snoozedUntil };
  const conversation = await transaction
    .insertInto('conversations')
    .values({ workspaceId, channelId, contactId, contactChannelId, lastMessageAt: new Date(), ...state })
    .returningAll()
    .executeTakeFirstOrThrow();

  for (const participantSeed of participants) {
    const { id } = await seedContact(transaction, workspaceId, participantSeed);
    await transaction.insertInto('participants').values({ conversationId: conversation.id, contactId: id }).execute();
  }
  return conversation;
}

async function seedReadStates(
  transaction: Transaction,
  conversation: ConversationRow,
  unreadCount: number,
): Promise<void> {
  const readInboundCount = conversation.inboundCount - unreadCount;
  await sql`
    insert into read_states (conversation_id, user_id, read_inbound_count, last_read_sequence)
    select ${conversation.id}::uuid, user_id, ${readInboundCount}::integer, (
      select coalesce(max(sequence), 0) from messages
      where conversation_id = ${conversation.id} and inbound_count <= ${readInboundCount}
    )
    from memberships where workspace_id = ${conversation.workspaceId}
  `.execute(transaction);
}

async function seedFlowRun(
  transaction: Transaction,
  conversation: ConversationRow,
  { name, stepId }: { name: string; stepId: string },
): Promise<ConversationRow> {
  const flow = await transaction
    .selectFrom('flows')
    .select(['id', 'steps'])
    .where('workspaceId', '=', conversation.workspaceId)
    .where('name', '=', name)
    .executeTakeFirstOrThrow();

  const now = new Date();
  await transaction
    .insertInto('flowRuns')
    .values({
      conversationId: conversation.id,
      flowId: flow.id,
      flowName: name,
      steps: JSON.stringify(flow.steps),
      stepIndex: flow.steps.findIndex(({ id }) => id === stepId),
      lastHandledSequence: conversation.lastSequence,
      askedAt: now,
      resumeAt: addHours(now, 1),
      createdAt: now,
    })
    .execute();
  return updateConversation(transaction, conversation, { botActive: true, runningFlowName: name });
}
