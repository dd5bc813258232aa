import { socketCloseCodes } from '@inbox/domain';
import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it } from 'vitest';
import { createUserClient, signIn } from '../../../test/account-fixtures';
import { subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

async function startSession() {
  const { agent } = await createTestWorkspace(server);
  return (await signIn(server, agent.email)).body;
}

function refreshSession({ refreshToken }) {
  return server.anonymous.post('/auth/refresh', { refreshToken });
}

function signOut({ refreshToken }) {
  return server.anonymous.post('/auth/sign-out', { refreshToken });
}

describe('an access token', () => {
  it('expires after 15 minutes', async () => {
    const session = await startSession();
    server.clock.offsetMs = milliseconds({ minutes: 15 });

    const response = await createUserClient(server, session.accessToken).get('/me');

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_access_token' } } });
  });
});

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const session = await startSession();
    server.clock.offsetMs = milliseconds({ days: 1 });

    const { body: nextSession } = await refreshSession(session);

    const response = await createUserClient(server, nextSession.accessToken).get('/me');
    expect(response.body).toEqual(session.user);
  });

  it('returns the same refresh token when a request is repeated after a lost response', async () => {
    const session = await startSession();
    const lostResponse = await refreshSession(session);

    const response = await refreshSession(session);

    expect(response).toMatchObject({ status: 200, body: { refreshToken: lostResponse.body.refreshToken } });
  });

  it('refuses a refresh token once the next one has been used', async () => {
    const session = await startSession();
    const { body: nextSession } = await refreshSession(session);
    await refreshSession(nextSession);

    const response = await refreshSession(session);

    expect(response).toMatchObject({ status: 401, body: { error: { code: 'invalid_refresh_token' } } });
  });

  it('refuses a session that was unused for over 60 days', async () => {
    const session = await startSession();
    server.clock.offsetMs = milliseconds({ days: 61 });

    expect((await refreshSession(session)).status).toBe(401);
  });

  it('extends the session', async () => {
    const session = await startSession();
    server.clock.offsetMs = milliseconds({ days: 50 });
    const { body: nextSession } = await refreshSession(session);
    server.clock.offsetMs = milliseconds({ days: 100 });

    expect((await refreshSession(nextSession)).status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the access token', async () => {
    const { agent } = await createTestWorkspace(server);

    await signOut(agent);

    expect((await agent.get('/me')).status).toBe(401);
  });

  it('revokes a refresh token whose response was lost', async () => {
    const session = await startSession();
    const lostResponse = await refreshSession(session);

    await signOut(session);

    expect((await refreshSession(lostResponse.body)).status).toBe(401);
  });

  it('keeps the user’s other sessions', async () => {
    const { agent } = await createTestWorkspace(server);
    const { body: otherSession } = await signIn(server, agent.email);

    await signOut(otherSession);

    expect((await agent.get('/me')).status).toBe(200);
  });

  it('closes the session’s socket', async () => {
    const { agent } = await createTestWorkspace(server);
    const socket = await subscribeSocket(server, agent);

    await signOut(agent);

    expect(await socket.waitForClose()).toBe(socketCloseCodes.invalidAccessToken);
  });

  it('succeeds for an unknown token', async () => {
    expect((await signOut({ refreshToken: 'unknown' })).status).toBe(204);
  });
});
