import { createSampleFile } from '@inbox/simulator';
import { pickFiles } from '../harness/file-picker';
import { expect, test } from '../harness/fixtures';
import { tapButton } from '../harness/tap-button';
import { startTouch } from '../harness/touch';

const ARABIC_FILE_NAME = 'فاتورة رقم ١٢٣ (نهائي).pdf';

test('acceptance check 4: a photo from the camera moves from pending to sent', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}`, permissions: ['camera'] });
  const suspendedUpload = new Promise((resolve) => page.route('**/media?*', resolve));

  await page.getByRole('button', { name: 'Camera' }).tap();
  await page.getByRole('button', { name: 'Take photo' }).tap();
  await tapButton(page, 'Send');

  await expect(page.getByRole('img', { name: 'Sending' })).toBeVisible();
  await (await suspendedUpload).continue();
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(customer.receivedMessages).toMatchObject([{ kind: 'image', file: { mime: 'image/jpeg' } }]);
});

test('a recorded voice message reaches the customer', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}`, permissions: ['microphone'] });

  const touch = await startTouch(page.getByRole('button', { name: 'Record voice message' }));
  await expect(page.getByRole('timer')).toHaveText(/[1-9]/);
  await touch.release();

  await expect
    .poll(() => customer.receivedMessages)
    .toMatchObject([{ file: { mime: expect.stringMatching(/^audio/) } }]);
});

test('a customer’s voice message plays', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await customer.sendMessage({ kind: 'voice' });

  await tapButton(page, 'Play');

  await expect(page.getByRole('slider', { name: 'Playback position' })).toHaveAttribute('aria-valuetext', /[1-9]/);
});

test('a picked document reaches the customer with its Arabic name', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  const file = { ...(await createSampleFile('document')), fileName: ARABIC_FILE_NAME };

  await page.getByRole('button', { name: 'Attach' }).tap();
  await pickFiles(page.getByRole('button', { name: 'Document' }), [file]);
  await tapButton(page, 'Send');

  await expect.poll(() => customer.receivedMessages).toMatchObject([{ file: { fileName: ARABIC_FILE_NAME } }]);
});

test('a template reaches the customer with its header photo', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

  await page.getByRole('button', { name: 'Attach' }).tap();
  await page.getByRole('button', { name: 'Template' }).tap();
  await page.getByText('Good news').tap();
  await pickFiles(page.getByText('Choose a photo'), [await createSampleFile('image')]);
  await page.getByText('photo.jpg').waitFor();
  await page.getByRole('dialog').getByRole('textbox').fill('Amber 50 ml');
  await tapButton(page, 'Send');

  await expect
    .poll(() => customer.receivedMessages)
    .toMatchObject([{ kind: 'template', file: { mime: 'image/jpeg' } }]);
});
