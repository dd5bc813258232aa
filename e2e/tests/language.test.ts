import { test as baseTest, expect } from '../harness/fixtures';

const test = baseTest.extend({
  /** The Settings screen, after a switch from English to Arabic. */
  page: async ({ workspace, openApp }, use) => {
    const page = await openApp(workspace.agent);
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await page.getByRole('button', { name: 'Language' }).tap();
    await page.getByRole('radio', { name: 'العربية' }).tap();
    await use(page);
  },
});

test.describe('acceptance check 11: switching to Arabic', () => {
  test('translates the labels', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  });

  test('mirrors the layout', async ({ page }) => {
    await expect(async () => {
      const inboxTab = await page.getByRole('tab', { name: 'الوارد' }).boundingBox();
      const settingsTab = await page.getByRole('tab', { name: 'الإعدادات' }).boundingBox();
      expect(inboxTab.x).toBeGreaterThan(settingsTab.x);
    }).toPass();
  });
});
