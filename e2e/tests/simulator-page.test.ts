import { randomUUID } from 'node:crypto';
import { REPOSITORY_ROOT } from '@inbox/server/environment';
import { execa } from 'execa';
import { pollItems, waitForConversation } from '../harness/api-actions';
import { expect, test } from '../harness/fixtures';

test.beforeAll(() => execa({ cwd: REPOSITORY_ROOT })`npm run build --workspace @inbox/simulator`);

/** Opens the simulator's page at the only customer of a new WhatsApp channel. */
async function openThread({ workspace, createPage }) {
  const channel = await workspace.seedChannel({ type: 'whatsapp', name: randomUUID() });
  await workspace.seedConversation();
  const page = await createPage();
  await page.goto(workspace.stack.simulator.url);
  await page.getByRole('button', { name: channel.name }).click();
  return page;
}

test('a message typed in the simulator reaches the inbox', async ({ workspace, createPage }) => {
  const page = await openThread({ workspace, createPage });

  await page.getByRole('textbox', { name: 'Message' }).fill('هل وصل طلبي؟');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await pollItems(workspace.agent, '/conversations').toMatchObject([{ lastPreview: 'هل وصل طلبي؟' }]);
});

test('a file picked in the simulator reaches the inbox', async ({ workspace, createPage }) => {
  const page = await openThread({ workspace, createPage });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach' }).click();
  await page.getByRole('menuitem', { name: 'Send a file' }).click();

  await (await fileChooser).setFiles({ name: 'address.txt', mimeType: 'text/plain', buffer: Buffer.from('Olaya') });

  await pollItems(workspace.agent, '/conversations').toMatchObject([{ lastMessage: { kind: 'document' } }]);
});

test('the simulator shows a staff reply', async ({ workspace, createPage }) => {
  const page = await openThread({ workspace, createPage });
  const { sendReply } = await waitForConversation(workspace.agent);

  await sendReply('It ships today');

  await expect(page.getByRole('log').getByText('It ships today')).toBeVisible();
});

test('a fault chosen in the simulator fails the next reply', async ({ workspace, createPage }) => {
  const page = await openThread({ workspace, createPage });
  const { sendReply } = await waitForConversation(workspace.agent);
  await page.getByRole('button', { name: 'Fail next reply' }).click();
  await page.getByRole('menuitem', { name: 'Customer unreachable' }).click();
  await page.getByRole('button', { name: 'Next reply will fail' }).waitFor();

  await sendReply('It ships today');

  await pollItems(workspace.agent, '/conversations').toMatchObject([{ hasFailedMessage: true }]);
});
