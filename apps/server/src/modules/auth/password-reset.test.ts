import { describe, expect, it } from 'vitest';
import {
  findTablesContaining,
  generateEmail,
  getEmailedCode,
  NEW_PASSWORD,
  signIn,
} from '../../../test/account-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

async function requestReset(email, locale) {
  const response = await server.anonymous.post('/auth/reset', { email, locale });
  await server.waitForJobs();
  return response;
}

function confirmReset(email, code) {
  return server.anonymous.post('/auth/reset/confirm', { email, code, password: NEW_PASSWORD });
}

async function createResetFixture() {
  const { agent, admin } = await createTestWorkspace(server);
  await requestReset(agent.email);
  return { agent, admin, email: agent.email, code: getEmailedCode(server, agent.email) };
}

describe('POST /auth/reset', () => {
  it('succeeds for an unknown email', async () => {
    expect((await requestReset(generateEmail())).status).toBe(204);
  });

  it('sends nothing to an unknown email', async () => {
    const email = generateEmail();

    await requestReset(email);

    expect(server.mailer.sentMails.map(({ to }) => to)).not.toContain(email);
  });

  it.each([
    ['system', 'ar', 'إعادة تعيين كلمة المرور'],
    ['ar', 'en', 'إعادة تعيين كلمة المرور'],
    ['system', undefined, 'Reset your password'],
  ])('with userLocale=%s, requestLocale=%s has the subject "%s"', async (userLocale, requestLocale, subject) => {
    const { agent } = await createTestWorkspace(server);
    await agent.patch('/me', { locale: userLocale });

    await requestReset(agent.email, requestLocale);

    expect(server.mailer.sentMails.at(-1)).toMatchObject({ to: agent.email, subject });
  });

  it('does not store the code', async () => {
    const { code } = await createResetFixture();

    expect(await findTablesContaining(server, code)).toEqual([]);
  });

  it('refuses the sixth request in an hour', async () => {
    const email = generateEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestReset(email)));

    expect((await requestReset(email)).status).toBe(429);
  });
});

describe('POST /auth/reset/verify', () => {
  it('leaves the code usable', async () => {
    const { email, code } = await createResetFixture();

    await server.anonymous.post('/auth/reset/verify', { email, code });

    expect((await confirmReset(email, code)).status).toBe(204);
  });

  it('refuses the code of another account', async () => {
    const { admin, code } = await createResetFixture();

    const response = await server.anonymous.post('/auth/reset/verify', { email: admin.email, code });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'invalid_code' } } });
  });
});

describe('POST /auth/reset/confirm', () => {
  it('revokes every session', async () => {
    const { agent, email, code } = await createResetFixture();

    await confirmReset(email, code);

    expect((await agent.get('/me')).status).toBe(401);
  });

  it('accepts a code in Arabic-Indic digits', async () => {
    const { email, code } = await createResetFixture();
    const arabicCode = code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

    expect((await confirmReset(email, arabicCode)).status).toBe(204);
  });

  it('clears the account’s failed sign-in attempts', async () => {
    const { email, code } = await createResetFixture();
    await Promise.all(Array.from({ length: 10 }, () => signIn(server, email, 'wrong-password')));

    await confirmReset(email, code);

    expect((await signIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  it('accepts a code only once among parallel requests', async () => {
    const { email, code } = await createResetFixture();

    const responses = await Promise.all([confirmReset(email, code), confirmReset(email, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 400]);
  });

  it('refuses a code after 15 minutes', async () => {
    const { email, code } = await createResetFixture();
    server.clock.offsetMs = 15 * 60_000;

    expect((await confirmReset(email, code)).body.error.code).toBe('invalid_code');
  });

  it('refuses a code that a newer one replaced', async () => {
    const { email, code } = await createResetFixture();
    await requestReset(email);

    expect((await confirmReset(email, code)).body.error.code).toBe('invalid_code');
  });

  it('refuses the correct code after five wrong ones', async () => {
    const { email, code } = await createResetFixture();
    const wrongCode = code.replace(/^\d/, (digit) => (Number(digit) + 1) % 10);
    await Promise.all(Array.from({ length: 5 }, () => confirmReset(email, wrongCode)));

    expect((await confirmReset(email, code)).status).toBe(429);
  });
});
