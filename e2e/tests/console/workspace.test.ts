import { pollItems } from '../../harness/api-actions';
import { expect } from '../../harness/fixtures';
import { chooseMenuItem, chooseOption, clickButton, getField } from '../../harness/web-actions';
import { webTest as test } from '../../harness/web-fixtures';

test('saves the workspace settings', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/workspace');

  await getField(page, 'Business name').fill('Amber House');
  await chooseOption(getField(page, 'Country'), 'Qatar');
  await page.getByRole('radio', { name: 'Their own and unassigned ones' }).click();
  await clickButton(page, 'Save');

  const expectedSettings = { name: 'Amber House', country: 'QA', agentVisibility: 'own_and_unassigned' };
  await pollItems(workspace.admin, '/workspaces').toMatchObject([expectedSettings]);
});

test('asks before unsaved settings are lost', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/workspace');
  await getField(page, 'Business name').fill('Amber House');

  await page.getByRole('link', { name: 'Team' }).click();

  await expect(page.getByRole('dialog', { name: 'Leave this page?' })).toBeVisible();
});

test('signs out with unsaved settings only after a confirmation', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/workspace');
  await getField(page, 'Business name').fill('Amber House');
  await chooseMenuItem(page.getByRole('button', { name: 'Rami Khoury' }), 'Sign out');

  await clickButton(page.getByRole('dialog', { name: 'Leave this page?' }), 'Leave');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('leaves without a question after saving', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/workspace');
  await getField(page, 'Business name').fill('Amber House');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Amber House' }).waitFor();
  await expect(page.getByRole('button', { name: 'Save' })).toBeEnabled();

  await page.getByRole('link', { name: 'Team' }).click();

  await expect(page).toHaveURL('/console/team');
});
