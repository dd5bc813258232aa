import { pollItems } from '../../harness/api-actions';
import { expect } from '../../harness/fixtures';
import { chooseRowAction, clickButton, getField, getRow } from '../../harness/web-actions';
import { webTest as test } from '../../harness/web-fixtures';

test('lists an invited teammate', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/team');

  await clickButton(page, 'Add a teammate');
  await getField(page, 'Name').fill('Noor Salem');
  await getField(page, 'Email').fill(`invited.${workspace.admin.email}`);
  await clickButton(page, 'Send invitation');

  await expect(getRow(page, 'Noor Salem').getByText('Invited', { exact: true })).toBeVisible();
});

test('resends an invitation', async ({ workspace, stack, openConsole }) => {
  const email = `invited.${workspace.admin.email}`;
  await workspace.admin.post('/admin/users', { email, displayName: 'Noor Salem', role: 'agent' });
  const page = await openConsole(workspace.admin, '/team');

  await chooseRowAction(page, 'Noor Salem', 'Resend invitation');

  await expect.poll(() => stack.mails.filter(({ to }) => to === email)).toHaveLength(2);
});

test('changes a role', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/team');

  await chooseRowAction(page, 'Sara Aziz', 'Change role');
  await page.getByRole('radio', { name: 'Administrator' }).click();
  await clickButton(page, 'Save');

  await expect(getRow(page, 'Sara Aziz')).toContainText('Administrator');
});

test('removes a member', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/team');

  await chooseRowAction(page, 'Sara Aziz', 'Remove from team');
  await clickButton(page, 'Remove from team');

  await pollItems(workspace.agent, '/workspaces').toEqual([]);
});

test('explains why the last administrator cannot be removed', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/team');

  await chooseRowAction(page, 'Rami Khoury', 'Remove from team');
  await clickButton(page, 'Remove from team');

  await expect(page.getByRole('alert')).toContainText('A workspace needs an administrator.');
});

test('asks for a password when the server cannot send email', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin);
  await page.route('**/admin/features', (route) => route.fulfill({ json: { mail: false } }));
  await page.goto('/console/team');

  await clickButton(page, 'Add a teammate');

  await expect(getField(page, 'Initial password')).toBeVisible();
});
