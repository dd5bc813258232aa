import { expect, test } from '../harness/fixtures';
import { getRows } from '../harness/inbox-locators';

const DRAG_DISTANCE = 150;

const desktopTest = test.extend({
  /** The app inside the phone frame of a desktop window, with one conversation in its inbox. */
  app: async ({ workspace, openApp, createPage }, use) => {
    await workspace.seedConversation();
    const phonePage = await openApp(workspace.agent);
    await getRows(phonePage).waitFor();
    const storageState = await phonePage.context().storageState();
    await phonePage.close();

    const page = await createPage({ storageState });
    await page.goto(process.env.PREVIEW_URL);
    await use(page.frameLocator('iframe'));
  },
});

async function dragHorizontally(locator, distance) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 10 });
  await mouse.up();
}

desktopTest('a mouse drag scrolls to a filter that is off screen', async ({ app }) => {
  await dragHorizontally(app.getByRole('button', { name: 'Channel' }), -DRAG_DISTANCE);

  await expect(app.getByRole('button', { name: 'Status' })).toBeInViewport({ ratio: 1 });
});

desktopTest('a swipe with the mouse does not open the conversation', async ({ app }) => {
  await dragHorizontally(getRows(app), DRAG_DISTANCE);
  await app.getByText('Marked as unread').waitFor();

  await expect(app.getByTestId('conversation-view')).toHaveCount(0);
});

desktopTest('Escape closes a sheet', async ({ app }) => {
  await app.getByRole('button', { name: 'Channel' }).click();

  await app.getByRole('button', { name: 'Show conversations' }).press('Escape');

  await expect(app.getByRole('dialog')).toHaveCount(0);
});

desktopTest('a reload stays on the current screen', async ({ app }) => {
  const messageList = app.getByTestId('message-list');
  await getRows(app).click();
  await messageList.waitFor();

  await messageList.page().reload();

  await expect(messageList).toBeVisible();
});

desktopTest('an input in a sheet logs no warning', async ({ app }) => {
  const searchField = app.getByPlaceholder('Search teammates');
  await getRows(app).click();

  await app.getByRole('button', { name: /^Assignee: / }).click();
  await searchField.click();

  const consoleMessages = await searchField.page().consoleMessages();
  expect(consoleMessages.filter((message) => message.type() === 'warning')).toEqual([]);
});
