import { randomUUID } from 'node:crypto';
import bcrypt from 'bcrypt';
import { addYears } from 'date-fns/addYears';
import { generateToken, hashToken } from '../src/modules/auth/tokens';
import { createApiClient } from './api-client';

export const TEST_PASSWORD = 'correct-password';
const MIN_BCRYPT_COST = 4;
const passwordHash = bcrypt.hashSync(TEST_PASSWORD, MIN_BCRYPT_COST);

/** Creates a workspace with a signed-in administrator and agent. `overrides` sets columns of the workspace. */
export async function createTestWorkspace(server, overrides = {}) {
  const { id: workspaceId } = await server.database
    .insertInto('workspaces')
    .values({ name: 'Oud & Amber', country: 'SA', ...overrides })
    .returning('id')
    .executeTakeFirstOrThrow();

  return {
    workspaceId,
    admin: await createTestMember(server, workspaceId, { role: 'admin', displayName: 'Rami Khoury' }),
    agent: await createTestMember(server, workspaceId, { role: 'agent', displayName: 'Sara Aziz' }),
  };
}

/** Returns an API client for a new member. Its access token outlives every `advanceClock` call of a test. */
export async function createTestMember(server, workspaceId, { role = 'agent', displayName = 'Omar Fahad' } = {}) {
  const { database } = server;
  const userId = randomUUID();
  const authSessionId = randomUUID();
  const email = `${userId}@example.com`;
  const accessToken = generateToken();
  const refreshToken = generateToken();
  const expiresAt = addYears(new Date(), 1);

  await database.insertInto('users').values({ id: userId, email, displayName, passwordHash }).execute();
  await database.insertInto('memberships').values({ workspaceId, userId, role }).execute();
  await database
    .insertInto('authSessions')
    .values({ id: authSessionId, userId, refreshTokenHash: hashToken(refreshToken), expiresAt })
    .execute();
  await database
    .insertInto('accessTokens')
    .values({ tokenHash: hashToken(accessToken), authSessionId, expiresAt })
    .execute();

  const apiClient = createApiClient(server.url, {
    Authorization: `Bearer ${accessToken}`,
    'X-Workspace-Id': workspaceId,
  });
  return { ...apiClient, userId, workspaceId, email, displayName, accessToken, refreshToken };
}
