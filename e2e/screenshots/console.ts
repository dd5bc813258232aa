import { revokeSessions } from '../harness/accounts';
import { expect } from '../harness/fixtures';
import { suspendRequest } from '../harness/route-handlers';
import { chooseRowAction, clickButton, selectFile } from '../harness/web-actions';
import { submitWebSignIn, webScene } from '../harness/web-fixtures';

const EMPTY_SECTIONS = ['setup', 'channels', 'templates', 'flows', 'saved-replies', 'tags', 'custom-fields'];
const SAMPLE_CSV = [
  'Name;Mobile;Email;Birthday;Branch',
  'Layla Haddad;0501234567;layla@example.com;25/03/1994;Olaya',
  'خالد العتيبي;9.66501E+11;khalid@example.com;;Malqa',
  'Nadia Farouk;0551234567;nadia@;02/11/1990;Olaya',
].join('\n');

const scene = webScene.extend({
  /** Captures the page once its data has loaded. */
  captureLoaded: ({ capture }, use) =>
    use(async (page, stateName) => {
      await page.getByRole('main').waitFor();
      await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
      await page.mouse.move(0, 0);
      await capture(page, stateName);
    }),

  captureSection: ({ captureLoaded }, use) =>
    use(async (page, section, stateName = section) => {
      await page.goto(`/console/${section}`);
      await captureLoaded(page, stateName);
    }),
});

scene('channels', { tag: '@narrow' }, async ({ workspace, openConsole, captureLoaded, captureSection, t }) => {
  await workspace.seedDemoData();
  const instagram = await workspace.getChannel('instagram');
  instagram.account.isTokenRevoked = true;
  await workspace.admin.post(`/admin/channels/${instagram.id}/test`);
  const page = await openConsole(workspace.admin);

  await captureSection(page, 'channels');
  await clickButton(page, t('channels.connect'));
  await captureLoaded(page, 'channel-types');
  await page.getByRole('dialog').getByText(t('channels.types.instagram.name')).click();
  await captureLoaded(page, 'channel-form');
  for (const type of ['whatsapp', 'webchat']) {
    await captureSection(page, `channels/${(await workspace.getChannel(type)).id}`, `channel-${type}`);
  }
  await captureSection(page, 'templates');
});

scene('flows', { tag: '@narrow' }, async ({ workspace, openConsole, captureLoaded, captureSection, t }) => {
  await workspace.seedDemoData();
  const page = await openConsole(workspace.admin);

  await captureSection(page, 'flows');
  await page.getByRole('link', { name: 'Welcome' }).click();
  await clickButton(page, 'English');
  // A full-page capture draws the fixed header at the scroll offset.
  await page.evaluate(() => window.scrollTo(0, 0));
  await captureLoaded(page, 'flow-editor');
  await page.goto('/console/flows/new');
  await clickButton(page, t('flowEditor.save'));
  await captureLoaded(page, 'flow-errors');
});

scene('workspace', { tag: '@narrow' }, async ({ workspace, openConsole, captureLoaded, captureSection, t }) => {
  await workspace.seedDemoData();
  await workspace.admin.post('/admin/users', { email: 'huda@example.com', displayName: 'هدى الشمري', role: 'agent' });
  const page = await openConsole(workspace.admin);

  await captureSection(page, 'team');
  await clickButton(page, t('team.add'));
  await captureLoaded(page, 'team-add');
  for (const [section, rowText] of [
    ['saved-replies', '/hours'],
    ['custom-fields', 'City'],
    ['tags', 'VIP'],
  ]) {
    await captureSection(page, section);
    await chooseRowAction(page, rowText, t('common.edit'));
    await captureLoaded(page, `${section}-edit`);
  }
  await clickButton(page, t('common.cancel'));
  await chooseRowAction(page, 'VIP', t('common.delete'));
  await captureLoaded(page, 'tags-delete');
  await captureSection(page, 'workspace');
});

scene('menus', { tag: '@narrow' }, async ({ workspace, openConsole, captureLoaded, isNarrow, t }) => {
  const page = await openConsole(workspace.admin, '/team');
  if (isNarrow) {
    await clickButton(page, t('navigation.menu'));
  }

  await page.getByRole('navigation').getByRole('button', { name: workspace.admin.displayName }).click();
  await page.getByRole('menu').waitFor();
  await captureLoaded(page, 'account-menu');
});

scene('import', { tag: '@narrow' }, async ({ workspace, openConsole, captureLoaded, t }) => {
  await workspace.admin.post('/admin/custom-fields', { key: 'birthday', label: 'Birthday', type: 'date' });
  const page = await openConsole(workspace.admin, '/contacts');

  await captureLoaded(page, 'import');
  await selectFile(page, 'customers.csv', SAMPLE_CSV);
  await page.getByRole('table').waitFor();
  await captureLoaded(page, 'import-mapping');
  await page.route('**/admin/contacts/import', (route) => route.abort(), { times: 1 });
  await clickButton(page, t('transfer.start'));
  await page.getByRole('alert').waitFor();
  await captureLoaded(page, 'import-interrupted');
  await clickButton(page, t('common.continue'));
  await page.getByText(t('transfer.finished')).waitFor();
  await captureLoaded(page, 'import-report');
});

scene('states', async ({ workspace, openConsole, capture, captureSection, t }) => {
  const page = await openConsole(workspace.admin);
  const features = { mail: false, androidPush: true, iosPush: false, mediaConversion: true };
  await page.route('**/admin/features', (route) => route.fulfill({ json: features }));

  for (const section of EMPTY_SECTIONS) {
    await captureSection(page, section, `empty-${section}`);
  }
  await captureSection(page, 'unknown', 'not-found');
  await page.route('**/tags?*', (route) => route.abort());
  await captureSection(page, 'tags', 'error');
  await page.route('**/tags?*', suspendRequest);
  await clickButton(page, t('common.retry'));
  await capture(page, 'loading');
});

scene('ended session', { tag: '@narrow' }, async ({ workspace, stack, openConsole, capture, t }) => {
  const page = await openConsole(workspace.admin, '/tags');
  await page.getByText(t('tags.empty')).waitFor();
  await revokeSessions(stack, workspace.admin);
  await page.reload();
  await page.getByText(t('signIn.sessionExpired')).waitFor();
  await capture(page, 'session-ended');
});

scene('sign-in', { tag: '@narrow' }, async ({ workspace, stack, createPage, captureLoaded, t }) => {
  const page = await createPage();
  await page.goto(`${stack.url}/console`);
  await captureLoaded(page, 'sign-in');
  await submitWebSignIn(page, workspace.agent);
  await page.getByText(t('signIn.adminOnly')).waitFor();
  await captureLoaded(page, 'administrators-only');
});
