import type { AuthSession } from '@inbox/domain';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import type { ExpressionBuilder, ExpressionOrFactory, SqlBool } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Tables, Transaction } from '../../database/database';
import { UnauthorizedError } from '../../http/api-errors';
import { publishChanges } from '../realtime/publish-changes';
import { getUser } from '../users/users';
import { computeKeyedHash, generateToken, hashToken } from './tokens';

const ACCESS_TOKEN_LIFETIME_MINUTES = 15;
const SESSION_IDLE_TIMEOUT_DAYS = 60;

type SessionFilter = ExpressionOrFactory<Tables, 'authSessions', SqlBool>;

export async function createSession(transaction: Transaction, userId: string, now: Date): Promise<AuthSession> {
  const refreshToken = generateToken();
  const session = await transaction
    .insertInto('authSessions')
    .values({ userId, refreshTokenHash: hashToken(refreshToken), expiresAt: addDays(now, SESSION_IDLE_TIMEOUT_DAYS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  const accessToken = await issueAccessToken(transaction, session.id, now);
  return { accessToken, refreshToken, user: await getUser(transaction, userId) };
}

/**
 * The next refresh token is derived from `refreshToken`, which stays valid until the next one is used.
 * A request that is repeated after a lost response, or that arrives late, therefore yields the same token.
 */
export async function refreshSession(
  { database, clock, configuration }: ServerContext,
  refreshToken: string,
): Promise<AuthSession> {
  const now = clock.now();
  const nextRefreshToken = computeKeyedHash(configuration, 'refresh-token', refreshToken).toString('base64url');

  return database.transaction().execute(async (transaction) => {
    const session = await transaction
      .updateTable('authSessions')
      .set({
        refreshTokenHash: hashToken(nextRefreshToken),
        previousRefreshTokenHash: hashToken(refreshToken),
        expiresAt: addDays(now, SESSION_IDLE_TIMEOUT_DAYS),
      })
      .where(matchRefreshToken(refreshToken))
      .where('expiresAt', '>', now)
      .returning(['id', 'userId'])
      .executeTakeFirstOrThrow(
        () => new UnauthorizedError('invalid_refresh_token', 'refreshToken is unknown, expired or revoked'),
      );
    const accessToken = await issueAccessToken(transaction, session.id, now);
    return { accessToken, refreshToken: nextRefreshToken, user: await getUser(transaction, session.userId) };
  });
}

export async function signOut(database: Database, refreshToken: string): Promise<void> {
  await database.transaction().execute((transaction) => revokeSessions(transaction, matchRefreshToken(refreshToken)));
}

export async function revokeUserSessions(
  transaction: Transaction,
  userId: string,
  keptSessionId: string | null = null,
): Promise<void> {
  await revokeSessions(transaction, (builder) =>
    builder('userId', '=', userId).and('id', 'is distinct from', keptSessionId),
  );
}

/** Foreign keys delete the sessions' access tokens and device tokens. */
async function revokeSessions(transaction: Transaction, filter: SessionFilter): Promise<void> {
  const sessions = await transaction.deleteFrom('authSessions').where(filter).returning('id').execute();
  await publishChanges(
    transaction,
    sessions.map(({ id }) => ({ type: 'authSession.revoked', authSessionId: id })),
  );
}

async function issueAccessToken(transaction: Transaction, authSessionId: string, now: Date): Promise<string> {
  const accessToken = generateToken();
  const expiresAt = addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES);
  await transaction
    .insertInto('accessTokens')
    .values({ tokenHash: hashToken(accessToken), authSessionId, expiresAt })
    .execute();
  return accessToken;
}

function matchRefreshToken(refreshToken: string): SessionFilter {
  const tokenHash = hashToken(refreshToken);
  return (builder: ExpressionBuilder<Tables, 'authSessions'>) =>
    builder('refreshTokenHash', '=', tokenHash).or('previousRefreshTokenHash', '=', tokenHash);
}
