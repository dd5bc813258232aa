import { revokeSessions, waitForEmailCode } from '../harness/accounts';
import { submitSignIn } from '../harness/fixtures';
import { scene } from '../harness/scene';
import { tapButton } from '../harness/tap-button';

const WRONG_CODE = '48190273';
const RATE_LIMIT_RESPONSE = { status: 429, json: { error: { code: 'rate_limited', message: 'Too many attempts' } } };

scene('sign-in', { tag: '@narrow' }, async ({ workspace, openApp, capture, t }) => {
  const page = await openApp(null);
  await page.getByTestId('sign-in-submit').waitFor();
  await capture(page, 'sign-in');

  await page.getByTestId('sign-in-submit').tap();
  await page.getByText(t('auth:fields.emailInvalid')).waitFor();
  await capture(page, 'sign-in-validation');

  await submitSignIn(page, { email: workspace.agent.email, password: 'wrong-password' });
  await page.getByText(t('errors:request.invalid_credentials')).waitFor();
  await capture(page, 'sign-in-wrong-password');

  await page.route('**/auth/sign-in', (route) => route.fulfill(RATE_LIMIT_RESPONSE));
  await page.getByTestId('sign-in-submit').tap();
  await page.getByText(t('errors:request.rate_limited')).waitFor();
  await capture(page, 'sign-in-rate-limited');

  await page.route('**/auth/sign-in', async (route) => {
    await capture(page, 'sign-in-submitting');
    await route.abort();
  });
  await page.getByTestId('sign-in-submit').tap();
  await page.getByText(t('auth:signIn.unreachable')).waitFor();
  await capture(page, 'sign-in-unreachable');

  await tapButton(page, t('auth:server.change'));
  await page.getByLabel(t('auth:server.label')).tap();
  await capture(page, 'change-server');
});

scene('expired session', async ({ workspace, openApp, capture, stack, t }) => {
  const page = await openApp(workspace.agent);
  await revokeSessions(stack, workspace.agent);
  await page.reload();
  await page.getByText(t('auth:signIn.sessionExpired')).waitFor();
  await capture(page, 'session-expired');
});

scene('password reset', async ({ workspace, openApp, capture, stack, t }) => {
  const { email } = workspace.agent;
  const page = await openApp(null);
  await page.getByTestId('sign-in-email').fill(email);
  await tapButton(page, t('auth:signIn.forgotPassword'));
  await page.getByText(t('auth:reset.emailTitle')).waitFor();
  await capture(page, 'reset-email');

  const codeField = page.getByRole('textbox', { name: t('auth:fields.code') });
  await tapButton(page, t('auth:reset.sendCode'));
  await codeField.waitFor();
  await capture(page, 'reset-code');

  await codeField.fill(WRONG_CODE);
  await tapButton(page, t('continue'));
  await page.getByText(t('errors:request.invalid_code')).waitFor();
  await capture(page, 'reset-wrong-code');

  await codeField.fill(await waitForEmailCode(stack, email));
  await tapButton(page, t('continue'));
  await page.getByLabel(t('auth:fields.newPassword')).fill('a-new-password');
  await capture(page, 'reset-new-password');

  await tapButton(page, t('auth:reset.savePassword'));
  await page.getByText(t('auth:reset.doneTitle')).waitFor();
  await capture(page, 'reset-done');
});

scene('invitation', async ({ workspace, openApp, capture, stack, t }) => {
  const email = `dana.${workspace.admin.email}`;
  await workspace.admin.post('/admin/users', { email, displayName: 'Dana Mansour', role: 'agent' });
  const page = await openApp(null);
  await page.getByTestId('sign-in-email').fill(email);
  await tapButton(page, t('auth:invitation.open'));
  const codeField = page.getByRole('textbox', { name: t('auth:fields.code') });
  await codeField.fill(WRONG_CODE);
  await capture(page, 'invitation-code');

  await tapButton(page, t('continue'));
  await page.getByText(t('errors:request.invalid_code')).waitFor();
  await capture(page, 'invitation-wrong-code');

  await codeField.fill(await waitForEmailCode(stack, email));
  await tapButton(page, t('continue'));
  await page.getByLabel(t('auth:fields.newPassword')).fill('a-new-password');
  await capture(page, 'invitation-password');

  await tapButton(page, t('auth:invitation.join'));
  await page.getByText(t('auth:invitation.doneTitle')).waitFor();
  await capture(page, 'invitation-done');
});
