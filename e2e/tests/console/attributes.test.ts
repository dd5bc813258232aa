import { createTestFlow } from '@inbox/server/test/flow-fixtures';
import { pollItems } from '../../harness/api-actions';
import { expect } from '../../harness/fixtures';
import { chooseOption, chooseRowAction, clickButton, getField, getRow } from '../../harness/web-actions';
import { webTest as test } from '../../harness/web-fixtures';

test('creates a tag with a color', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/tags');

  await clickButton(page, 'New tag');
  await getField(page, 'Name').fill('VIP');
  await page.getByRole('radio', { name: 'Purple' }).click();
  await clickButton(page, 'Save');

  await pollItems(workspace.admin, '/tags').toMatchObject([{ label: 'VIP', color: 'purple' }]);
});

test('says what deleting a tag affects', async ({ workspace, openConsole }) => {
  const { body: tag } = await workspace.admin.post('/admin/tags', { label: 'VIP', color: 'blue' });
  await workspace.seedContact({ name: 'Layla Haddad', tags: ['VIP'] });
  await createTestFlow(workspace.admin, [{ type: 'add_tag', tagId: tag.id }]);
  const page = await openConsole(workspace.admin, '/tags');

  await chooseRowAction(page, 'VIP', 'Delete');

  await expect(page.getByRole('dialog')).toContainText(/Contacts affected: 1\s*Flows affected: .Welcome/);
});

test('creates a custom field with options', async ({ workspace, openConsole }) => {
  const page = await openConsole(workspace.admin, '/custom-fields');

  await clickButton(page, 'New field');
  await getField(page, 'Name').fill('المدينة');
  await chooseOption(getField(page, 'Type'), 'List of options');
  await getField(page, 'Options').pressSequentially('Riyadh,Jeddah');
  await clickButton(page, 'Save');

  await pollItems(workspace.admin, '/custom-fields').toMatchObject([
    { label: 'المدينة', options: ['Riyadh', 'Jeddah'] },
  ]);
});

for (const [path, record] of [
  ['/tags', { label: 'Old name', color: 'blue' }],
  ['/custom-fields', { label: 'Old name', key: 'city', type: 'text' }],
]) {
  test(`renames a record of ${path}`, async ({ workspace, openConsole }) => {
    await workspace.admin.post(`/admin${path}`, record);
    const page = await openConsole(workspace.admin, path);

    await chooseRowAction(page, 'Old name', 'Edit');
    await getField(page, 'Name').fill('New name');
    await clickButton(page, 'Save');

    await expect(getRow(page, 'New name')).toBeVisible();
  });

  test(`deletes a record of ${path}`, async ({ workspace, openConsole }) => {
    await workspace.admin.post(`/admin${path}`, record);
    const page = await openConsole(workspace.admin, path);

    await chooseRowAction(page, 'Old name', 'Delete');
    await clickButton(page, 'Delete');

    await pollItems(workspace.admin, path).toEqual([]);
  });
}
