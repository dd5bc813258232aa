import { describe, expect, it } from 'vitest';
import { subscribeSocket } from '../../../test/socket-client';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

describe('PATCH /me', () => {
  it.each([{ displayName: 'سارة عزيز' }, { locale: 'ar' }, { theme: 'dark' }, {}])(
    'changes only %o',
    async (changes) => {
      const { agent } = await createTestWorkspace(server);
      const { body: previousUser } = await agent.get('/me');

      const response = await agent.patch('/me', changes);

      expect(response.body).toEqual({ ...previousUser, ...changes });
    },
  );

  it('tells colleagues about a new name', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    const socket = await subscribeSocket(server, admin);

    await agent.patch('/me', { displayName: 'Sara A.' });

    expect(await socket.waitForFrame('resource.changed')).toEqual({ resource: 'members' });
  });
});
