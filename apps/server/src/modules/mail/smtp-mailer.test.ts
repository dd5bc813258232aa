import { beforeEach, describe, expect, it } from 'vitest';
import { generateEmail, NEW_PASSWORD, signIn } from '../../../test/account-fixtures';
import { REFUSED_RECIPIENT, setUpSmtpServer } from '../../../test/local-smtp-server';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { createLogger } from '../../logger';
import { createSmtpMailer } from './smtp-mailer';

const smtpServer = await setUpSmtpServer();
const server = await setUpTestServer({ environment: { MAIL_FROM: 'Inbox <inbox@example.com>' } });

function configureMailer(smtpUrl) {
  const configuration = { ...server.context.configuration, SMTP_URL: smtpUrl };
  server.context.mailer = createSmtpMailer(configuration, createLogger('silent'));
}

function inviteMember(admin, email) {
  return admin.post('/admin/users', { email, displayName: 'Noor', role: 'agent' });
}

describe('with SMTP_URL', () => {
  beforeEach(() => configureMailer(smtpServer.url));

  it('a password reset completes with the code that the SMTP server received', async () => {
    const { email } = (await createTestWorkspace(server)).agent;
    await server.anonymous.post('/auth/reset', { email });
    await server.waitForJobs();
    const [code] = smtpServer.receivedMails.find(({ to }) => to === email).source.match(/^\d{8}$/m);

    await server.anonymous.post('/auth/reset/confirm', { email, code, password: NEW_PASSWORD });

    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('mail comes from MAIL_FROM', async () => {
    const { admin } = await createTestWorkspace(server);
    const email = generateEmail();

    await inviteMember(admin, email);

    expect(smtpServer.receivedMails.at(-1)).toMatchObject({ from: 'inbox@example.com', to: email });
  });

  it('a line break in the workspace name adds no mail header', async () => {
    const { admin } = await createTestWorkspace(server, { name: 'Shop\r\nBcc: other@example.com' });
    const email = generateEmail();

    await inviteMember(admin, email);

    const [headers] = smtpServer.receivedMails.find(({ to }) => to === email).source.split('\r\n\r\n');
    expect(headers).not.toMatch(/^Bcc:/m);
  });

  it('the administrator learns that an invitation was refused', async () => {
    const { admin } = await createTestWorkspace(server);

    const response = await inviteMember(admin, REFUSED_RECIPIENT);

    expect(response).toMatchObject({ status: 502, body: { error: { code: 'provider_error' } } });
  });
});

describe('without SMTP_URL', () => {
  beforeEach(() => configureMailer(undefined));

  it('a password reset reports that mail is not configured', async () => {
    const response = await server.anonymous.post('/auth/reset', { email: generateEmail() });

    expect(response.body.error.code).toBe('mail_not_configured');
  });

  it('GET /admin/features reports mail as disabled', async () => {
    const { admin } = await createTestWorkspace(server);

    const response = await admin.get('/admin/features');

    expect(response.body).toMatchObject({ mail: false, androidPush: true, iosPush: true });
  });
});
