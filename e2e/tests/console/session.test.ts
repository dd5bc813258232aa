import { addMembership } from '../../harness/accounts';
import { expect } from '../../harness/fixtures';
import { chooseMenuItem, clickButton, getField } from '../../harness/web-actions';
import { webTest as test } from '../../harness/web-fixtures';

test('refuses an agent', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.agent);

  await expect(page.getByText('For administrators only')).toBeVisible();
});

test('starts a new workspace at the checklist', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin);

  await expect(page.getByRole('heading', { name: '1 of 5 done' })).toBeVisible();
});

test('refreshes an expired access token', async ({ workspace, stack: { database }, openConsole }) => {
  const page = await openConsole(workspace.admin);
  // A navigation during a token refresh would discard the new tokens, so no request may be in flight.
  await page.goto('about:blank');
  const sessionIds = database.selectFrom('authSessions').select('id').where('userId', '=', workspace.admin.userId);
  await database.deleteFrom('accessTokens').where('authSessionId', 'in', sessionIds).execute();

  await page.goto('/console/tags');

  await expect(page.getByText('No tags yet')).toBeVisible();
});

test('returns to sign-in when the session is revoked', async ({ workspace, stack: { database }, openConsole }) => {
  const page = await openConsole(workspace.admin, '/tags');
  await page.getByText('No tags yet').waitFor();
  await page.goto('about:blank');
  await database.deleteFrom('authSessions').where('userId', '=', workspace.admin.userId).execute();

  await page.goto('/console');

  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test('stays signed out after a reload', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin);

  await chooseMenuItem(page.getByRole('button', { name: 'Rami Khoury' }), 'Sign out');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('mirrors the layout in Arabic', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin);

  await chooseMenuItem(page.getByRole('button', { name: 'Rami Khoury' }), 'العربية');

  await expect(page.getByRole('link', { name: 'القنوات' })).toHaveCSS('direction', 'rtl');
});

test('shows the data of the selected workspace', async ({ workspace, createWorkspace, stack, openConsole }) => {
  const roastery = await createWorkspace({ name: 'Roastery' });
  await roastery.admin.post('/admin/tags', { label: 'Espresso', color: 'orange' });
  await addMembership(stack, workspace.admin, roastery, 'admin');
  const page = await openConsole(workspace.admin, '/tags');

  await chooseMenuItem(page.getByRole('button', { name: 'Oud & Amber' }), 'Roastery');

  await expect(page.getByText('Espresso')).toBeVisible();
});

test('loads a failed page again on Retry', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin);
  await page.route('**/tags?*', (route) => route.abort(), { times: 1 });
  await page.goto('/console/tags');

  await clickButton(page, 'Retry');

  await expect(page.getByText('No tags yet')).toBeVisible();
});

test('keeps a form’s text when saving fails', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/tags');
  await clickButton(page, 'New tag');
  await getField(page, 'Name').fill('VIP');
  await page.context().setOffline(true);

  await clickButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await expect(getField(page, 'Name')).toHaveValue('VIP');
});
