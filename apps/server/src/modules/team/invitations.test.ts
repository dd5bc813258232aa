import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it } from 'vitest';
import { createUserClient, generateEmail, getEmailedCode, NEW_PASSWORD, signIn } from '../../../test/account-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

async function createInvitation({ workspaceName = 'Palm Cafe', ...overrides } = {}) {
  const { admin, workspaceId } = await createTestWorkspace(server, { name: workspaceName });
  const request = { email: generateEmail(), displayName: 'Noor', role: 'agent', ...overrides };
  const { body: invitation } = await admin.post('/admin/users', request);
  return { ...invitation, admin, workspaceId, code: getEmailedCode(server, request.email) };
}

async function createExistingUser({ emailVerifiedAt }) {
  const { agent } = await createTestWorkspace(server);
  await server.database.updateTable('users').set({ emailVerifiedAt }).where('id', '=', agent.userId).execute();
  return agent;
}

function verifyInvitation({ email, code }) {
  return server.anonymous.post('/auth/invitation/verify', { email, code });
}

function acceptInvitation({ email, code }, password) {
  return server.anonymous.post('/auth/invitation/accept', { email, code, password });
}

describe('an invitation', () => {
  it('is listed for administrators', async () => {
    const { admin, email } = await createInvitation();

    const response = await admin.get('/admin/users');

    expect(response.body.items).toContainEqual(expect.objectContaining({ email, status: 'invited' }));
  });

  it('is written right to left for an Arabic recipient', async () => {
    await createInvitation({ locale: 'ar' });

    expect(server.mailer.sentMails.at(-1).html).toMatch(/dir="rtl".*دعوة للانضمام/s);
  });

  it('escapes markup in the workspace name', async () => {
    await createInvitation({ workspaceName: '<b>Shop' });

    expect(server.mailer.sentMails.at(-1).html).toContain('&lt;b&gt;Shop');
  });

  it('names its workspace to the holder of the code', async () => {
    const invitation = await createInvitation();

    const response = await verifyInvitation(invitation);

    expect(response.body).toEqual({
      workspaceId: invitation.workspaceId,
      workspaceName: 'Palm Cafe',
      requiresPassword: true,
    });
  });

  it.each([
    ['accepted', (invitation) => acceptInvitation(invitation, NEW_PASSWORD)],
    ['revoked', ({ admin, id }) => admin.delete(`/admin/invitations/${id}`)],
    ['sent again', ({ admin, email }) => admin.post('/admin/users', { email, displayName: 'Noor', role: 'agent' })],
    ['over 7 days old', () => (server.clock.offsetMs = milliseconds({ days: 8 }))],
  ])('has an invalid code once it is %s', async (_description, invalidateCode) => {
    const invitation = await createInvitation();
    await invalidateCode(invitation);

    const response = await acceptInvitation(invitation, NEW_PASSWORD);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('cannot be revoked from another workspace', async () => {
    const invitation = await createInvitation();
    const { admin } = await createTestWorkspace(server);

    expect((await admin.delete(`/admin/invitations/${invitation.id}`)).status).toBe(404);
  });
});

describe('accepting without an account', () => {
  it('creates a member with the invited role', async () => {
    const invitation = await createInvitation({ role: 'admin' });

    await acceptInvitation(invitation, NEW_PASSWORD);

    const { body: session } = await signIn(server, invitation.email, NEW_PASSWORD);
    const response = await createUserClient(server, session.accessToken).get('/workspaces');
    expect(response.body.items).toMatchObject([{ id: invitation.workspaceId, role: 'admin' }]);
  });

  it('requires a password', async () => {
    const response = await acceptInvitation(await createInvitation());

    expect(response.body.error.code).toBe('password_required');
  });
});

describe('accepting with a verified account', () => {
  it('adds the workspace without a password', async () => {
    const user = await createExistingUser({ emailVerifiedAt: new Date() });

    await acceptInvitation(await createInvitation({ email: user.email }));

    const response = await user.get('/workspaces');
    expect(response.body.items.map(({ name }) => name)).toEqual(['Oud & Amber', 'Palm Cafe']);
  });

  it('restores a removed membership', async () => {
    const { admin, email, code } = await createInvitation();
    await acceptInvitation({ email, code }, NEW_PASSWORD);
    const { body: session } = await signIn(server, email, NEW_PASSWORD);
    await admin.delete(`/admin/users/${session.user.id}`);
    await admin.post('/admin/users', { email, displayName: 'Noor', role: 'admin' });

    await acceptInvitation({ email, code: getEmailedCode(server, email) });

    const response = await createUserClient(server, session.accessToken).get('/workspaces');
    expect(response.body.items).toMatchObject([{ name: 'Palm Cafe', role: 'admin' }]);
  });
});

describe('accepting with an unverified account', () => {
  it('invalidates the password that the account’s creator knows', async () => {
    const { email } = await createExistingUser({ emailVerifiedAt: null });

    await acceptInvitation(await createInvitation({ email }), NEW_PASSWORD);

    expect((await signIn(server, email)).status).toBe(401);
  });

  it('revokes the account’s sessions', async () => {
    const user = await createExistingUser({ emailVerifiedAt: null });

    await acceptInvitation(await createInvitation({ email: user.email }), NEW_PASSWORD);

    expect((await user.get('/me')).status).toBe(401);
  });
});
