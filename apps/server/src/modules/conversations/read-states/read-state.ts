import type { ReadState, UpdateReadStateRequest } from '@inbox/domain';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../../database/database';
import { enqueueReadReceipt } from '../../delivery/read-receipts';
import { publishChanges } from '../../realtime/publish-changes';
import { lockAuthorizedConversation, type WorkspaceViewer } from '../conversation-access';

export async function updateReadState(
  database: Database,
  viewer: WorkspaceViewer,
  conversationId: string,
  { lastReadSequence: requestedSequence = 0, forcedUnread = false }: UpdateReadStateRequest,
): Promise<ReadState> {
  const { workspaceId, userId } = viewer;
  return database.transaction().execute(async (transaction) => {
    const conversation = await lockAuthorizedConversation(transaction, viewer, conversationId);
    const lastReadSequence = Math.min(requestedSequence, conversation.lastSequence);
    const readInboundCount = await getInboundCountAtSequence(transaction, conversationId, lastReadSequence);
    if (readInboundCount > (await getTeamReadInboundCount(transaction, conversationId))) {
      await enqueueReadReceipt(transaction, { conversationId, lastReadSequence });
    }

    await publishChanges(transaction, [{ type: 'readState.updated', workspaceId, conversationId, userId }]);
    return transaction
      .insertInto('readStates')
      .values({ conversationId, userId, lastReadSequence, readInboundCount, forcedUnread })
      .onConflict((conflict) =>
        conflict.columns(['conversationId', 'userId']).doUpdateSet({
          lastReadSequence: sql`greatest(read_states.last_read_sequence, excluded.last_read_sequence)`,
          readInboundCount: sql`greatest(read_states.read_inbound_count, excluded.read_inbound_count)`,
          forcedUnread,
          version: sql`read_states.version + 1`,
        }),
      )
      .returning(['conversationId', 'lastReadSequence', 'readInboundCount', 'forcedUnread', 'version'])
      .executeTakeFirstOrThrow();
  });
}

async function getInboundCountAtSequence(
  transaction: Transaction,
  conversationId: string,
  sequence: number,
): Promise<number> {
  const message = await transaction
    .selectFrom('messages')
    .select('inboundCount')
    .where('conversationId', '=', conversationId)
    .where('sequence', '=', sequence)
    .executeTakeFirst();
  return message?.inboundCount ?? 0;
}

/** The highest `readInboundCount` of any member. */
async function getTeamReadInboundCount(transaction: Transaction, conversationId: string): Promise<number> {
  const { maxCount } = await transaction
    .selectFrom('readStates')
    .select(sql<number | null>`max(read_inbound_count)`.as('maxCount'))
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow();
  return maxCount ?? 0;
}
