import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { applyContactChanges } from './contact-changes';

const server = await setUpTestServer();

describe('applyContactChanges', () => {
  it('keeps a new name searchable after a second change to the same copy of the contact', async () => {
    const { agent } = await createTestWorkspace(server);
    const { body: contact } = await agent.post('/contacts', { name: 'Layla' });
    await applyContactChanges(server.database, contact, { name: 'Noura' }, server.clock.now());

    await applyContactChanges(server.database, contact, { phone: '+966501234567' }, server.clock.now());

    expect((await agent.get('/contacts?search=noura')).body.items).toMatchObject([{ id: contact.id }]);
  });
});
