import { readFile } from 'node:fs/promises';
import { pollItems } from '../../harness/api-actions';
import { expect } from '../../harness/fixtures';
import { chooseOption, clickButton, getField, getRow, selectFile } from '../../harness/web-actions';
import { webTest } from '../../harness/web-fixtures';

const test = webTest.extend({
  page: async ({ workspace, openConsole }, use) => use(await openConsole(workspace.admin, '/contacts')),
});

async function importCsv(page, content) {
  await selectFile(page, 'contacts.csv', content);
  await clickButton(page, 'Start import');
}

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

test('imports a file as a spreadsheet saves it', async ({ page, workspace }) => {
  await importCsv(page, 'قائمة العملاء;\n\nالاسم;الجوال\nليلى حداد;966501234567\n');

  await pollItems(workspace.admin, '/contacts').toMatchObject([{ name: 'ليلى حداد', phone: '+966501234567' }]);
});

test('imports a column with the chosen mapping', async ({ page, workspace }) => {
  const fieldRequest = { key: 'birthday', label: 'Birthday', type: 'date' };
  const { body: field } = await workspace.admin.post('/admin/custom-fields', fieldRequest);
  await selectFile(page, 'contacts.csv', 'Name,Born\nLayla,03/04/1994');

  await chooseOption(getField(page, 'Born'), 'Birthday');
  await chooseOption(getField(page, 'How are the dates written?'), 'Month first');
  await clickButton(page, 'Start import');

  await pollItems(workspace.admin, '/contacts').toMatchObject([{ customValues: { [field.id]: '1994-03-04' } }]);
});

test('explains an invalid row', async ({ page }) => {
  await importCsv(page, 'Name,Phone\nLayla,0501234567\nOmar,9.66501E+11');

  await expect(getRow(page, 'Row 3')).toContainText(/9\.66501E\+11.*Format the column as Text/);
});

test('keeps a formula as text in the error report', async ({ page }) => {
  await importCsv(page, 'Name,Email\nLayla,=1+1');

  expect(await downloadFile(page, 'Download report')).toContain(`"'=1+1"`);
});

for (const [description, content, expectedMessage] of [
  ['is not UTF-8', Buffer.from([0xc7, 0xe1, 0xc7, 0xd3, 0xe3]), 'This isn’t a UTF-8 CSV file.'],
  ['is empty', '', 'This file has no contacts.'],
  ['has an unclosed quote', 'Name,Phone\n"Layla,0501234567', 'Row 2 has a quotation mark'],
]) {
  test(`names the cause when the file ${description}`, async ({ page }) => {
    await selectFile(page, 'contacts.csv', content);

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('continues an interrupted import at the failed batch', async ({ page }) => {
  const names = Array.from({ length: 1200 }, (_value, index) => `Customer ${index}`);
  let requestCount = 0;
  await page.route('**/admin/contacts/import', (route) => (++requestCount === 2 ? route.abort() : route.continue()));
  await importCsv(page, ['Name', ...names].join('\n'));

  await clickButton(page, 'Continue');

  await expect(page.getByRole('group', { name: 'Added' })).toContainText('1,200');
});

test('imports its own export unchanged', async ({ page, workspace }) => {
  await workspace.seedContact({ name: 'ليلى حداد', phone: '+966501234567' });

  await importCsv(page, await downloadFile(page, 'Download CSV'));

  await expect(page.getByRole('group', { name: 'Unchanged' })).toContainText('1');
});
