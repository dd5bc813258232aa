import { addDays } from 'date-fns/addDays';
import type { ConversationSeed } from '../../seeding/seeds';
import type { DemoTeam } from '../demo-accounts';
import { createAssignment, createPrivateNote, createStatusChange, DAYS, HOURS } from '../message-seeds';

export function createEarlierWhatsappConversations({ sara, omar, noor, rami }: DemoTeam): ConversationSeed[] {
  const snoozedUntil = addDays(new Date(), 3);
  return [
    {
      contact: { name: 'Yusuf Karim', phone: '+971505550164', customValues: { city: 'Dubai' } },
      unreadCount: 1,
      messages: [
        { from: 'customer', body: 'I can’t remember the name of the perfume. It was in the ad with this tune.' },
        { from: 'customer', attachments: [{ kind: 'voice' }], minutesAgo: 23 * HOURS + 5 },
      ],
    },
    {
      contact: { name: 'Nadia Farouk', phone: '+966555010176', email: 'nadia@example.com', tags: ['Repeat buyer'] },
      assignee: sara,
      messages: [
        { from: 'customer', body: 'Is the 50 ml Musk back in stock?' },
        createAssignment(sara),
        { from: sara, body: 'Not yet, but a new batch is due this week.' },
        { from: 'customer', body: 'Please let me know when it arrives.', minutesAgo: 2 * DAYS },
        {
          ...createPrivateNote(omar, '@Sara Aziz the Musk arrived today. I put one aside for her.', [sara]),
          minutesAgo: 4 * HOURS,
        },
      ],
    },
    {
      contact: {
        name: 'أحمد الغامدي',
        phone: '+966555010185',
        tags: ['Delivery'],
        customValues: { last_order: 'SA-1036' },
      },
      assignee: omar,
      status: 'pending',
      messages: [
        { from: 'customer', body: 'بلغوني إذا انشحن الطلب لو سمحتوا' },
        createAssignment(omar),
        { from: omar, body: 'أبشر، يصلك إشعار أول ما يُشحن.', minutesAgo: 3 * DAYS },
        {
          from: omar,
          body: 'مرحبًا أحمد، طلبك في الطريق ونتوقع وصوله يوم الأربعاء.',
          content: {
            type: 'template',
            name: 'order_shipped',
            language: 'ar',
            header: 'تم شحن الطلب SA-1036',
            footer: 'شكرًا لتسوقك معنا',
            buttons: [{ text: 'تتبّع الطلب', url: 'https://shop.example.com/track/SA-1036' }],
          },
        },
        createStatusChange(omar, 'pending', 27 * HOURS),
      ],
    },
    {
      contact: { name: 'عبدالله الدوسري', phone: '+966555010191' },
      assignee: sara,
      snoozedUntil,
      messages: [
        { from: 'customer', body: 'أنا مسافر حاليًا، ممكن تأجلون التوصيل ثلاثة أيام؟' },
        createAssignment(sara),
        { from: sara, body: 'أكيد، ترجع بالسلامة. نتواصل معك عند عودتك.' },
        {
          from: sara,
          event: { type: 'snooze_changed', snoozedUntil: snoozedUntil.toISOString() },
          minutesAgo: 5 * HOURS,
        },
      ],
    },
    {
      contact: { name: 'مريم الكندري', phone: '+96555501012', customValues: { city: 'Kuwait' } },
      assignee: noor,
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'جربي عطر العنبر منهم، ثباته خيالي', origin: { type: 'forwarded' } },
        { from: 'customer', body: 'رفيجتي مدحت لي العنبر. توصلون الكويت؟' },
        { from: 'external_app', body: 'هلا والله! نعم، خلال 3 إلى 5 أيام.' },
        { from: 'customer', content: { type: 'unsupported', providerType: 'poll_creation' } },
        { from: 'customer', body: 'طلبت من الموقع، مشكورين' },
        createStatusChange(noor, 'resolved', 4 * DAYS),
      ],
    },
    {
      contact: { name: 'Followers Boost', phone: '+966555010109', blocked: true },
      messages: [
        { from: 'customer', body: 'Get 10,000 followers overnight! Reply YES to start.' },
        { from: rami, event: { type: 'block_changed', blocked: true }, minutesAgo: 8 * DAYS },
      ],
    },
    {
      contact: {
        name: 'James Whitfield',
        phone: '+97455501023',
        tags: ['Gift'],
        customValues: { city: 'Doha', last_order: 'SA-0968' },
      },
      assignee: sara,
      status: 'archived',
      messages: [
        { from: 'customer', body: 'Could you leave the price off the parcel? It’s an anniversary present.' },
        { from: sara, body: 'Of course. We’ll email you the receipt instead.', minutesAgo: 24 * DAYS },
        { from: 'customer', body: 'She loved it. Thank you!' },
        createStatusChange(sara, 'archived', 19 * DAYS),
      ],
    },
  ];
}
