import { createApiClient } from '@inbox/server/test/api-client';
import { pollItems } from '../harness/api-actions';
import { expect } from '../harness/fixtures';
import { chooseOption, clickButton, getField } from '../harness/web-actions';
import { webTest as test } from '../harness/web-fixtures';

async function confirmDeletion(page, t, word) {
  await getField(page, t('deletion.confirmationLabel')).fill(word);
  await clickButton(page, t('deletion.action'));
}

for (const [language, word] of [
  ['en', 'DELETE'],
  ['ar', 'حذف'],
]) {
  test.describe(`in the language ${language}`, () => {
    test.use({ language });

    test('a deleted account cannot sign in', async ({ workspace, stack, openDeletionPage, t }) => {
      const { email, password } = workspace.agent;
      const page = await openDeletionPage(workspace.agent);

      await confirmDeletion(page, t, word);

      await page.getByText(t('deletion.done')).waitFor();
      expect((await createApiClient(stack.url).post('/auth/sign-in', { email, password })).status).toBe(401);
    });
  });
}

test('refuses a wrong password', async ({ workspace, openDeletionPage }) => {
  const page = await openDeletionPage({ ...workspace.agent, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toHaveText('Account not found or wrong password');
});

test('refuses a wrong confirmation word', async ({ workspace, openDeletionPage, t }) => {
  const page = await openDeletionPage(workspace.agent);

  await confirmDeletion(page, t, 'yes');

  await expect(page.getByText('Type the word exactly as shown.')).toBeVisible();
});

test('makes the chosen successor an administrator', async ({ workspace, openDeletionPage, t }) => {
  const page = await openDeletionPage(workspace.admin);
  await chooseOption(getField(page, /New administrator/), 'Sara Aziz');

  await confirmDeletion(page, t, 'DELETE');

  await pollItems(workspace.agent, '/workspaces').toMatchObject([{ role: 'admin' }]);
});

test('warns a sole member that the workspace closes', async ({ workspace, openDeletionPage }) => {
  await workspace.admin.delete(`/admin/users/${workspace.agent.userId}`);

  const page = await openDeletionPage(workspace.admin);

  await expect(page.getByText(/so it closes and its conversations are erased/)).toBeVisible();
});
