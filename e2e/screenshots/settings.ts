import { scene } from '../harness/scene';
import { closeSheet, openSheet } from '../harness/sheets';
import { tapButton } from '../harness/tap-button';

const confirmationWords = { en: 'DELETE', ar: 'حذف' };

scene('settings', { tag: '@narrow' }, async ({ workspace, openApp, capture, language, t }) => {
  const page = await openApp(workspace.agent);
  await page.getByRole('tab', { name: t('tabs.settings') }).tap();
  await page.getByText(t('notifications:test.send')).waitFor();
  await capture(page, 'settings');

  const rowNamesByState = {
    profile: workspace.agent.displayName,
    language: t('settings:appearance.language'),
    theme: t('settings:appearance.theme'),
    'change-password': t('settings:password.title'),
    'sign-out': t('settings:signOut.action'),
  };
  for (const [stateName, rowName] of Object.entries(rowNamesByState)) {
    await openSheet(page, rowName);
    await capture(page, stateName);
    await closeSheet(page);
  }

  await openSheet(page, t('settings:deletion.action'));
  await page.getByLabel(t('settings:deletion.confirmationLabel')).fill(confirmationWords[language]);
  await capture(page, 'delete-account');
});

scene('successor', async ({ workspace, openApp, capture, t }) => {
  await workspace.addMember({ displayName: 'Omar Fahad' });
  await workspace.addMember({ displayName: 'نورة سالم' });
  const page = await openApp(workspace.admin, { path: '/settings' });
  await openSheet(page, t('settings:deletion.action'));
  await capture(page, 'choose-successor');

  await tapButton(page, 'Omar Fahad');
  await page.getByText(t('settings:deletion.title')).tap();
  await capture(page, 'delete-account-with-successor');
});

scene('notification permission', async ({ workspace, openApp, capture, t }) => {
  const page = await openApp(workspace.agent, { pushPermission: 'undetermined' });
  await page.getByText(t('notifications:prompt.title')).tap();
  await capture(page, 'notification-prompt');

  const deniedPage = await openApp(workspace.admin, { path: '/settings', pushPermission: 'denied' });
  await deniedPage.getByText(t('notifications:settings.denied')).waitFor();
  await capture(deniedPage, 'notifications-denied');
});

scene('offline', async ({ workspace, openApp, capture, t }) => {
  const { id } = await workspace.seedConversation();
  const page = await openApp(workspace.agent, { path: `/conversations/${id}` });
  await page.getByRole('textbox').fill('Yes, Wednesday by 6 pm.');
  await page.context().setOffline(true);
  await tapButton(page, t('send'));
  await tapButton(page, t('back'));
  await page.getByRole('tab', { name: t('tabs.settings') }).tap();
  await page.getByText(t('settings:offline')).waitFor();
  await capture(page, 'offline');

  await openSheet(page, t('settings:signOut.action'));
  await capture(page, 'sign-out-with-unsent-messages');
});
