import { getRow } from '../harness/inbox-locators';
import { scene } from '../harness/scene';

const contactNamesByLanguage = { en: 'Layla Haddad', ar: 'خالد العتيبي' };

scene('the screens in the README', async ({ workspace, openApp, capture, language, t }) => {
  await workspace.seedDemoData();
  const page = await openApp(workspace.agent);
  const row = getRow(page, contactNamesByLanguage[language]);
  await row.waitFor();
  await capture(page, 'inbox');

  await row.tap();
  await page.getByTestId('message-bubble').first().waitFor();
  await capture(page, 'conversation');

  const photo = page.getByRole('button', { name: t('conversation:kinds.image'), exact: true });
  await photo.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(page, 'conversation-photo');
});
