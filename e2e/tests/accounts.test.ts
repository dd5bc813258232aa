import { addMembership, waitForEmailCode } from '../harness/accounts';
import { expect, submitSignIn, test } from '../harness/fixtures';
import { tapButton } from '../harness/tap-button';

const NEW_PASSWORD = 'a-new-password';

async function confirmDeletion(page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await tapButton(page.getByRole('dialog'), 'Delete account');
  await expect(page).toHaveURL('/sign-in');
}

test('acceptance check 1: a wrong password shows an error without leaving sign-in', async ({ workspace, openApp }) => {
  const page = await openApp(null);

  await submitSignIn(page, { email: workspace.agent.email, password: 'wrong-password' });

  await expect(page.getByText('Account not found or wrong password')).toBeVisible();
  await expect(page.getByTestId('tab-bar')).toBeHidden();
});

test('a password is reset with the emailed code', async ({ workspace, openApp, stack }) => {
  const { email } = workspace.agent;
  const page = await openApp(null);
  await page.getByTestId('sign-in-email').fill(email);

  await tapButton(page, 'Forgot password?');
  await tapButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForEmailCode(stack, email));
  await tapButton(page, 'Continue');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Save password');
  await tapButton(page, 'Continue');

  await expect(page.getByTestId('tab-bar')).toBeVisible();
});

test('an invited person joins with the emailed code', async ({ workspace, openApp, stack }) => {
  const email = `invited.${workspace.admin.email}`;
  await workspace.admin.post('/admin/users', { email, displayName: 'Dana Mansour', role: 'agent' });
  const page = await openApp(null);

  await tapButton(page, 'I have an invitation code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await waitForEmailCode(stack, email));
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Continue');
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await tapButton(page, 'Join workspace');
  await tapButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Oud & Amber, switch workspace' })).toBeVisible();
});

test('a removed membership drops the workspace from the open app', async ({
  workspace,
  createWorkspace,
  openApp,
  stack,
}) => {
  const page = await openApp(workspace.agent);
  await addMembership(stack, workspace.agent, await createWorkspace({ name: 'Palm Dental Clinic' }));

  await workspace.admin.delete(`/admin/users/${workspace.agent.userId}`);

  await expect(page.getByRole('button', { name: 'Palm Dental Clinic' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Oud & Amber' })).toBeHidden();
});

test('acceptance check 12: a deleted account cannot sign in again', async ({ workspace, openApp }) => {
  const page = await openApp(workspace.agent, { path: '/settings' });
  await tapButton(page, 'Delete account');
  await confirmDeletion(page);

  await submitSignIn(page, workspace.agent);

  await expect(page.getByText('Account not found or wrong password')).toBeVisible();
});

test('the successor of a deleted administrator becomes administrator', async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, { path: '/settings' });
  await tapButton(page, 'Delete account');

  await tapButton(page, workspace.agent.displayName);
  await confirmDeletion(page);

  const response = await workspace.agent.get('/workspaces');
  expect(response.body.items).toMatchObject([{ role: 'admin' }]);
});
