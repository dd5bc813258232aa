import { randomUUID } from 'node:crypto';
import { pollItems, waitForConversation } from '../harness/api-actions';
import { test as baseTest, expect } from '../harness/fixtures';
import { chooseMenuItem, clickButton } from '../harness/web-actions';

const test = baseTest.extend({
  /** The simulator's page, at the only customer of a new WhatsApp channel. */
  page: async ({ workspace, stack, createPage }, use) => {
    const channel = await workspace.seedChannel({ type: 'whatsapp', name: randomUUID() });
    await workspace.seedConversation();
    const page = await createPage({ reducedMotion: 'reduce' });
    await page.goto(stack.simulator.url);
    await page.getByRole('button', { name: channel.name }).click();
    await use(page);
  },
});

test('a message typed in the simulator reaches the inbox', async ({ page, workspace }) => {
  await page.getByRole('textbox', { name: 'Message' }).fill('هل وصل طلبي؟');
  await clickButton(page, 'Send');

  await pollItems(workspace.agent, '/conversations').toMatchObject([{ lastPreview: 'هل وصل طلبي؟' }]);
});

test('a file picked in the simulator reaches the inbox', async ({ page, workspace }) => {
  const fileChooser = page.waitForEvent('filechooser');
  await chooseMenuItem(page.getByRole('button', { name: 'Attach' }), 'Send a file');

  await (await fileChooser).setFiles({ name: 'address.txt', mimeType: 'text/plain', buffer: Buffer.from('Olaya') });

  await pollItems(workspace.agent, '/conversations').toMatchObject([{ lastMessage: { kind: 'document' } }]);
});

test('the simulator shows a staff reply', async ({ page, workspace }) => {
  const { sendReply } = await waitForConversation(workspace.agent);

  await sendReply('It ships today');

  await expect(page.getByRole('log').getByText('It ships today')).toBeVisible();
});

test('a fault chosen in the simulator fails the next reply', async ({ page, workspace }) => {
  const { sendReply } = await waitForConversation(workspace.agent);
  await chooseMenuItem(page.getByRole('button', { name: 'Fail next reply' }), 'Customer unreachable');
  await page.getByRole('button', { name: 'Next reply will fail' }).waitFor();

  await sendReply('It ships today');

  await pollItems(workspace.agent, '/conversations').toMatchObject([{ hasFailedMessage: true }]);
});
