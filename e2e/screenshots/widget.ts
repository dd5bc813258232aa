import { MAX_VISITOR_UPLOAD_BYTES } from '@inbox/domain';
import { createDefaultFlow, createQuestionStep } from '@inbox/server/test/flow-fixtures';
import { createSampleFile } from '@inbox/simulator';
import { waitForConversation } from '../harness/api-actions';
import { clickButton, selectFile } from '../harness/web-actions';
import { webScene as scene } from '../harness/web-fixtures';

const sampleTexts = {
  en: {
    question: 'Where is my order?',
    botQuestion: 'Happy to help. Which one?',
    choices: ['Latest order', 'Talk to a person'],
    reply: 'I’ve asked the courier to call you on +966 50 123 4567.',
  },
  ar: {
    question: 'أين وصل طلبي؟',
    botQuestion: 'يسعدنا مساعدتك. أي طلب تقصد؟',
    choices: ['آخر طلب', 'التحدث مع موظف'],
    reply: 'طلبك SA-1042 مع Aramex، اتصل على +966 50 123 4567',
  },
};

scene('widget', { tag: '@narrow' }, async ({ workspace, visitor, capture, language }) => {
  const { page, thread } = visitor;
  const texts = sampleTexts[language];
  const channel = await workspace.getChannel('webchat');
  await createDefaultFlow({ admin: workspace.admin, channel }, [createQuestionStep(texts.botQuestion, texts.choices)]);
  await visitor.composer.waitFor();
  await capture(page, 'welcome');

  await visitor.sendText(texts.question);
  await thread.getByText(texts.botQuestion).waitFor();
  await capture(page, 'choices');

  await clickButton(thread, texts.choices[1]);
  const { sendReply, listMessages } = await waitForConversation(workspace.agent);
  await sendReply(texts.reply, { replyToId: (await listMessages()).at(-1).id });
  await thread.getByText('Sara').waitFor();
  await capture(page, 'conversation');

  for (const kind of ['image', 'document']) {
    const { fileName, bytes, mime } = await createSampleFile(kind);
    await selectFile(page, fileName, bytes, mime);
    await thread.getByRole('link', { name: fileName }).waitFor();
  }
  await capture(page, 'attachments');

  await selectFile(page, 'invoice.pdf', Buffer.alloc(0), 'application/pdf');
  await selectFile(page, 'catalog.pdf', Buffer.alloc(MAX_VISITOR_UPLOAD_BYTES * 1.25), 'application/pdf');
  await page.context().setOffline(true);
  await visitor.sendText(texts.question);
  await page.getByRole('status').waitFor();
  await capture(page, 'offline');

  await page.context().setOffline(false);
  await page.keyboard.press('Escape');
  await sendReply(texts.reply);
  await visitor.launcher.getByText('1').waitFor();
  await capture(page, 'unread');
});
