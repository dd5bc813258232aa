import { createReferenceData } from '@inbox/dev-server/demo/reference-data';
import { conversationScene as scene } from '../harness/conversation-scene';
import { closeSheet, openSheet } from '../harness/sheets';
import { tapButton } from '../harness/tap-button';
import { holdUntilVisible } from '../harness/touch';

scene('text', { tag: '@narrow' }, async ({ workspace, openConversation, capture, texts, t }) => {
  await workspace.seedReferenceData(createReferenceData().referenceData);
  const { page } = await openConversation({ channelType: 'instagram' });
  const input = page.getByRole('textbox');
  await capture(page, 'empty');

  await tapButton(page, t('composer:savedReplies.title'));
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await capture(page, 'saved-replies');

  await input.fill('/sh');
  await capture(page, 'saved-replies-match');

  await input.fill('/warranty');
  await capture(page, 'saved-replies-no-match');

  await input.fill(`${texts.shortAnswer}\n${texts.answer}`);
  await capture(page, 'multiline');

  await input.fill(`${texts.answer} `.repeat(28));
  await capture(page, 'over-length-limit');
});

scene('modes', async ({ workspace, openConversation, capture, texts, t }) => {
  await workspace.addMember({ displayName: 'Omar Fahad' });
  const { page } = await openConversation({ channelType: 'webchat' });
  const ownBubble = page.getByTestId('message-bubble').filter({ hasText: texts.answer });

  await holdUntilVisible(ownBubble, page.getByRole('menu'));
  await capture(page, 'message-menu');

  await page.getByRole('menuitem', { name: t('conversation:message.reply') }).tap();
  await capture(page, 'replying');

  await holdUntilVisible(ownBubble, page.getByRole('menu'));
  await page.getByRole('menuitem', { name: t('common:edit') }).tap();
  await capture(page, 'editing');

  await page.getByRole('textbox').fill(texts.shortAnswer);
  await openSheet(page, t('common:back'));
  await capture(page, 'discard-edit');
  await closeSheet(page);

  await tapButton(page, t('composer:cancelEdit'));
  await tapButton(page, t('composer:note'));
  await page.getByRole('textbox').fill(texts.shortAnswer);
  await capture(page, 'private-note');

  await page.getByRole('textbox').fill('@');
  await capture(page, 'mention');
});
