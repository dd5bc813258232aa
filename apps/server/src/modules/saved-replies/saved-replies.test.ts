import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();
const shippingReply = { shortcut: 'shipping', body: 'Orders arrive in 2 days.' };

describe('GET /saved-replies', () => {
  it('lists a reply that an administrator created', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    await admin.post('/admin/saved-replies', shippingReply);

    const response = await agent.get('/saved-replies');

    expect(response.body.items).toMatchObject([shippingReply]);
  });

  it('continues after the cursor', async () => {
    const { admin } = await createTestWorkspace(server);
    for (const shortcut of ['c', 'a', 'b']) {
      await admin.post('/admin/saved-replies', { ...shippingReply, shortcut });
    }
    const firstPage = await admin.get('/saved-replies?limit=2');

    const secondPage = await admin.get(`/saved-replies?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect(secondPage.body).toMatchObject({ items: [{ shortcut: 'c' }], nextCursor: null });
  });

  it('omits the replies of another workspace', async () => {
    const { agent } = await createTestWorkspace(server);
    const otherWorkspace = await createTestWorkspace(server);
    await otherWorkspace.admin.post('/admin/saved-replies', shippingReply);

    const response = await agent.get('/saved-replies');

    expect(response.body.items).toEqual([]);
  });
});

describe('POST /admin/saved-replies', () => {
  it('stores the shortcut without a leading slash', async () => {
    const { admin } = await createTestWorkspace(server);

    const response = await admin.post('/admin/saved-replies', { ...shippingReply, shortcut: '/شحن' });

    expect(response.body.shortcut).toBe('شحن');
  });

  it('refuses a shortcut that differs from an existing one only in case', async () => {
    const { admin } = await createTestWorkspace(server);
    await admin.post('/admin/saved-replies', shippingReply);

    const response = await admin.post('/admin/saved-replies', { ...shippingReply, shortcut: 'Shipping' });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'duplicate_name' } } });
  });
});

describe('PUT /admin/saved-replies/:id', () => {
  it('replaces the body', async () => {
    const { admin } = await createTestWorkspace(server);
    const { body: savedReply } = await admin.post('/admin/saved-replies', shippingReply);

    const response = await admin.put(`/admin/saved-replies/${savedReply.id}`, { ...shippingReply, body: 'Tomorrow.' });

    expect(response.body.body).toBe('Tomorrow.');
  });
});

describe('DELETE /admin/saved-replies/:id', () => {
  it('removes the reply from the list', async () => {
    const { admin } = await createTestWorkspace(server);
    const { body: savedReply } = await admin.post('/admin/saved-replies', shippingReply);

    await admin.delete(`/admin/saved-replies/${savedReply.id}`);

    const response = await admin.get('/saved-replies');
    expect(response.body.items).toEqual([]);
  });
});
