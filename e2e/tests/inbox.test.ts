import { sendReplyInApp } from '../harness/composer';
import { expect, test } from '../harness/fixtures';
import { getRow, getRows } from '../harness/inbox-locators';
import { tapButton } from '../harness/tap-button';
import { swipeElement } from '../harness/touch';

const SWIPE_DISTANCE_PX = 150;
const layla = { name: 'Layla Haddad' };
const daniel = { name: 'Daniel Okafor' };

test.describe('acceptance check 2: channel filter', () => {
  async function filterToWebchat({ workspace, openApp }) {
    await workspace.seedConversation({ channelType: 'whatsapp', contact: layla });
    await workspace.seedConversation({ channelType: 'webchat', contact: daniel });
    const page = await openApp(workspace.agent);
    await tapButton(page, 'Channel');
    await page.getByRole('checkbox', { name: 'Website chat' }).tap();
    await tapButton(page, 'Show conversations');
    return page;
  }

  test('shows only website chat rows', async ({ workspace, openApp }) => {
    const page = await filterToWebchat({ workspace, openApp });

    await expect(getRows(page)).toHaveText([/Daniel Okafor/]);
  });

  test('restores all rows when the filter is cleared', async ({ workspace, openApp }) => {
    const page = await filterToWebchat({ workspace, openApp });
    await expect(getRows(page)).toHaveCount(1);

    await tapButton(page, 'Show all conversations');

    await expect(getRows(page)).toHaveCount(2);
  });
});

test('acceptance check 3: a conversation that is swiped to unread stays unread after a restart', async ({
  workspace,
  openApp,
}) => {
  await workspace.seedConversation({ contact: layla });
  const page = await openApp(workspace.agent);
  const badge = getRow(page, layla.name).getByLabel('1 unread');
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    swipeElement(getRow(page, layla.name), { x: SWIPE_DISTANCE_PX }),
  ]);
  await expect(badge).toBeVisible();

  await Promise.all([page.waitForResponse(/\/conversations\?/), page.reload()]);

  await expect(badge).toBeVisible();
});

test('acceptance check 8: a customer message moves its row to the top', async ({ workspace, openApp }) => {
  const { customer } = await workspace.seedConversation({
    contact: layla,
    messages: [{ from: 'customer', body: 'Hello', minutesAgo: 60 }],
  });
  await workspace.seedConversation({ contact: daniel });
  const page = await openApp(workspace.agent);
  await expect(getRows(page)).toHaveCount(2);

  await customer.sendText('Is my order shipped?');

  await expect(getRows(page)).toHaveText([/Layla Haddad.*Is my order shipped\?/, /Daniel Okafor/]);
});

test('reading on one phone clears the tab badge on the same user’s other phone', async ({ workspace, openApp }) => {
  await workspace.seedConversation({ contact: layla, unreadCount: 1 });
  const firstPage = await openApp(workspace.agent);
  const secondPage = await openApp(workspace.agent);
  const tabBar = secondPage.getByTestId('tab-bar');
  await expect(tabBar).toContainText('1');

  await swipeElement(getRow(firstPage, layla.name), { x: SWIPE_DISTANCE_PX });

  await expect(tabBar).not.toContainText('1');
});

test.describe('in Arabic', () => {
  test.use({ language: 'ar' });

  test('a swipe to the right archives', async ({ workspace, openApp, t }) => {
    await workspace.seedConversation({ contact: layla });
    const page = await openApp(workspace.agent);

    await swipeElement(getRow(page, layla.name), { x: SWIPE_DISTANCE_PX });

    await expect(page.getByText(t('inbox:empty.title'))).toBeVisible();
  });
});

test.describe('Needs reply', () => {
  async function openOnTwoPhones({ workspace, openApp }) {
    const { id } = await workspace.seedConversation({
      contact: layla,
      unreadCount: 1,
      messages: [{ from: 'customer', body: 'Hello', minutesAgo: 130 }],
    });
    const colleaguePage = await openApp(await workspace.addMember({ displayName: 'Omar Fahad' }));
    await tapButton(colleaguePage, 'Needs reply');
    await expect(getRows(colleaguePage)).toHaveCount(1);
    const agentPage = await openApp(workspace.agent);
    await Promise.all([
      agentPage.waitForResponse(`**/conversations/${id}/read-state`),
      getRow(agentPage, layla.name).tap(),
    ]);
    return { agentPage, colleaguePage };
  }

  test('stays for a colleague after an agent only reads the conversation', async ({ workspace, openApp }) => {
    const { colleaguePage } = await openOnTwoPhones({ workspace, openApp });

    await Promise.all([colleaguePage.waitForResponse(/needsReply=true/), colleaguePage.reload()]);

    await expect(getRow(colleaguePage, layla.name)).toContainText('Waiting 2 h');
  });

  test('ends for a colleague when an agent replies', async ({ workspace, openApp }) => {
    const { agentPage, colleaguePage } = await openOnTwoPhones({ workspace, openApp });

    await sendReplyInApp(agentPage, 'On its way');

    await expect(colleaguePage.getByText('No conversations match these filters')).toBeVisible();
  });
});

test('the list keeps its layout while a conversation covers it', async ({ workspace, openApp }) => {
  await workspace.seedConversation({ contact: layla });
  const page = await openApp(workspace.agent);

  await getRow(page, layla.name).tap();

  await getRows(page).waitFor({ state: 'hidden' });
  await expect(getRows(page)).not.toHaveJSProperty('offsetHeight', 0);
});
