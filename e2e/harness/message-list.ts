import { expect } from './fixtures';

/** The message list is inverted, so its oldest row is at the highest scroll offset. */
export async function scrollBackUntilVisible(locator) {
  const messageList = locator.page().getByTestId('message-list');
  await expect(async () => {
    await messageList.evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(locator).toBeInViewport({ ratio: 0.9, timeout: 250 });
  }).toPass({ intervals: [0] });
}
