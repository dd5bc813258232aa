import { expect, test } from '../harness/fixtures';

const CLOSED_WINDOW_MESSAGES = [{ from: 'customer', body: 'Is my order shipped?', minutesAgo: 48 * 60 }];
/** Less than 1, because the browser rounds fractional bounds. */
const MIN_VISIBLE_RATIO = 0.99;

test.use({ isNarrow: true, fontScale: 2 });

const closedWindowTest = test.extend({
  conversationPage: async ({ workspace, openApp }, use) => {
    const { id } = await workspace.seedConversation({ messages: CLOSED_WINDOW_MESSAGES });
    await use(await openApp(workspace.agent, { path: `/conversations/${id}` }));
  },
});

closedWindowTest('doubles the size of a message', async ({ conversationPage }) => {
  const message = conversationPage.getByTestId('message-list').getByText('Is my order shipped?');

  await expect(message).toHaveCSS('font-size', '32px');
});

closedWindowTest('shows the whole reply state in the header', async ({ conversationPage }) => {
  const replyState = conversationPage.getByText('Reply window closed', { exact: true });

  await expect(replyState).toBeInViewport({ ratio: MIN_VISIBLE_RATIO });
});

closedWindowTest('keeps the template button on the screen', async ({ conversationPage }) => {
  const templateButton = conversationPage.getByRole('button', { name: 'Send template' });

  await expect(templateButton).toBeInViewport({ ratio: MIN_VISIBLE_RATIO });
});
