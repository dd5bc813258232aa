import { test as baseTest, expect } from '../harness/fixtures';
import { getRows } from '../harness/inbox-locators';
import { createAppSessionItems, createStorageState } from '../harness/stored-sessions';

const DRAG_DISTANCE_PX = 150;

const test = baseTest.extend({
  /** The app inside the phone frame of a desktop window, with one conversation in its inbox. */
  app: async ({ workspace, stack, createPage }, use) => {
    await workspace.seedConversation();
    const storageState = createStorageState(process.env.PREVIEW_URL, {
      ...(await createAppSessionItems(stack.url, workspace.agent)),
      'preview.serverUrl': stack.url,
      'preview.pushPermission': 'granted',
    });
    const page = await createPage({ storageState });
    await page.goto(process.env.PREVIEW_URL);
    await use(page.frameLocator('iframe'));
  },
});

async function dragHorizontally(locator, distancePx) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distancePx, box.y + box.height / 2, { steps: 10 });
  await mouse.up();
}

test('a mouse drag scrolls to a filter that is off screen', async ({ app }) => {
  await dragHorizontally(app.getByRole('button', { name: 'Channel' }), -DRAG_DISTANCE_PX);

  await expect(app.getByRole('button', { name: 'Status' })).toBeInViewport({ ratio: 1 });
});

test('a swipe with the mouse does not open the conversation', async ({ app }) => {
  await dragHorizontally(getRows(app), DRAG_DISTANCE_PX);
  await getRows(app).getByLabel('1 unread').waitFor();

  await expect(app.getByTestId('conversation-view')).toHaveCount(0);
});

test('Escape closes a sheet', async ({ app }) => {
  await app.getByRole('button', { name: 'Channel' }).click();

  await app.getByRole('button', { name: 'Show conversations' }).press('Escape');

  await expect(app.getByRole('dialog')).toHaveCount(0);
});

test('a reload stays on the current screen', async ({ app }) => {
  const messageList = app.getByTestId('message-list');
  await getRows(app).click();
  await messageList.waitFor();

  await messageList.page().reload();

  await expect(messageList).toBeVisible();
});

test('an input in a sheet logs no warning', async ({ app }) => {
  const searchField = app.getByPlaceholder('Search teammates');
  await getRows(app).click();

  await app.getByRole('button', { name: /^Assignee: / }).click();
  await searchField.click();

  const consoleMessages = await searchField.page().consoleMessages();
  expect(consoleMessages.filter((message) => message.type() === 'warning')).toEqual([]);
});
