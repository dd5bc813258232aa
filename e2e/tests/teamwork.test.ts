import { waitForPushRegistration } from '../harness/accounts';
import { waitForConversation } from '../harness/api-actions';
import { expectVisibleWhileTyping, getComposer } from '../harness/composer';
import { expect, test } from '../harness/fixtures';

async function typeNote(page, text) {
  await page.getByRole('button', { name: 'Private note' }).tap();
  await page.getByRole('textbox', { name: 'Note for your team' }).fill(text);
}

test('shows a private note to a colleague', async ({ workspace, openApp }) => {
  const colleague = await workspace.addMember({ displayName: 'Omar Fahad' });
  const { id } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  const colleaguePage = await openApp(colleague, { path: `/conversations/${id}` });
  await colleaguePage.getByTestId('message-list').waitFor();
  await typeNote(page, 'Please check with the courier');

  await page.getByRole('button', { name: 'Add note' }).tap();

  await expect(colleaguePage.getByText('Please check with the courier')).toBeVisible();
});

test('does not deliver a private note to the customer', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const { listMessages, sendReply } = await waitForConversation(workspace.agent);
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

  await typeNote(page, 'Please check with the courier');
  await page.getByRole('button', { name: 'Add note' }).tap();
  await expect.poll(listMessages).toContainEqual(expect.objectContaining({ kind: 'note' }));

  // Messages are delivered in order, so the note would arrive before this reply.
  await sendReply('It ships today');
  await expect.poll(() => customer.receivedTexts).toEqual(['It ships today']);
});

test('notifies a colleague who is mentioned in a note', async ({ workspace, openApp, stack }) => {
  const colleague = await workspace.addMember({ displayName: 'Omar Fahad' });
  const { id } = await workspace.seedConversation();
  await openApp(colleague);
  await waitForPushRegistration(stack, colleague);
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await typeNote(page, 'Please check with the courier @om');
  await page.getByRole('button', { name: 'Omar Fahad' }).tap();

  await page.getByRole('button', { name: 'Add note' }).tap();

  await expect.poll(() => stack.pushes.filter((push) => push.token === colleague.pushToken)).toHaveLength(1);
});

test('shows that a colleague is typing a reply', async ({ workspace, openApp, t }) => {
  const colleague = await workspace.addMember({ displayName: 'Omar Fahad' });
  const { id } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  const colleaguePage = await openApp(colleague, { path: `/conversations/${id}` });
  const indicator = page.getByText(t('conversation:presence.typing', { name: 'Omar' }));

  await expectVisibleWhileTyping(indicator, getComposer(colleaguePage));
});

test('returns a snoozed conversation to a colleague’s inbox when the customer writes', async ({
  workspace,
  openApp,
}) => {
  const { id, customer } = await workspace.seedConversation();
  const colleaguePage = await openApp(await workspace.addMember({ displayName: 'Omar Fahad' }));
  const colleagueRow = colleaguePage.getByText('Layla Haddad');
  await colleagueRow.waitFor();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await page.getByRole('button', { name: 'Conversation options' }).tap();
  await page.getByRole('button', { name: 'Snooze', exact: true }).tap();
  await page.getByRole('button', { name: 'Next week' }).tap();
  await expect(colleagueRow).toBeHidden();

  await customer.sendText('Any news?');

  await expect(colleagueRow).toBeVisible();
});
