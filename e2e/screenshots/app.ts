import { scene } from '../harness/scene';

scene('unknown link', async ({ openApp, capture, t }) => {
  const page = await openApp(null, { path: '/unknown/link' });
  await page.getByText(t('errors:unknownLink.title')).waitFor();
  await capture(page, 'unknown-link');
});

scene('crash', async ({ openApp, capture, t }) => {
  const page = await openApp(null);
  // React logs the error that this scene causes on purpose.
  await page.addInitScript(() => (console.error = console.warn));
  // The preview's push service throws on a launch tap that is not JSON.
  await page.goto('/?notification=malformed');
  await page.getByText(t('errors:crash.title')).waitFor();
  await capture(page, 'crash');
});

scene('preview on a desktop', async ({ createPage, capture }) => {
  const page = await createPage();
  await page.goto(process.env.PREVIEW_URL);
  await page.frameLocator('iframe').getByTestId('sign-in-submit').waitFor();
  await capture(page, 'desktop-preview');
});
