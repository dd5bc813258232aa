import { addMembership } from '../../harness/accounts';
import { expect } from '../../harness/fixtures';
import { chooseMenuItem, clickButton, getField } from '../../harness/web-actions';
import { webTest as test } from '../../harness/web-fixtures';

test('starts a new workspace at the checklist', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin);

  await expect(page.getByRole('heading', { name: '1 of 5 done' })).toBeVisible();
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

  await page.getByRole('dialog').getByText('Can’t reach the server').waitFor();
  await expect(getField(page, 'Name')).toHaveValue('VIP');
});
