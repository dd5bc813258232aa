import { chooseOption, clickButton, getField } from '../harness/web-actions';
import { submitWebSignIn, webScene as scene } from '../harness/web-fixtures';

scene('account deletion page', { tag: '@narrow' }, async ({ workspace, openDeletionPage, capture, t }) => {
  const page = await openDeletionPage();
  await page.getByRole('main').waitFor();
  await capture(page, 'credentials');

  await submitWebSignIn(page, { ...workspace.admin, password: 'wrong-password' });
  await page.getByRole('alert').waitFor();
  await capture(page, 'wrong-password');

  await submitWebSignIn(page, workspace.admin);
  await chooseOption(page.getByPlaceholder(t('common.choose')), workspace.agent.displayName);
  await getField(page, t('deletion.confirmationLabel')).fill(t('deletion.confirmationWord'));
  await capture(page, 'confirmation');

  await clickButton(page, t('deletion.action'));
  await page.getByText(t('deletion.done')).waitFor();
  await capture(page, 'done');
});
