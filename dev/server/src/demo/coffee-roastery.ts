import type { ConversationSeed } from '../seeding/seeds';
import type { WorkspaceSeeder } from '../seeding/workspace-seeder';
import type { DemoTeam } from './demo-accounts';
import { createAssignment, createStatusChange, DAYS, HOURS } from './message-seeds';

export async function seedCoffeeRoastery(seeder: WorkspaceSeeder, team: DemoTeam): Promise<void> {
  await seeder.seedReferenceData({
    tags: [{ label: 'Subscriber', color: 'green' }],
    savedReplies: [{ shortcut: 'roast', body: 'We roast every Monday and Thursday, and ship the next morning.' }],
  });
  await seeder.seedChannel({ type: 'whatsapp', name: 'Coffee orders', address: '+971 50 555 0100' });
  await seeder.seedChannel({ type: 'instagram', name: 'Sidra Coffee', address: 'sidracoffee' });
  for (const seed of createConversations(team)) {
    await seeder.seedConversation(seed);
  }
}

function createConversations({ sara, rami }: DemoTeam): ConversationSeed[] {
  return [
    {
      contact: { name: 'شيخة المنصوري', phone: '+971505550121', tags: ['Subscriber'] },
      unreadCount: 1,
      messages: [{ from: 'customer', body: 'أبا أغير اشتراكي إلى القهوة العربية بالهيل', minutesAgo: 18 }],
    },
    {
      contact: { name: 'Tom Becker', phone: '+971505550134' },
      assignee: sara,
      unreadCount: 1,
      messages: [
        { from: 'customer', body: 'Which beans would you pick for a pour-over?' },
        createAssignment(sara),
        { from: sara, body: 'The Yemeni Haraz: bright, with notes of dried apricot.' },
        { from: 'customer', body: 'Two bags, please. Whole bean.', minutesAgo: 45 },
      ],
    },
    {
      channelType: 'instagram',
      contact: { name: 'Anika Shah' },
      username: 'anika.brews',
      unreadCount: 1,
      messages: [{ from: 'customer', body: 'Any seats left for Saturday’s tasting?', minutesAgo: 3 * HOURS }],
    },
    {
      contact: { name: 'راشد النعيمي', phone: '+971505550148' },
      assignee: rami,
      status: 'pending',
      messages: [
        { from: 'customer', body: 'نحتاج ركن قهوة لفعالية الشركة الشهر القادم' },
        createAssignment(rami),
        { from: rami, body: 'يسعدنا ذلك. كم عدد الضيوف تقريبًا؟' },
        createStatusChange(rami, 'pending', 8 * HOURS),
      ],
    },
    {
      contact: { name: 'Grace Lim', phone: '+971505550152', tags: ['Subscriber'] },
      assignee: sara,
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'Can I pause my subscription for a month?' },
        { from: sara, body: 'Done. We’ll message you before it starts again.' },
        createStatusChange(sara, 'resolved', 2 * DAYS),
      ],
    },
    {
      channelType: 'instagram',
      contact: { name: 'حمد الكعبي' },
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'عندكم قهوة بدون كافيين؟' },
        { from: 'external_app', body: 'نعم، كولومبية ومتوفرة حبوبًا ومطحونة.' },
        createStatusChange(rami, 'resolved', 4 * DAYS),
      ],
    },
    {
      contact: { name: 'Karim Mansour', phone: '+971505550167' },
      assignee: sara,
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'Is there parking near the roastery?' },
        { from: sara, body: 'Yes, free spaces right behind the building.' },
        createStatusChange(sara, 'resolved', 6 * DAYS),
      ],
    },
  ];
}
