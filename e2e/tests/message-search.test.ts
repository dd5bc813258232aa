import { expect, test } from '../harness/fixtures';
import { getRows } from '../harness/inbox-locators';
import { tapButton } from '../harness/tap-button';

test('a search result in the middle of a cached thread stays on screen', async ({ workspace, openApp }) => {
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
