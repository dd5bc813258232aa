import { addMembership, waitForPushRegistration } from '../harness/accounts';
import { expect, submitSignIn, test } from '../harness/fixtures';

function listNotifications(stack, pushToken) {
  return stack.pushes.filter(({ token }) => token === pushToken).map(({ notification }) => notification);
}

async function waitForNotification(stack, pushToken) {
  await expect.poll(() => listNotifications(stack, pushToken)).not.toEqual([]);
  return listNotifications(stack, pushToken)[0];
}

test.describe('acceptance check 7: assigning a conversation to a colleague', () => {
  let colleague;
  let colleaguePage;
  let conversation;

  test.beforeEach(async ({ workspace, openApp, stack }) => {
    conversation = await workspace.seedConversation({ contact: { name: 'Layla Haddad' } });
    colleague = await workspace.addMember({ displayName: 'Omar Fahad' });
    colleaguePage = await openApp(colleague);
    await waitForPushRegistration(stack, colleague);
    const page = await openApp(workspace.agent, { path: `/conversations/${conversation.id}` });

    await page.getByRole('button', { name: 'Assignee:' }).tap();
    await page.getByRole('radio', { name: 'Omar Fahad' }).tap();
  });

  test('sends a push to their phone', async ({ stack }) => {
    const notification = await waitForNotification(stack, colleague.pushToken);

    expect(notification.data).toMatchObject({ type: 'assigned', conversationId: conversation.id });
  });

  test('shows their avatar on the row', async () => {
    await expect(colleaguePage.getByTestId('conversation-row').getByLabel('Assigned to Omar')).toBeVisible();
  });
});

test.describe('a push for another workspace', () => {
  let page;
  let data;

  function tapInRunningApp() {
    return page.evaluate(
      (detail) => window.dispatchEvent(new CustomEvent('preview.notificationTap', { detail })),
      data,
    );
  }

  function tapWithColdStart() {
    return page.goto(`/?${new URLSearchParams({ notification: JSON.stringify(data) })}`);
  }

  test.beforeEach(async ({ workspace, createWorkspace, openApp, stack }) => {
    page = await openApp(workspace.agent);
    await waitForPushRegistration(stack, workspace.agent);
    const clinic = await createWorkspace({ name: 'Palm Dental Clinic' });
    await addMembership(stack, workspace.agent, clinic);
    const { customer } = await clinic.seedConversation();
    await customer.sendText('Can I book for Sunday?');
    ({ data } = await waitForNotification(stack, workspace.agent.pushToken));
  });

  for (const [situation, tapNotification] of [
    ['in the running app', tapInRunningApp],
    ['on a cold start', tapWithColdStart],
  ]) {
    test(`opens its conversation above that workspace's inbox ${situation}`, async () => {
      await tapNotification();
      await expect(page).toHaveURL(`/conversations/${data.conversationId}`);

      await page.getByRole('button', { name: 'Back' }).tap();

      await expect(page.getByRole('button', { name: 'Palm Dental Clinic, switch workspace' })).toBeVisible();
    });
  }
});

test('a phone gets no push for a user who signed out while offline', async ({ workspace, openApp, stack }) => {
  const { agent: previousUser, admin: nextUser } = workspace;
  const previousConversation = await workspace.seedConversation({ assignee: previousUser });
  const nextConversation = await workspace.seedConversation({ assignee: nextUser });
  const page = await openApp(previousUser, { path: '/settings' });
  await waitForPushRegistration(stack, previousUser);
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.context().setOffline(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).tap();
  await expect(page).toHaveURL('/sign-in');
  await page.context().setOffline(false);
  await submitSignIn(page, nextUser);
  await waitForPushRegistration(stack, nextUser);

  await previousConversation.customer.sendText('For the previous user');
  await nextConversation.customer.sendText('For the next user');

  await expect
    .poll(() => listNotifications(stack, previousUser.pushToken))
    .toMatchObject([{ data: { conversationId: nextConversation.id } }]);
});
