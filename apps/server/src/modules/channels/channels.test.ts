import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createChannelRequest, createTestChannel } from '../../../test/channel-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { getConnectedChannel } from './connected-channels';

const server = await setUpTestServer();

async function postChannel(overrides) {
  const { admin } = await createTestWorkspace(server);
  const request = createChannelRequest(overrides);
  return { admin, request, response: await admin.post('/admin/channels', request) };
}

async function createChannelFixture(overrides) {
  const { admin, workspaceId } = await createTestWorkspace(server);
  const channel = await createTestChannel(server, workspaceId, overrides);
  return { channel, patchChannel: (changes) => admin.patch(`/admin/channels/${channel.id}`, changes) };
}

describe('POST /admin/channels', () => {
  it('returns no credential', async () => {
    const { request, response } = await postChannel();

    expect(JSON.stringify(response.body)).not.toMatch(new RegExp(Object.values(request.credentials).join('|')));
  });

  it('stores the credentials encrypted', async () => {
    const { request, response } = await postChannel();

    const row = await server.database
      .selectFrom('channels')
      .select('encryptedCredentials')
      .where('id', '=', response.body.id)
      .executeTakeFirstOrThrow();
    expect(row.encryptedCredentials.toString()).not.toContain(request.credentials.accessToken);
  });

  it.each([
    ['appSecret', { credentials: { appSecret: undefined } }],
    ['externalId', { externalId: undefined }],
  ])('names a missing %s', async (fieldName, overrides) => {
    const { response } = await postChannel(overrides);

    expect(response).toMatchObject({ status: 400, body: { error: { message: expect.stringContaining(fieldName) } } });
  });

  it('refuses a second channel for the same account', async () => {
    const { admin, request } = await postChannel();

    const response = await admin.post('/admin/channels', request);

    expect(response.body.error.code).toBe('channel_exists');
  });

  it('returns the embed snippet of a website chat', async () => {
    const { response } = await postChannel({ type: 'webchat' });

    expect(response.body.embedSnippet).toBe(
      `<script src="${server.url}/widget.js" data-channel="${response.body.id}" async></script>`,
    );
  });

  it('reduces allowed page URLs to their origin', async () => {
    const allowedOrigins = ['https://Shop.example/products?page=2', 'https://shop.example/'];

    const { response } = await postChannel({ type: 'webchat', settings: { allowedOrigins } });

    expect(response.body.settings.allowedOrigins).toEqual(['https://shop.example']);
  });

  it('refuses a callback URL that has a private address', async () => {
    const { response } = await postChannel({ type: 'other', settings: { callbackUrl: server.url } });

    expect(response.body.error.code).toBe('url_not_allowed');
  });
});

describe('PATCH /admin/channels/:id', () => {
  it('keeps the credentials that are not replaced', async () => {
    const { channel, patchChannel } = await createChannelFixture();

    await patchChannel({ credentials: { accessToken: 'new-token' } });

    const { credentials } = await getConnectedChannel(server.context, channel.id);
    expect(credentials).toEqual({ ...channel.credentials, accessToken: 'new-token' });
  });

  it('keeps the settings that are not replaced', async () => {
    const { patchChannel } = await createChannelFixture({
      type: 'instagram',
      settings: { instagramLogin: 'facebook' },
    });

    const response = await patchChannel({ settings: { humanAgent: true } });

    expect(response.body.settings).toEqual({ instagramLogin: 'facebook', humanAgent: true });
  });

  it('refuses the token of another Telegram bot', async () => {
    const { patchChannel } = await createChannelFixture({ type: 'telegram' });

    const response = await patchChannel({ credentials: { botToken: `1:${randomUUID()}` } });

    expect(response.status).toBe(400);
  });

  it('refuses a flow of another workspace', async () => {
    const { patchChannel } = await createChannelFixture();
    const otherWorkspace = await createTestWorkspace(server);
    const flowInput = { name: 'Welcome', keywords: [], steps: [{ id: 'end', type: 'handoff' }] };
    const { body: flow } = await otherWorkspace.admin.post('/admin/flows', flowInput);

    const response = await patchChannel({ defaultFlowId: flow.id });

    expect(response.status).toBe(404);
  });

  it('refuses a channel of another workspace', async () => {
    const { channel } = await createChannelFixture();
    const { admin } = await createTestWorkspace(server);

    const response = await admin.patch(`/admin/channels/${channel.id}`, { active: false });

    expect(response.status).toBe(404);
  });
});

describe('GET /channels', () => {
  it('does not show the verify token to an agent', async () => {
    const { agent, workspaceId } = await createTestWorkspace(server);
    await createTestChannel(server, workspaceId);

    const response = await agent.get('/channels');

    expect(response.body.items[0]).not.toHaveProperty('verifyToken');
  });

  it('continues after the cursor', async () => {
    const { agent, workspaceId } = await createTestWorkspace(server);
    await createTestChannel(server, workspaceId);
    await createTestChannel(server, workspaceId);
    const { body: allChannels } = await agent.get('/channels');
    const { body: firstPage } = await agent.get('/channels?limit=1');

    const response = await agent.get(`/channels?limit=1&cursor=${firstPage.nextCursor}`);

    expect(response.body).toEqual({ items: [allChannels.items[1]], nextCursor: null });
  });
});
