import type { Country, Viewer } from '@inbox/domain';
import { batchCalls } from '../../batch-calls';
import type { ServerContext } from '../../context';
import { isAnyOf } from '../../database/key-lookup';
import { NotFoundError, UnauthorizedError } from '../../http/api-errors';
import { hashToken } from './tokens';

export interface AuthenticatedUser {
  userId: string;
  authSessionId: string;
}

export interface AuthenticatedMember extends AuthenticatedUser, Viewer {
  workspaceId: string;
  country: Country;
}

interface MemberCredentials {
  tokenHash: Buffer;
  workspaceId: string;
}

const findMember = batchCalls(findMembers);

export async function authenticateUser(
  { database, clock }: ServerContext,
  accessToken: string,
): Promise<AuthenticatedUser> {
  const user = await database
    .selectFrom('accessTokens')
    .innerJoin('authSessions', 'authSessions.id', 'accessTokens.authSessionId')
    .select(['authSessions.userId', 'accessTokens.authSessionId'])
    .where('accessTokens.tokenHash', '=', hashToken(accessToken))
    .where('accessTokens.expiresAt', '>', clock.now())
    .executeTakeFirst();
  if (user === undefined) {
    throw new UnauthorizedError('invalid_access_token', 'accessToken is unknown, expired or revoked');
  }
  return user;
}

export async function authenticateMember(
  context: ServerContext,
  accessToken: string,
  workspaceId: string,
): Promise<AuthenticatedMember> {
  const member = await findMember(context, { tokenHash: hashToken(accessToken), workspaceId });
  if (member !== undefined) {
    return member;
  }

  // The second query distinguishes an invalid token (401) from a missing membership (404).
  const { userId } = await authenticateUser(context, accessToken);
  throw new NotFoundError('workspace_not_found', `userId=${userId} is not a member of workspaceId=${workspaceId}`);
}

async function findMembers(
  { database, clock }: ServerContext,
  credentials: readonly MemberCredentials[],
): Promise<(AuthenticatedMember | undefined)[]> {
  const tokenHashes = credentials.map(({ tokenHash }) => tokenHash);
  const rows = await database
    .selectFrom('accessTokens')
    .innerJoin('authSessions', 'authSessions.id', 'accessTokens.authSessionId')
    .innerJoin('memberships', 'memberships.userId', 'authSessions.userId')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .select(['tokenHash', 'authSessionId', 'memberships.userId', 'workspaceId', 'role', 'agentVisibility', 'country'])
    .where(isAnyOf('tokenHash', tokenHashes, 'bytea'))
    .where('accessTokens.expiresAt', '>', clock.now())
    .where('memberships.removedAt', 'is', null)
    .execute();

  const candidates = rows.map(({ tokenHash, ...member }) => ({ tokenHash, member }));
  return credentials.map(
    ({ tokenHash, workspaceId }) =>
      candidates.find(
        (candidate) => candidate.member.workspaceId === workspaceId && candidate.tokenHash.equals(tokenHash),
      )?.member,
  );
}
