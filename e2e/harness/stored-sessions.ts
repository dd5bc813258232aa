import { createApiClient } from '@inbox/server/test/api-client';
import { expect } from '@playwright/test';

/** Returns the `storageState` option of a browser context. Items without a value are omitted. */
export function createStorageState(url, items) {
  const localStorage = Object.entries(items).flatMap(([name, value]) => (value ? [{ name, value }] : []));
  return { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] };
}

/** Returns what the app stores at sign-in. `apps/mobile/test/stored-data-v1.json` fixes this format. */
export async function createAppSessionItems(serverUrl, member) {
  const { accessToken, refreshToken, user } = await createAuthSession(serverUrl, member);
  const { items } = (await member.get('/workspaces')).body;
  const workspaces = { userId: user.id, items, lastUsedIdByUserId: { [user.id]: member.workspaceId } };
  return {
    'secure.sessions': JSON.stringify({ current: { accessToken, refreshToken, serverUrl }, ended: [] }),
    'storage.local/1/auth': JSON.stringify({ status: 'signed_in', user }),
    'storage.local/1/workspaces': JSON.stringify(workspaces),
  };
}

/** Returns what the console stores at sign-in. */
export async function createConsoleSessionItems(serverUrl, member) {
  return { 'inbox-session': JSON.stringify(await createAuthSession(serverUrl, member)) };
}

async function createAuthSession(serverUrl, { email, password }) {
  const response = await createApiClient(serverUrl).post('/auth/sign-in', { email, password });
  expect(response.status).toBe(200);
  return response.body;
}
