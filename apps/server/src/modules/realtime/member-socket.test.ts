import { socketCloseCodes } from '@inbox/domain';
import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { openSocket, subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { hashToken } from '../auth/tokens';
import { CHANGE_NOTIFICATION_CHANNEL } from './publish-changes';
import { sendFrame } from './socket-connection';

const server = await setUpTestServer();

function createSubscribeFrame({ workspaceId, accessToken }) {
  return { type: 'subscribe', channel: `ws:${workspaceId}`, accessToken };
}

describe('the first frame', () => {
  it.each([
    ['an unknown type', () => ({ type: 'hello' }), 'invalidFrame'],
    ['a ping', () => ({ type: 'ping' }), 'invalidFrame'],
    ['an unknown token', (agent) => createSubscribeFrame({ ...agent, accessToken: 'unknown' }), 'invalidAccessToken'],
  ])('closes the socket when it has %s', async (_title, createFrame, closeCodeName) => {
    const { agent } = await createTestWorkspace(server);
    const socket = await openSocket(server);

    socket.sendFrame(createFrame(agent));

    expect(await socket.waitForClose()).toBe(socketCloseCodes[closeCodeName]);
  });

  it('closes the socket when it names another workspace', async () => {
    const { agent } = await createTestWorkspace(server);
    const { workspaceId } = await createTestWorkspace(server);
    const socket = await openSocket(server);

    socket.sendFrame(createSubscribeFrame({ ...agent, workspaceId }));

    expect(await socket.waitForClose()).toBe(socketCloseCodes.workspaceNotFound);
  });
});

describe('a subscribed socket', () => {
  async function createSubscribedAgent() {
    const workspace = await createTestWorkspace(server);
    return { ...workspace, socket: await subscribeSocket(server, workspace.agent) };
  }

  it('receives events after its access token has expired', async () => {
    const { admin, agent, socket } = await createSubscribedAgent();
    await server.database
      .updateTable('accessTokens')
      .set({ expiresAt: new Date(0) })
      .where('tokenHash', '=', hashToken(agent.accessToken))
      .execute();

    await admin.post('/admin/saved-replies', { shortcut: 'hours', body: 'We open at 9.' });

    expect(await socket.waitForFrame('resource.changed')).toEqual({ resource: 'savedReplies' });
  });

  it('closes on sign-out', async () => {
    const { agent, socket } = await createSubscribedAgent();

    await agent.post('/auth/sign-out', { refreshToken: agent.refreshToken });

    expect(await socket.waitForClose()).toBe(socketCloseCodes.invalidAccessToken);
  });

  it('reports the removal of its member before it closes', async () => {
    const { admin, agent, workspaceId, socket } = await createSubscribedAgent();

    await admin.delete(`/admin/users/${agent.userId}`);

    await socket.waitForClose();
    expect(socket.frames.at(-1)).toEqual({ type: 'membership.removed', payload: { workspaceId } });
  });

  it('closes when it exceeds the frame rate', async () => {
    const { socket } = await createSubscribedAgent();

    for (let frameIndex = 0; frameIndex < 1000; frameIndex += 1) {
      socket.sendFrame({ type: 'ping' });
    }

    expect(await socket.waitForClose()).toBe(socketCloseCodes.invalidFrame);
  });

  it('is terminated when its send buffer exceeds the limit', () => {
    const socket = { bufferedAmount: 5 * 1024 * 1024, send: vi.fn(), terminate: vi.fn() };

    sendFrame(socket, { type: 'pong' });

    expect(socket.terminate).toHaveBeenCalledOnce();
  });
});

describe('a replica', () => {
  it('has one LISTEN connection for all sockets', async () => {
    const { rows } = await sql`
      select from pg_stat_activity
      where datname = current_database() and application_name = ${CHANGE_NOTIFICATION_CHANNEL}
    `.execute(server.database);

    expect(rows).toHaveLength(1);
  });
});

describe('the loss of the LISTEN connection', () => {
  /** A replica refuses subscriptions until it listens again. */
  async function waitUntilListening(member) {
    await vi.waitUntil(
      async () => {
        const socket = await openSocket(server);
        socket.sendFrame(createSubscribeFrame(member));
        // A second subscribe frame closes the socket, so the call also ends when the first frame is accepted.
        socket.sendFrame(createSubscribeFrame(member));
        await socket.waitForClose();
        return socket.frames.length > 0;
      },
      { timeout: 20_000 },
    );
  }

  async function interruptSubscription() {
    const workspace = await createTestWorkspace(server);
    await waitUntilListening(workspace.agent);
    const socket = await subscribeSocket(server, workspace.agent);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${CHANGE_NOTIFICATION_CHANNEL}
    `.execute(server.database);
    return { ...workspace, closeCode: await socket.waitForClose() };
  }

  it('closes the sockets so that clients refetch', async () => {
    const { closeCode } = await interruptSubscription();

    expect(closeCode).toBe(socketCloseCodes.serviceRestart);
  });

  it('does not affect a later subscription', async () => {
    const { admin, agent } = await interruptSubscription();
    await waitUntilListening(agent);
    const socket = await subscribeSocket(server, agent);

    await admin.post('/admin/saved-replies', { shortcut: 'hours', body: 'We open at 9.' });

    expect(await socket.waitForFrame('resource.changed')).toEqual({ resource: 'savedReplies' });
  });
});
