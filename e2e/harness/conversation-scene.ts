import { scene } from './scene';

const sampleTexts = {
  en: {
    contactName: 'Layla Haddad',
    question: 'Is this one back in stock?',
    answer: 'It is! I’ve set a 50 ml bottle aside for you.',
    followUp: 'Can it arrive before Thursday?',
    shortAnswer: 'Let me check with the courier.',
    greeting: 'Welcome to Oud & Amber! How can we help?',
    choices: ['Order status', 'Talk to our team'],
    note: '@Sara Aziz the courier picked it up this morning.',
  },
  ar: {
    contactName: 'ليلى حداد',
    question: 'هل توفّر هذا العطر من جديد؟',
    answer: 'نعم! حجزت لك عبوة 50 مل.',
    followUp: 'هل يصل الطلب قبل الخميس؟',
    shortAnswer: 'سأتأكد من شركة الشحن.',
    greeting: 'أهلًا بك في عود وعنبر! كيف نساعدك؟',
    choices: ['حالة الطلب', 'التحدث مع الفريق'],
    note: 'استلم المندوب الطلب صباح اليوم يا @Sara Aziz',
  },
};

export const conversationScene = scene.extend({
  /** Message texts in the language of the variant. */
  texts: ({ language }, use) => use(sampleTexts[language]),

  /** Seeds a conversation and opens it. Every call in one scene reuses the same signed-in page. */
  openConversation: async ({ workspace, openApp, texts }, use) => {
    let page;
    await use(async (seed = {}) => {
      const conversation = await workspace.seedConversation({
        assignee: workspace.agent,
        messages: [
          { from: 'customer', body: texts.question },
          { from: workspace.agent, body: texts.answer },
          { from: 'customer', body: texts.followUp },
        ],
        ...seed,
        contact: { name: texts.contactName, ...seed.contact },
      });
      page ??= await openApp(workspace.agent);
      await page.goto(`/conversations/${conversation.id}`);
      await page.getByTestId(seed.messages?.length === 0 ? 'conversation-view' : 'message-list').waitFor();
      return { page, conversation };
    });
  },
});
