import type { CreateTeamMemberRequest, Page, PageQuery, Role, TeamMember } from '@inbox/domain';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Tables, Transaction } from '../../database/database';
import { isAfterNameCursor } from '../../database/name-cursors';
import { createPage } from '../../database/pagination';
import { ConflictError, NotFoundError } from '../../http/api-errors';
import { hashPassword } from '../auth/passwords';
import { createUser } from '../users/users';
import {
  addMembership,
  changeRole,
  lockWorkspace,
  removeMembership,
  selectActiveMemberships,
  type MembershipKey,
} from '../workspaces/memberships';
import { sendInvitation } from './invitations';

type TeamMemberRow = Omit<TeamMember, 'createdAt'> & { createdAt: Date };
type TeamMemberQuery = SelectQueryBuilder<Tables & { team: TeamMemberRow }, 'team', TeamMemberRow>;

const sortColumns = sql`display_name, id`;

export async function listTeamMembers(
  database: Database,
  workspaceId: string,
  { limit, cursor }: PageQuery,
): Promise<Page<TeamMember>> {
  const rows = await selectTeamMembers(database, workspaceId)
    .where(isAfterNameCursor(sortColumns, cursor))
    .orderBy(sortColumns)
    .limit(limit + 1)
    .execute();
  return createPage(rows.map(serializeTeamMember), limit, (row) => [row.displayName, row.id]);
}

export async function createTeamMember(
  context: ServerContext,
  admin: MembershipKey,
  request: CreateTeamMemberRequest,
): Promise<TeamMember> {
  const { database } = context;
  const { workspaceId } = admin;
  const { email, displayName, role, password } = request;

  const existingMember = await selectTeamMembers(database, workspaceId)
    .where('email', '=', email)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (existingMember !== undefined) {
    throw new ConflictError('already_member', `email belongs to a member of workspaceId=${workspaceId}`);
  }
  if (password === undefined) {
    return sendInvitation(context, admin, request);
  }

  const passwordHash = await hashPassword(password);
  return database.transaction().execute(async (transaction) => {
    const userId = await createUser(transaction, { email, displayName, passwordHash });
    await addMembership(transaction, { workspaceId, userId }, role);
    await transaction
      .deleteFrom('invitations')
      .where('workspaceId', '=', workspaceId)
      .where('email', '=', email)
      .execute();
    return getActiveTeamMember(transaction, { workspaceId, userId });
  });
}

export async function updateTeamMemberRole(database: Database, member: MembershipKey, role: Role): Promise<TeamMember> {
  return database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, member.workspaceId);
    const teamMember = await getActiveTeamMember(transaction, member);
    await changeRole(transaction, member, role);
    await assertAdministratorRemains(transaction, member.workspaceId);
    return { ...teamMember, role };
  });
}

export async function removeTeamMember(
  { database, clock }: ServerContext,
  admin: MembershipKey,
  userId: string,
): Promise<void> {
  const member = { workspaceId: admin.workspaceId, userId };
  await database.transaction().execute(async (transaction) => {
    await lockWorkspace(transaction, member.workspaceId);
    await getActiveTeamMember(transaction, member);
    await removeMembership(transaction, member, { actorUserId: admin.userId, now: clock.now() });
    await assertAdministratorRemains(transaction, member.workspaceId);
  });
}

/** Requires the workspace lock. Without it, two administrators could remove each other in parallel. */
async function assertAdministratorRemains(transaction: Transaction, workspaceId: string): Promise<void> {
  await selectActiveMemberships(transaction)
    .select('userId')
    .where('workspaceId', '=', workspaceId)
    .where('role', '=', 'admin')
    .executeTakeFirstOrThrow(
      () => new ConflictError('last_administrator', `workspaceId=${workspaceId} must keep an administrator`),
    );
}

async function getActiveTeamMember(database: Database, { workspaceId, userId }: MembershipKey): Promise<TeamMember> {
  const row = await selectTeamMembers(database, workspaceId)
    .where('id', '=', userId)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow(() => new NotFoundError('not_found', `Member not found: userId=${userId}`));
  return serializeTeamMember(row);
}

function selectTeamMembers(database: Database, workspaceId: string): TeamMemberQuery {
  const members = selectActiveMemberships(database)
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['id', 'email', 'displayName', 'role', 'memberships.createdAt'])
    .select(sql.lit<TeamMember['status']>('active').as('status'))
    .where('workspaceId', '=', workspaceId)
    .$narrowType<{ email: NotNull; displayName: NotNull }>();
  const invitations = database
    .selectFrom('invitations')
    .select(['id', 'email', 'displayName', 'role', 'createdAt'])
    .select(sql.lit<TeamMember['status']>('invited').as('status'))
    .where('workspaceId', '=', workspaceId);
  return database.selectFrom(members.unionAll(invitations).as('team')).selectAll();
}

function serializeTeamMember(row: TeamMemberRow): TeamMember {
  return { ...row, createdAt: row.createdAt.toISOString() };
}
