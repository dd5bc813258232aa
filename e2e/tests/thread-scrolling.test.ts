import { expect, test } from '../harness/fixtures';
import { getRows } from '../harness/inbox-locators';
import { scrollBackUntilVisible } from '../harness/message-list';
import { tapButton } from '../harness/tap-button';

function createLongThreadSeed(lastMessage = {}) {
  const messages = Array.from({ length: 120 }, (_value, index) => ({ from: 'customer', body: `Message ${index + 1}` }));
  return { messages: [...messages, { from: 'customer', body: 'Latest message', ...lastMessage }] };
}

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
  // The highlight is brief, so the page itself watches for it, from before the tap.
  const highlightAppearance = page.waitForFunction(() => document.querySelector('[data-testid="row-highlight"]'));

  await page.getByTestId('message-result').tap();
  await highlightAppearance;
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
  await expect(visibleMessage).toBeInViewport();
  // The list corrects its position until the highlight ends.
  await page.getByTestId('row-highlight').waitFor({ state: 'detached' });
  const initialBox = await visibleMessage.boundingBox();

  await customer.sendText('Are you there?');

  await page.getByTestId('conversation-view').getByRole('img', { name: '1 unread' }).waitFor();
  await expect.poll(async () => Math.abs((await visibleMessage.boundingBox()).y - initialBox.y)).toBeLessThan(2);
});
