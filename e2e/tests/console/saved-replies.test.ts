import { expect } from '../../harness/fixtures';
import { chooseRowAction, clickButton, getField, getRow } from '../../harness/web-actions';
import { webTest as test } from '../../harness/web-fixtures';

test('creates a saved reply with a variable', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/saved-replies');

  await clickButton(page, 'New saved reply');
  await getField(page, 'Shortcut').fill('hello');
  await getField(page, 'Reply').fill('Hello ');
  await clickButton(page, 'Customer’s name');
  await clickButton(page, 'Save');

  await expect(getRow(page, '/hello')).toContainText('Hello Customer’s name');
});

test('edits a saved reply', async ({ workspace, openConsole }) => {
  await workspace.admin.post('/admin/saved-replies', { shortcut: 'hours', body: 'Until 9 pm' });
  const page = await openConsole(workspace.admin, '/saved-replies');

  await chooseRowAction(page, '/hours', 'Edit');
  await getField(page, 'Reply').fill('Until 11 pm');
  await clickButton(page, 'Save');

  await expect(getRow(page, '/hours')).toContainText('Until 11 pm');
});

test('continues typing after a variable that was inserted inside the text', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/saved-replies');
  await clickButton(page, 'New saved reply');
  await getField(page, 'Reply').fill('Hello !');
  await page.keyboard.press('ArrowLeft');
  await clickButton(page, 'Customer’s name');

  await page.keyboard.type(', welcome');

  await expect(page.getByRole('textbox', { name: 'Reply' })).toHaveValue('Hello {{contact.firstName}}, welcome!');
});
