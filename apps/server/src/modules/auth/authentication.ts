import type { Country, Viewer } from '@inbox/domain';
import type { ServerContext } from '../../context';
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
  const member = await context.database
    .selectFrom('accessTokens')
    .innerJoin('authSessions', 'authSessions.id', 'accessTokens.authSessionId')
    .innerJoin('memberships', 'memberships.userId', 'authSessions.userId')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .select([
      'accessTokens.authSessionId',
      'memberships.userId',
      'memberships.workspaceId',
      'memberships.role',
      'workspaces.agentVisibility',
      'workspaces.country',
    ])
    .where('accessTokens.tokenHash', '=', hashToken(accessToken))
    .where('accessTokens.expiresAt', '>', context.clock.now())
    .where('memberships.workspaceId', '=', workspaceId)
    .where('memberships.removedAt', 'is', null)
    .executeTakeFirst();
  if (member !== undefined) {
    return member;
  }

  // The second query distinguishes an invalid token (401) from a missing membership (404).
  const { userId } = await authenticateUser(context, accessToken);
  throw new NotFoundError('workspace_not_found', `userId=${userId} is not a member of workspaceId=${workspaceId}`);
}
