import { conversationScene as scene, waitForSheet } from '../harness/conversation-scene';
import { tapButton } from '../harness/tap-button';

scene('templates', { tag: '@narrow' }, async ({ openConversation, capture, stack, language, texts, t }) => {
  const { page, conversation } = await openConversation({
    messages: [{ from: 'customer', body: texts.followUp, minutesAgo: 25 * 60 }],
  });
  await tapButton(page, t('templates:title'));
  await waitForSheet(page, t('templates:title'));
  await capture(page, 'list');

  await page.getByPlaceholder(t('templates:search')).fill('shipped');
  await waitForSheet(page, t('templates:title'));
  await capture(page, 'search');

  await page.getByRole('button', { name: t(`templates:languages.${language}`) }).tap();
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
