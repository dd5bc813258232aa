import type { ConversationSeed } from '../../seeding/seeds';
import type { DemoTeam } from '../demo-accounts';
import { createAssignment, createStatusChange, DAYS, HOURS } from '../message-seeds';

export function createTelegramConversations({ sara, omar }: DemoTeam): ConversationSeed[] {
  const seeds: ConversationSeed[] = [
    {
      contact: { name: 'محمد الشهري', tags: ['Repeat buyer'] },
      username: 'm_alshehri',
      assignee: sara,
      messages: [
        { from: 'customer', body: 'وش الفرق بين العود الكمبودي والهندي؟' },
        createAssignment(sara),
        {
          from: sara,
          body: 'الكمبودي: حلو وناعم، ويناسب الاستخدام اليومي.\nالهندي: أعمق وأقوى ثباتًا، ويناسب المجالس والمناسبات.',
        },
        { from: 'customer', body: 'ممتاز، احجزوا لي ربع تولة كمبودي', quotedIndex: 2, minutesAgo: 5 * HOURS },
      ],
    },
    {
      contact: { name: 'Elena Petrova' },
      username: 'elena_p',
      assignee: omar,
      messages: [
        { from: 'customer', body: 'I’m in Riyadh for two days. Which store is closest to me?' },
        {
          from: 'customer',
          content: { type: 'location', latitude: 24.7114, longitude: 46.6744, name: null, address: null },
        },
        createAssignment(omar),
        {
          from: omar,
          body: 'Our Olaya Street store is a five-minute walk from you.',
          status: 'sent',
          minutesAgo: 26 * HOURS,
        },
      ],
    },
    {
      contact: { name: 'إبراهيم البلوشي' },
      assignee: omar,
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'كيف أحفظ البخور عشان ما تروح ريحته؟' },
        { from: omar, body: 'في علبة محكمة الإغلاق، بعيدًا عن الشمس والرطوبة.', status: 'sent' },
        { from: 'customer', body: 'ما قصرتوا' },
        createStatusChange(omar, 'resolved', 12 * DAYS),
      ],
    },
  ];
  return seeds.map((seed) => ({ ...seed, channelType: 'telegram' }));
}
