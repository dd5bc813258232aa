import { addMembership } from '../harness/accounts';
import { submitSignIn } from '../harness/fixtures';
import { scene } from '../harness/scene';

scene('several workspaces', { tag: '@narrow' }, async ({ workspace, createWorkspace, openApp, capture, stack, t }) => {
  const clinic = await createWorkspace({ name: 'Palm Dental Clinic' });
  await addMembership(stack, workspace.agent, clinic, 'admin');
  await addMembership(stack, workspace.agent, await createWorkspace({ name: 'محمصة نجد' }));
  for (const seeder of [workspace, clinic, clinic, clinic]) {
    await seeder.seedConversation({ unreadCount: 1 });
  }
  const page = await openApp(null);
  await submitSignIn(page, workspace.agent);
  await page.getByText(t('workspaces:title')).waitFor();
  await capture(page, 'several');

  await page.getByRole('button', { name: 'Oud & Amber' }).tap();
  await page.getByRole('button', { name: t('workspaces:switchFrom', { workspaceName: 'Oud & Amber' }) }).tap();
  await page.getByText(t('workspaces:title')).waitFor();
  await capture(page, 'current-marked');

  await page.context().setOffline(true);
  await page.getByText(t('inbox:offline')).filter({ visible: true }).waitFor();
  await capture(page, 'offline');
});

scene('no workspace left', async ({ workspace, openApp, capture, t }) => {
  const page = await openApp(workspace.agent);
  await workspace.admin.delete(`/admin/users/${workspace.agent.userId}`);
  await page.getByText(t('workspaces:empty.title')).waitFor();
  await capture(page, 'membership-removed');

  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture(page, 'none-left');
});
