import { subMinutes } from 'date-fns/subMinutes';
import type { ServerContext } from '../../../context';
import { selectActiveMemberships, type MembershipKey } from '../../workspaces/memberships';
import { loadUnreadPredicate } from './unread-predicate';

type SnapshotContext = Pick<ServerContext, 'database' | 'clock'>;

/** A smaller workspace is scanned in a few milliseconds. */
const MIN_CONVERSATION_COUNT = 5000;
/** With more unread conversations than this, a scan fills its page early and needs no snapshot. */
const MAX_SNAPSHOT_SIZE = 1000;
/** Covers transactions that have not committed yet, and clock differences between replicas. */
const COMMIT_MARGIN_MINUTES = 10;

/**
 * Finding the few unread conversations of a member who has read nearly everything would scan the whole workspace.
 * A snapshot lists them, so that later queries examine only that list and the conversations with a newer message.
 */
export async function refreshUnreadSnapshots(context: SnapshotContext): Promise<void> {
  const largeWorkspaces = await context.database
    .selectFrom('workspaces')
    .select('id')
    .where((where) =>
      where.exists(
        where
          .selectFrom('conversations')
          .select('lastMessageAt')
          .whereRef('workspaceId', '=', 'workspaces.id')
          .orderBy('lastMessageAt')
          .limit(1)
          .offset(MIN_CONVERSATION_COUNT),
      ),
    )
    .execute();

  for (const { id: workspaceId } of largeWorkspaces) {
    const members = await selectActiveMemberships(context.database)
      .select(['workspaceId', 'userId'])
      .where('workspaceId', '=', workspaceId)
      .execute();
    for (const member of members) {
      await refreshUnreadSnapshot(context, member);
    }
  }
}

/** Ignores status and visibility, because either can change without a new message. */
export async function refreshUnreadSnapshot(
  { database, clock }: SnapshotContext,
  { workspaceId, userId }: MembershipKey,
): Promise<void> {
  const completeUntil = subMinutes(clock.now(), COMMIT_MARGIN_MINUTES);
  const unreadRows = await database
    .selectFrom('conversations')
    .select('id')
    .where('workspaceId', '=', workspaceId)
    .where(await loadUnreadPredicate(database, { workspaceId, userId }))
    .limit(MAX_SNAPSHOT_SIZE + 1)
    .execute();
  if (unreadRows.length > MAX_SNAPSHOT_SIZE) {
    return;
  }

  const snapshot = { completeUntil, conversationIds: unreadRows.map(({ id }) => id) };
  await database
    .insertInto('unreadSnapshots')
    .values({ ...snapshot, workspaceId, userId })
    .onConflict((conflict) => conflict.columns(['workspaceId', 'userId']).doUpdateSet(snapshot))
    .execute();
}
