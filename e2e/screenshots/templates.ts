import { conversationScene as scene } from '../harness/conversation-scene';
import { respondWithServerError } from '../harness/route-handlers';
import { openSheet, waitForSheet } from '../harness/sheets';
import { tapButton } from '../harness/tap-button';

scene('templates', { tag: '@narrow' }, async ({ openConversation, capture, stack, language, texts, t }) => {
  const { page, conversation } = await openConversation({
    messages: [{ from: 'customer', body: texts.followUp, minutesAgo: 25 * 60 }],
  });
  await tapButton(page, t('templates:title'));
  await waitForSheet(page, t('templates:title'));
  await capture(page, 'list');

  await page.getByRole('searchbox').fill('shipped');
  await waitForSheet(page, t('templates:title'));
  await capture(page, 'search');

  await page.getByRole('button', { name: t(`templates:languages.${language}`) }).tap();
  await waitForSheet(page, 'Order shipped');
  await page.getByRole('textbox', { name: /Order number/ }).fill('48190');
  await waitForSheet(page, 'Order shipped');
  await capture(page, 'variables');

  await page.getByRole('textbox', { name: 'First name' }).fill('');
  await waitForSheet(page, 'Order shipped');
  await capture(page, 'invalid-variable');

  await stack.database.deleteFrom('templates').where('channelId', '=', conversation.channelId).execute();
  await page.reload();
  await tapButton(page, t('templates:title'));
  await page.getByText(t('templates:emptyTitle')).waitFor();
  await waitForSheet(page, t('templates:title'));
  await capture(page, 'none-approved');
});

scene('loading', async ({ workspace, openApp, capture, t }) => {
  const { id } = await workspace.seedConversation({ messages: [] });
  const page = await openApp(workspace.agent);
  const pendingRoutes = [];
  await page.route('**/templates?*', (route) => pendingRoutes.push(route));
  await page.goto(`/conversations/${id}`);
  await openSheet(page, t('templates:title'));
  await capture(page, 'skeleton');

  await page.route('**/templates?*', respondWithServerError);
  await Promise.all(pendingRoutes.map(respondWithServerError));
  await waitForSheet(page, t('templates:title'));
  await capture(page, 'error');
});
