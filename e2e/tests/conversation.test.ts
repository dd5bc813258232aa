import { expect, test } from '../harness/fixtures';
import { getRows } from '../harness/inbox-locators';
import { scrollBackUntilVisible } from '../harness/message-list';
import { tapButton } from '../harness/tap-button';
import { swipeElement } from '../harness/touch';

const REPLY_TEXT = 'It ships today.';
const CLOSED_WINDOW_SEED = { messages: [{ from: 'customer', body: 'Is my order shipped?', minutesAgo: 25 * 60 }] };

async function sendReply(page) {
  await page.getByRole('textbox', { name: 'Message' }).fill(REPLY_TEXT);
  await page.getByRole('button', { name: 'Send', exact: true }).tap();
}

function getDeliveryStatus(page, name) {
  return page.getByTestId('message-list').getByRole('img', { name, exact: true });
}

function createLongThreadSeed(lastMessage = {}) {
  const messages = Array.from({ length: 120 }, (_value, index) => ({ from: 'customer', body: `Message ${index + 1}` }));
  return { messages: [...messages, { from: 'customer', body: 'Latest message', ...lastMessage }] };
}

test('shows a reply as read after the provider reports it', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await sendReply(page);
  await expect.poll(() => customer.receivedTexts).toEqual([REPLY_TEXT]);

  await customer.sendStatus(customer.receivedMessages[0], 'read');

  await expect(getDeliveryStatus(page, 'Read')).toBeVisible();
});

test('acceptance check 5: a closed window offers only approved templates', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedConversation(CLOSED_WINDOW_SEED);
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

  await page.getByRole('button', { name: 'Send template' }).tap();

  await expect(page.getByText('Ready for pickup', { exact: true })).toBeVisible();
  await expect(page.getByText(/Eid offer|Flash sale/)).toHaveCount(0);
  await expect(page.getByPlaceholder('Message', { exact: true })).toHaveCount(0);
});

test('delivers a template with header, body and button variables', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation(CLOSED_WINDOW_SEED);
  const page = await openApp(workspace.agent, { path: `/conversations/${id}?sheet=templates` });
  await page.getByRole('button', { name: /Order shipped.*English/ }).tap();
  await page.getByRole('textbox', { name: /Order number/ }).fill('48190');
  await page.getByRole('textbox', { name: 'Delivery day' }).fill('Monday');
  await page.getByRole('textbox', { name: /^Link for/ }).fill('48190');

  await page.getByRole('button', { name: 'Send', exact: true }).tap();

  await expect.poll(() => customer.receivedTexts).toEqual([expect.stringMatching(/Hello Layla, .* on Monday/)]);
});

test('acceptance check 6: a reply takes the conversation over from the bot', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedConversation({ botActive: true });
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

  await sendReply(page);

  await expect(page.getByRole('button', { name: 'Bot off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Assignee: Sara' })).toBeVisible();
});

test('acceptance check 9: a reply written offline is sent after reconnecting', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await page.getByTestId('message-list').waitFor();
  await page.context().setOffline(true);
  await sendReply(page);
  await expect(getDeliveryStatus(page, 'Sending')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getDeliveryStatus(page, 'Sent')).toBeVisible();
  expect(customer.receivedTexts).toEqual([REPLY_TEXT]);
});

test('acceptance check 9: Resend delivers a rejected reply once', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  customer.account.failNextSend();
  await sendReply(page);
  await expect(getDeliveryStatus(page, 'Failed')).toBeVisible();

  await page.getByRole('button', { name: 'Resend' }).tap();

  await expect(getDeliveryStatus(page, 'Sent')).toBeVisible();
  expect(customer.receivedTexts).toEqual([REPLY_TEXT]);
});

test('loads the whole history while scrolling back', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedConversation(createLongThreadSeed());
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  const firstMessage = page.getByText('Message 1', { exact: true });

  await scrollBackUntilVisible(firstMessage);

  await expect(firstMessage).toBeInViewport();
});

test('scrolls to the original of a quote that is not loaded', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedConversation(createLongThreadSeed({ quotedIndex: 19 }));
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

  await page.getByRole('link', { name: /Message 20/ }).tap();

  await expect(page.getByText('Message 21', { exact: true })).toBeInViewport();
});

test('opens at the unread divider when the unread messages exceed the screen', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedConversation({
    messages: createLongThreadSeed().messages.slice(0, 40),
    unreadCount: 35,
  });

  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

  await expect(page.getByText('Unread messages')).toBeInViewport();
});

test('stays at a search result in the middle of a cached thread', async ({ workspace, openApp }) => {
  const messages = Array.from({ length: 220 }, (_value, index) => ({ from: 'customer', body: `Order W-${index}.` }));
  await workspace.seedConversation({ messages, unreadCount: 0 });
  const page = await openApp(workspace.agent);
  const messageList = page.getByTestId('message-list');
  await getRows(page).tap();
  await messageList.waitFor();
  await tapButton(page, 'Back');
  await page.getByRole('searchbox').fill('W-80');

  await page.getByTestId('message-result').tap();
  await page.getByTestId('row-highlight').waitFor();
  await page.getByTestId('row-highlight').waitFor({ state: 'detached' });

  await expect(messageList.getByText('W-80')).toBeInViewport();
});

test('jumps from an old message to the latest one', async ({ workspace, openApp }) => {
  const { id } = await workspace.seedConversation(createLongThreadSeed());
  const page = await openApp(workspace.agent, { path: `/conversations/${id}?sequence=20` });
  await expect(page.getByText('Message 20', { exact: true })).toBeInViewport();

  await page.getByRole('button', { name: 'Jump to latest' }).tap();

  await expect(page.getByTestId('message-list').getByText('Latest message')).toBeInViewport();
});

test('keeps the scroll position when a message arrives', async ({ workspace, openApp }) => {
  const { id, customer } = await workspace.seedConversation(createLongThreadSeed());
  const page = await openApp(workspace.agent, { path: `/conversations/${id}?sequence=100` });
  const visibleMessage = page.getByText('Message 100', { exact: true });
  await page.getByRole('button', { name: 'Jump to latest' }).tap({ trial: true });
  const initialBox = await visibleMessage.boundingBox();

  await customer.sendText('Are you there?');

  await page.getByTestId('conversation-view').getByRole('img', { name: '1 unread' }).waitFor();
  await expect.poll(async () => Math.abs((await visibleMessage.boundingBox()).y - initialBox.y)).toBeLessThan(2);
});

for (const [language, offsetX] of [
  ['en', 100],
  ['ar', -100],
]) {
  test.describe(`in ${language}`, () => {
    test.use({ language });

    test('starts a reply with a swipe in the reading direction', async ({ workspace, openApp, t }) => {
      const { id } = await workspace.seedConversation();
      const page = await openApp(workspace.agent, { path: `/conversations/${id}` });

      await swipeElement(page.getByTestId('message-bubble'), { x: offsetX });

      await expect(page.getByRole('button', { name: t('composer:cancelReply') })).toBeVisible();
    });
  });
}
