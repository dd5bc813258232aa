import { expect } from '../harness/fixtures';
import { getRow, getRows } from '../harness/inbox-locators';
import { respondWithServerError } from '../harness/route-handlers';
import { scene } from '../harness/scene';
import { tapButton } from '../harness/tap-button';
import { holdUntilVisible, startTouch } from '../harness/touch';

const LIST_URL_PATTERN = /\/conversations\?/;
const MINUTES_PER_DAY = 24 * 60;

scene('list', { tag: '@narrow' }, async ({ workspace, openApp, capture, t }) => {
  await workspace.seedDemoData();
  const page = await openApp(workspace.agent);
  await getRow(page, 'Layla Haddad').waitFor();
  await capture(page, 'list');

  await tapButton(page, t('inbox:filters.needsReply'));
  await capture(page, 'needs-reply');
  await tapButton(page, t('inbox:filters.needsReply'));

  await page.getByRole('searchbox').fill('ha');
  await page.getByTestId('message-result').first().waitFor();
  await capture(page, 'search');
  await page.getByRole('searchbox').fill('طلب');
  await expect(page.getByTestId('search-match').first()).toHaveText('طلب');
  await capture(page, 'search-messages');
  await page.getByRole('searchbox').fill('Zanzibar');
  await page.getByText(t('inbox:search.emptyMessage')).waitFor();
  await capture(page, 'search-no-results');
  await page.getByRole('searchbox').clear();

  await holdUntilVisible(getRow(page, 'Layla Haddad'), page.getByRole('dialog'));
  await capture(page, 'long-press-menu');
});

scene('swipes', async ({ workspace, openApp, capture, language, t }) => {
  await workspace.seedDemoData();
  const page = await openApp(workspace.agent);
  const startDistance = language === 'ar' ? -120 : 120;

  const touch = await startTouch(getRows(page).nth(3));
  await touch.moveBy({ x: startDistance });
  await capture(page, 'swipe-read');
  await touch.moveBy({ x: -1.65 * startDistance });
  await capture(page, 'swipe-archive');
  await touch.release();
  await page.getByRole('button', { name: t('common:undo') }).waitFor();
  await capture(page, 'undo');
});

scene('filters', async ({ workspace, openApp, capture, t }) => {
  await workspace.seedDemoData();
  const page = await openApp(workspace.agent);
  const applyButton = page.getByRole('button', { name: t('inbox:filters.apply'), exact: true });

  await tapButton(page, t('inbox:filters.snoozed'));
  await getRows(page).first().waitFor();
  await capture(page, 'snoozed');
  await tapButton(page, t('inbox:filters.snoozed'));

  await tapButton(page, t('inbox:filters.unread'));
  await capture(page, 'unread');
  await tapButton(page, t('inbox:actions.markAllRead'));
  await capture(page, 'mark-all-read');
  await tapButton(page, t('common:cancel'));

  await tapButton(page, t('inbox:filters.assignee'));
  await capture(page, 'filter-assignee');
  await page.getByRole('radio', { name: t('inbox:filters.me'), exact: true }).tap();

  await tapButton(page, t('inbox:filters.status'));
  await page.getByRole('checkbox', { name: t('common:statuses.pending') }).tap();
  await capture(page, 'filter-status');
  await applyButton.tap();

  await tapButton(page, t('inbox:filters.channel'));
  await page.getByRole('checkbox', { name: t('common:channelTypes.instagram') }).tap();
  await capture(page, 'filter-channel');
  await applyButton.tap();

  await page.getByText(t('inbox:empty.filteredTitle')).waitFor();
  await capture(page, 'no-match');
});

scene('row markers', { tag: '@narrow' }, async ({ workspace, openApp, capture, t }) => {
  const { agent } = workspace;
  const question = { from: 'customer', body: 'Can you deliver today?' };
  await workspace.seedConversation({
    contact: { name: 'Maria Fernanda de los Santos Al Hashimi Trading Company' },
    assignee: await workspace.addMember({ displayName: 'Abdulrahman Al Qahtani' }),
    tracked: true,
    unreadCount: 120,
    messages: Array.from({ length: 120 }, () => ({
      from: 'customer',
      body: 'We need 40 gift boxes for an event in Riyadh next week',
    })),
  });
  await workspace.seedConversation({
    contact: { name: 'عبد الرحمن بن عبد العزيز بن محمد آل الشيخ للتجارة' },
    botActive: true,
    messages: [{ ...question, minutesAgo: MINUTES_PER_DAY - 48 }],
  });
  await workspace.seedConversation({
    contact: { name: 'Emma Rossi' },
    assignee: agent,
    messages: [question, { from: agent, body: 'Yes, before 6.', errorCode: 'provider_unavailable' }],
  });
  await workspace.seedConversation({
    contact: { name: '', blocked: true },
    messages: [{ ...question, minutesAgo: 300 }],
  });
  await workspace.seedConversation({ contact: { name: 'Priya Nair' }, assignee: agent, messages: [question] });
  const deletedConversation = await workspace.seedConversation({ contact: { name: 'Yusuf Karim' } });
  const page = await openApp(agent);
  const backButton = page.getByRole('button', { name: t('common:back') });

  await getRow(page, 'Priya Nair').tap();
  await page.getByRole('textbox').fill('Let me check with the courier');
  await backButton.tap();
  await capture(page, 'row-markers');

  await getRow(page, 'Yusuf Karim').tap();
  await page.getByRole('textbox').fill('Your order is ready for pickup.');
  await page.context().setOffline(true);
  await tapButton(page, t('common:send'));
  await backButton.tap();
  await page.getByText(t('inbox:offline')).waitFor();
  await capture(page, 'offline');

  await workspace.admin.delete(`/contacts/${deletedConversation.contactId}`);
  await page.context().setOffline(false);
  await tapButton(page, t('inbox:unsent.review'));
  await capture(page, 'unsent-messages');
});

scene('loading', async ({ workspace, openApp, capture, t }) => {
  const page = await openApp(workspace.agent);
  await page.getByText(t('inbox:empty.title')).waitFor();
  await capture(page, 'empty');

  const pendingRoutes = [];
  await page.route(LIST_URL_PATTERN, (route) => pendingRoutes.push(route));
  await tapButton(page, t('inbox:filters.unread'));
  await capture(page, 'skeleton');

  await Promise.all(pendingRoutes.map(respondWithServerError));
  await page.getByRole('button', { name: t('common:retry') }).waitFor();
  await capture(page, 'error');
});

scene('next page', async ({ workspace, openApp, capture }) => {
  await workspace.seedDemoData();
  for (let index = 0; index < 20; index += 1) {
    await workspace.seedConversation();
  }
  const page = await openApp(workspace.agent);
  const pendingRoutes = [];
  await page.route(/cursor=/, (route) => pendingRoutes.push(route));
  await page.getByTestId('conversation-list').getByRole('progressbar').waitFor();
  await getRows(page).first().waitFor();

  await expect(async () => {
    await page.getByTestId('conversation-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    // The list grows until its last row renders, which triggers the request.
    expect(pendingRoutes).not.toEqual([]);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 0.9, timeout: 500 });
  }).toPass();
  await capture(page, 'next-page');
});
