import type { ConversationSeed } from '../../seeding/seeds';
import type { DemoTeam } from '../demo-accounts';
import type { DemoAttachments } from '../demo-attachments';
import { createAssignment, createStatusChange, DAYS } from '../message-seeds';

export function createMessengerConversations({ omar, noor }: DemoTeam, { musk }: DemoAttachments): ConversationSeed[] {
  const seeds: ConversationSeed[] = [
    {
      contact: { name: 'Emma Rossi', email: 'emma@example.com', customValues: { accepts_offers: true } },
      assignee: noor,
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'Do you have anything alcohol-free? My skin is sensitive.' },
        createAssignment(noor),
        { from: noor, body: 'Yes, our Musk is oil-based and very gentle.' },
        { from: noor, attachments: [musk] },
        { from: 'customer', body: 'Perfect, thank you!' },
        createStatusChange(noor, 'resolved', 70),
      ],
    },
    {
      contact: { name: 'هند صالح' },
      unreadCount: 2,
      messages: [
        { from: 'customer', body: 'فرع جدة يفتح يوم الجمعة؟' },
        { from: 'customer', attachments: [{ kind: 'voice' }], minutesAgo: 25 },
      ],
    },
    {
      contact: { name: 'Miguel Santos', tags: ['Gift'] },
      assignee: omar,
      status: 'pending',
      messages: [
        { from: 'customer', body: 'I’m flying home next month. Can I pack bakhoor in my luggage?' },
        createAssignment(omar),
        {
          from: omar,
          body: 'We seal it for travel. Just check the customs rules where you land. How many boxes would you like?',
        },
        createStatusChange(omar, 'pending', 3 * DAYS),
      ],
    },
    {
      contact: { name: 'سلطان القاسمي' },
      status: 'archived',
      messages: [
        { from: 'customer', body: 'هل عندكم وظائف شاغرة في المبيعات؟' },
        { from: 'external_app', body: 'يسعدنا اهتمامك. نستقبل السير الذاتية على jobs@example.com' },
        createStatusChange(omar, 'archived', 15 * DAYS),
      ],
    },
  ];
  return seeds.map((seed) => ({ ...seed, channelType: 'messenger' }));
}
