import { revokeSessions } from '../../harness/accounts';
import { expect } from '../../harness/fixtures';
import { chooseMenuItem, clickButton, getField, getRow, triggerRefetch } from '../../harness/web-actions';
import { submitWebSignIn, webTest as test } from '../../harness/web-fixtures';

test('refuses an agent', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.agent);

  await expect(page.getByText('For administrators only')).toBeVisible();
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

test('stays signed out after a reload', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin);

  await chooseMenuItem(page.getByRole('button', { name: 'Rami Khoury' }), 'Sign out');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test.describe('after the session is revoked', () => {
  async function signInAgain(page, member) {
    await page.getByText('Your session has ended.').waitFor();
    await submitWebSignIn(page, member);
    await page.getByRole('dialog', { name: 'Sign in' }).waitFor({ state: 'detached' });
  }

  async function typeFlow(page) {
    await getField(page, 'Flow name').fill('Greeting');
    await getField(page, 'Message').fill('Welcome to our shop!');
  }

  test('signing in loads the requested page', async ({ workspace, stack, openConsole }) => {
    const page = await openConsole(workspace.admin);
    await revokeSessions(stack, workspace.admin);
    await page.goto('/console/tags');

    await signInAgain(page, workspace.admin);

    await expect(page.getByText('No tags yet')).toBeVisible();
  });

  test('signing in restores the page title', async ({ workspace, stack, openConsole }) => {
    const page = await openConsole(workspace.admin, '/tags');
    await page.getByText('No tags yet').waitFor();
    await revokeSessions(stack, workspace.admin);
    await triggerRefetch(page);

    await signInAgain(page, workspace.admin);

    await expect(page).toHaveTitle('Tags · Oud & Amber');
  });

  test('a flow that was typed before can be saved', async ({ workspace, stack, openConsole }) => {
    const page = await openConsole(workspace.admin, '/flows/new');
    await typeFlow(page);
    await revokeSessions(stack, workspace.admin);
    await triggerRefetch(page);
    await signInAgain(page, workspace.admin);

    await clickButton(page, 'Save flow');

    await expect(getRow(page, 'Greeting')).toBeVisible();
  });

  test('a dialog whose save was refused can be saved again', async ({ workspace, stack, openConsole }) => {
    const page = await openConsole(workspace.admin, '/tags');
    await clickButton(page, 'New tag');
    await getField(page, 'Name').fill('VIP');
    const revokeBeforeRequest = (route) => revokeSessions(stack, workspace.admin).then(() => route.continue());
    await page.route('**/admin/tags', revokeBeforeRequest, { times: 1 });
    await clickButton(page, 'Save');
    await signInAgain(page, workspace.admin);

    await clickButton(page, 'Save');

    await expect(getRow(page, 'VIP')).toBeVisible();
  });

  test('signing in from another tab keeps a typed flow', async ({ workspace, stack, openConsole }) => {
    const page = await openConsole(workspace.admin, '/flows/new');
    await typeFlow(page);
    await revokeSessions(stack, workspace.admin);
    const otherTab = await page.context().newPage();
    await otherTab.goto('/console');

    await signInAgain(otherTab, workspace.admin);

    await expect(getField(page, 'Flow name')).toHaveValue('Greeting');
  });

  test('another administrator does not get the typed flow', async ({ workspace, stack, openConsole }) => {
    const page = await openConsole(workspace.admin, '/flows/new');
    await typeFlow(page);
    await revokeSessions(stack, workspace.admin);
    await triggerRefetch(page);

    await signInAgain(page, await workspace.addMember({ role: 'admin' }));

    await expect(getField(page, 'Flow name')).toHaveValue('');
  });
});
