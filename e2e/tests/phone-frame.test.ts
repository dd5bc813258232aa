import { expect, test } from '../harness/fixtures';

test('the app starts below the status bar of the phone frame', async ({ createPage }) => {
  const page = await createPage();
  await page.goto(process.env.PREVIEW_URL);
  const topmostButton = page.frameLocator('iframe').getByRole('button').first();

  const statusBarBox = await page.locator('.status-bar').boundingBox();

  await expect
    .poll(async () => (await topmostButton.boundingBox()).y)
    .toBeGreaterThanOrEqual(statusBarBox.y + statusBarBox.height);
});
