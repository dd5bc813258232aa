import { pollItems } from '../../harness/api-actions';
import { expect } from '../../harness/fixtures';
import { chooseRowAction, clickButton, getField, getRow } from '../../harness/web-actions';
import { webTest as test } from '../../harness/web-fixtures';

test('connects a WhatsApp number', async ({ workspace, stack, openConsole }) => {
  const { externalId, credentials } = stack.simulator.createAccount({ type: 'whatsapp' }).channelInput;
  const page = await openConsole(workspace.admin, '/channels');
  await clickButton(page, 'Connect a channel');
  await page.getByRole('button', { name: 'WhatsApp' }).click();
  await getField(page, 'Phone number ID').fill(externalId);
  await getField(page, 'Access token').fill(credentials.accessToken);
  await getField(page, 'App secret').fill(credentials.appSecret);
  await getField(page, 'WhatsApp Business account ID').fill(credentials.businessAccountId);
  await clickButton(page, 'Continue');

  await clickButton(page, 'Test connection');

  await expect(page.getByText('The connection works.')).toBeVisible();
});

test('explains a failed connection test', async ({ workspace, openConsole }) => {
  const channel = await workspace.getChannel('messenger');
  channel.account.isTokenRevoked = true;
  const page = await openConsole(workspace.admin, `/channels/${channel.id}`);

  await clickButton(page, 'Test connection');

  await expect(page.getByText('The credentials were refused.')).toBeVisible();
});

test('repairs a channel with a new access token', async ({ workspace, openConsole }) => {
  const { id, account } = await workspace.getChannel('messenger');
  await workspace.admin.patch(`/admin/channels/${id}`, { credentials: { accessToken: 'expired-token' } });
  await workspace.admin.post(`/admin/channels/${id}/test`);
  const page = await openConsole(workspace.admin, '/channels');

  await clickButton(page, 'Update token');
  await getField(page, 'Access token').fill(account.channelInput.credentials.accessToken);
  await clickButton(page, 'Save and test');

  await expect(page.getByText('The connection works.')).toBeVisible();
});

test('deactivates a channel', async ({ workspace, openConsole }) => {
  await workspace.seedChannel({ type: 'telegram', name: 'Support' });
  const page = await openConsole(workspace.admin, '/channels');

  await chooseRowAction(page, 'Support', 'Deactivate');
  await clickButton(page, 'Deactivate');

  await expect(getRow(page, 'Support')).toContainText('Deactivated');
});

test('allows a website that is typed without its scheme', async ({ workspace, openConsole }) => {
  const { id } = await workspace.getChannel('webchat');
  const page = await openConsole(workspace.admin, `/channels/${id}`);

  await getField(page, 'Websites').fill('shop.example.com/ar');
  await page.keyboard.press('Enter');
  await clickButton(page, 'Save');

  const expectedSettings = { allowedOrigins: ['https://shop.example.com'] };
  await pollItems(workspace.admin, '/admin/channels').toMatchObject([{ settings: expectedSettings }]);
});

test('asks before unsaved settings are lost', async ({ workspace, openConsole }) => {
  const { id } = await workspace.getChannel('webchat');
  const page = await openConsole(workspace.admin, `/channels/${id}`);
  await getField(page, 'Channel name').fill('Shop');

  await page.getByRole('link', { name: 'Team' }).click();

  await expect(page.getByRole('dialog', { name: 'Leave this page?' })).toBeVisible();
});

test('shows a template that was added at Meta after a sync', async ({ workspace, openConsole }) => {
  const { account } = await workspace.getChannel('whatsapp');
  const page = await openConsole(workspace.admin, '/templates');
  await page.getByRole('article').first().waitFor();
  account.templates.push({ ...account.templates[0], id: '900', name: 'new_offer', status: 'PENDING' });

  await clickButton(page, 'Sync from Meta');

  await expect(page.getByRole('article', { name: 'new_offer' })).toContainText('In review');
});
