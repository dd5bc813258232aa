import { createSampleFile } from '@inbox/simulator';
import { pollItems, waitForConversation } from '../harness/api-actions';
import { expectVisibleWhileTyping, getComposer, sendReplyInApp } from '../harness/composer';
import { expect } from '../harness/fixtures';
import { tapButton } from '../harness/tap-button';
import { holdUntilVisible } from '../harness/touch';
import { clickButton, getField, selectFile } from '../harness/web-actions';
import { webTest as test } from '../harness/web-fixtures';

const QUESTION = 'Where is my order?';
const REPLY = 'It arrives on Sunday.';

async function startConversation(visitor, { agent }) {
  await visitor.sendText(QUESTION);
  return waitForConversation(agent);
}

test.describe('with an agent in the app', () => {
  test('the agent sees the visitor’s answer to a reply', async ({ visitor, workspace, openApp }) => {
    const { id } = await startConversation(visitor, workspace);
    const app = await openApp(workspace.agent, { path: `/conversations/${id}` });
    await sendReplyInApp(app, REPLY);
    await visitor.thread.getByText(REPLY).waitFor();

    await visitor.sendText('Thank you');

    await expect(app.getByTestId('message-list').getByText('Thank you')).toBeVisible();
  });

  test('the visitor sees an edit', async ({ visitor, workspace, openApp }) => {
    const { id } = await startConversation(visitor, workspace);
    const app = await openApp(workspace.agent, { path: `/conversations/${id}` });
    await sendReplyInApp(app, REPLY);
    await app.getByTestId('message-list').getByRole('img', { name: 'Read', exact: true }).waitFor();
    const editAction = app.getByText('Edit', { exact: true });

    await holdUntilVisible(app.getByTestId('message-list').getByText(REPLY), editAction);
    await editAction.tap();
    await getComposer(app).fill('It arrives on Monday.');
    await tapButton(app, 'Save edit');

    await expect(visitor.thread).toContainText(/It arrives on Monday\..*Edited/);
  });

  test('the visitor sees the agent typing', async ({ visitor, workspace, openApp }) => {
    const { id } = await startConversation(visitor, workspace);
    const app = await openApp(workspace.agent, { path: `/conversations/${id}` });

    await expectVisibleWhileTyping(visitor.thread.getByRole('img', { name: 'Typing' }), getComposer(app));
  });

  test('the agent sees the visitor typing', async ({ visitor, workspace, openApp }) => {
    const { id } = await startConversation(visitor, workspace);
    const app = await openApp(workspace.agent, { path: `/conversations/${id}` });

    await expectVisibleWhileTyping(app.getByText(/is typing/), visitor.composer);
  });
});

test('saves the optional details on the contact', async ({ visitor, workspace }) => {
  await getField(visitor.page, 'Name (optional)').fill('Layla Haddad');
  await getField(visitor.page, 'Email (optional)').fill('Layla@example.com');

  const { contact } = await startConversation(visitor, workspace);

  const response = await workspace.agent.get(`/contacts/${contact.id}`);
  expect(response.body).toMatchObject({ name: 'Layla Haddad', email: 'layla@example.com' });
});

test('keeps the draft when the email is invalid', async ({ visitor }) => {
  await getField(visitor.page, 'Email (optional)').fill('layla@');

  await visitor.sendText(QUESTION);

  await visitor.page.getByText('Check the email address').waitFor();
  await expect(visitor.composer).toHaveValue(QUESTION);
});

test('restores the history after a reload', async ({ visitor, workspace }) => {
  await startConversation(visitor, workspace);

  await visitor.page.reload();
  await visitor.launcher.click();

  await expect(visitor.thread).toContainText(QUESTION);
});

test('counts unread replies on the launcher of the next page', async ({ visitor, workspace }) => {
  const { sendReply } = await startConversation(visitor, workspace);
  await visitor.page.reload();

  await sendReply(REPLY);

  await expect(visitor.launcher).toHaveAccessibleName('Chat with us. Unread messages: 1');
});

test('reports a reply as delivered while the panel is closed', async ({ visitor, workspace }) => {
  const { sendReply, listMessages } = await startConversation(visitor, workspace);
  await clickButton(visitor.page, 'Close chat');

  await sendReply(REPLY);

  await expect.poll(listMessages).toContainEqual(expect.objectContaining({ body: REPLY, status: 'delivered' }));
});

test('sends queued messages in order after a network drop', async ({ visitor, workspace }) => {
  const { listMessages } = await startConversation(visitor, workspace);
  await visitor.page.context().setOffline(true);
  await visitor.sendText('First');
  await visitor.sendText('Second');
  await visitor.page.getByText('No connection').waitFor();

  await visitor.page.context().setOffline(false);

  await expect.poll(listMessages).toMatchObject([{ body: 'Second' }, { body: 'First' }, { body: QUESTION }]);
});

test('sends a message that was still queued when the page was left', async ({ visitor, workspace }) => {
  await visitor.page.route('**/webchat/channels/*/sessions', (route) => route.abort());
  await visitor.sendText(QUESTION);
  await visitor.page.goto('about:blank');
  await visitor.page.unrouteAll();

  await visitor.page.goBack();
  await visitor.launcher.click();

  expect((await waitForConversation(workspace.agent)).lastPreview).toBe(QUESTION);
});

test('shows a photo that the visitor attached', async ({ visitor }) => {
  const { fileName, bytes, mime } = await createSampleFile('image');

  await selectFile(visitor.page, fileName, bytes, mime);

  await expect(visitor.thread.getByRole('img', { name: fileName })).not.toHaveJSProperty('naturalWidth', 0);
});

test('explains why an empty file is not sent', async ({ visitor }) => {
  await selectFile(visitor.page, 'invoice.pdf', Buffer.alloc(0), 'application/pdf');

  await expect(visitor.thread.getByText('This file is empty.')).toBeVisible();
});

test('asks before the page is left while a file is queued', async ({ visitor }) => {
  const { fileName, bytes, mime } = await createSampleFile('image');
  await visitor.page.route('**/webchat/channels/*/sessions', (route) => route.abort());
  await selectFile(visitor.page, fileName, bytes, mime);
  await visitor.thread.getByText(fileName).waitFor();
  const dialogEvent = visitor.page.waitForEvent('dialog');

  await visitor.page.close({ runBeforeUnload: true });

  const dialog = await dialogEvent;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});

test('starts a new session when the stored one has expired', async ({ visitor, workspace, stack }) => {
  const { channelId } = await startConversation(visitor, workspace);
  await stack.database.deleteFrom('visitors').where('channelId', '=', channelId).execute();

  await visitor.sendText('Hello again');

  await pollItems(workspace.agent, '/conversations').toHaveLength(2);
});

test('returns the focus to the launcher on Escape', async ({ visitor }) => {
  await expect(visitor.composer).toBeFocused();

  await visitor.page.keyboard.press('Escape');

  await expect(visitor.launcher).toBeFocused();
});

test('prefers data-language to the language of the page', async ({ workspace, website }) => {
  const channel = await workspace.seedChannel({ type: 'webchat', settings: { allowedOrigins: [website.origin] } });

  const { page } = await website.openAsVisitor(channel.embedSnippet.replace('<script', '<script data-language="ar"'));

  await expect(page.getByRole('button', { name: 'تحدث معنا' })).toBeVisible();
});

test('tells the developer of a website that is not allowed', async ({ workspace, website }) => {
  const channel = await workspace.seedChannel({ type: 'webchat', settings: { allowedOrigins: [] } });

  const { page, launcher } = await website.openAsVisitor(channel.embedSnippet);

  await expect
    .poll(async () => (await page.consoleMessages()).map((message) => message.text()).join())
    .toContain('allowedOrigins');
  await expect(launcher).toHaveCount(0);
});
