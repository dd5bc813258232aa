import type { ConversationSeed } from '../../seeding/seeds';
import type { DemoTeam } from '../demo-accounts';
import type { DemoAttachments } from '../demo-attachments';
import { createAssignment, createPrivateNote, createStatusChange, DAYS, HOURS } from '../message-seeds';

export function createRecentWhatsappConversations(
  { sara, omar, noor, rami }: DemoTeam,
  { rose, oud, invoice, quotation }: DemoAttachments,
): ConversationSeed[] {
  return [
    {
      contact: {
        name: 'Layla Haddad',
        phone: '+966555010142',
        email: 'layla@example.com',
        tags: ['VIP', 'Repeat buyer', 'Gift'],
        customValues: {
          city: 'Riyadh',
          last_order: 'SA-1042',
          loyalty_points: 1280,
          birthday: '1991-03-14',
          accepts_offers: true,
        },
        notes: [
          { author: omar, body: 'Prefers delivery after 5 pm. Ask the courier to call first.', minutesAgo: 21 * DAYS },
          { author: sara, body: 'Loves rose and musk, and finds oud too strong.', minutesAgo: 25 * HOURS },
        ],
      },
      participants: [{ name: 'Mona Haddad', phone: '+966555010143', tags: ['Gift'] }],
      assignee: sara,
      tracked: true,
      unreadCount: 2,
      messages: [
        { from: 'customer', body: 'Hi! I need a birthday gift for my sister. She loves anything with rose.' },
        createAssignment(sara),
        { from: sara, body: 'Welcome back, Layla! Our new Taif Rose would be perfect.' },
        { from: sara, body: '100 ml for SAR 420, gift wrap included.', attachments: [rose], reaction: '😍' },
        { from: 'customer', body: 'Beautiful. I’ll take it. Please send it straight to her.', quotedIndex: 3 },
        {
          from: 'customer',
          content: { type: 'contact_card', cards: [{ name: 'Mona Haddad', phones: ['+966555010143'], emails: [] }] },
        },
        { from: sara, event: { type: 'participant_added', contactName: 'Mona Haddad' } },
        { from: sara, body: 'All set. Here is your invoice.', attachments: [invoice], minutesAgo: 25 * HOURS },
        { from: 'customer', body: 'Is my order shipped?' },
        {
          from: sara,
          body: 'It left our warehouse an hour ago. Follow it here: https://example.com/SA-1042',
          minutesAgo: 9,
        },
        { from: 'customer', body: 'Wonderful, thank you!' },
        { from: 'customer', body: 'Can it arrive before Thursday?', minutesAgo: 2 },
      ],
    },
    {
      contact: {
        name: 'خالد العتيبي',
        phone: '+966555010117',
        tags: ['Repeat buyer'],
        customValues: { city: 'Riyadh', loyalty_points: 340 },
      },
      assignee: omar,
      unreadCount: 3,
      messages: [
        { from: 'customer', body: 'السلام عليكم، عطر العود الملكي متوفر؟' },
        createAssignment(omar),
        { from: omar, body: 'وعليكم السلام ورحمة الله، حياك أستاذ خالد. نعم متوفر بحجمين.' },
        { from: omar, body: '50 مل بسعر 390 ريال، و100 مل بسعر 650 ريال.', attachments: [oud], minutesAgo: 26 },
        { from: 'customer', attachments: [{ kind: 'voice' }] },
        {
          from: 'customer',
          content: {
            type: 'location',
            latitude: 24.8126,
            longitude: 46.6114,
            name: 'حي الملقا',
            address: 'طريق أنس بن مالك، الرياض',
          },
        },
        { from: 'customer', body: 'هل يتوفر الدفع عند الاستلام؟', minutesAgo: 14 },
      ],
    },
    {
      contact: {
        name: 'ريم الشمري',
        phone: '+966555010128',
        tags: ['مناسبات', 'VIP'],
        customValues: { city: 'Dammam' },
        notes: [{ author: noor, body: 'الزفاف بعد ستة أسابيع. التغليف عاجي مع شريط ذهبي.', minutesAgo: 2 * HOURS }],
      },
      assignee: noor,
      status: 'pending',
      tracked: true,
      messages: [
        { from: 'customer', body: 'مرحبا، أبغى توزيعات لزواجي، تقريبًا 150 قطعة' },
        { from: 'customer', body: 'وهل ممكن نكتب الأسماء على العبوة؟', minutesAgo: 22 * HOURS },
        createAssignment(noor),
        {
          from: noor,
          body: 'ألف مبروك! أكيد، النقش مجاني للطلبات فوق 100 قطعة.',
          quotedIndex: 1,
          reaction: '❤️',
          minutesAgo: 22 * HOURS - 4,
        },
        createPrivateNote(noor, '@Rami Khoury can we offer SAR 35 a piece for 150?', [rami]),
        createPrivateNote(rami, 'Yes, and add a full-size bottle for the bride.'),
        { from: noor, body: 'هذا عرض السعر، ومعه هدية منا للعروس.', attachments: [quotation], status: 'delivered' },
        createStatusChange(noor, 'pending', 28),
      ],
    },
    {
      contact: { name: 'Hassan Malik', phone: '+966555010133', customValues: { city: 'Jeddah' } },
      unreadCount: 2,
      messages: [
        {
          from: 'customer',
          body: 'Is this offer still on?',
          origin: {
            type: 'ad',
            headline: '20% off gift sets',
            body: 'Free delivery this week.',
            url: 'https://shop.example.com/offers',
          },
        },
        {
          from: 'customer',
          content: {
            type: 'order',
            items: [
              { productId: 'AMBER-100', quantity: 1, unitPrice: 380, currency: 'SAR' },
              { productId: 'BAKHOOR-SET', quantity: 2, unitPrice: 145, currency: 'SAR' },
            ],
          },
          minutesAgo: 2 * HOURS,
        },
      ],
    },
    {
      contact: {
        name: 'فاطمة الزهراني',
        phone: '+966555010151',
        tags: ['Return'],
        customValues: { city: 'Jeddah', last_order: 'SA-1029' },
      },
      assignee: sara,
      messages: [
        { from: 'customer', body: 'وصلني الطلب SA-1029 لكن البخاخ ما يشتغل', isEdited: true },
        { from: 'customer', attachments: [{ kind: 'video' }] },
        createAssignment(rami, sara),
        { from: sara, body: 'نعتذر منك أستاذة فاطمة. سنرسل عبوة جديدة اليوم دون أي رسوم.' },
        { from: 'customer', body: 'الله يعطيكم العافية. متى يوصل المندوب؟' },
        {
          from: sara,
          body: 'غدًا بين 4 و7 مساءً مع Aramex، ورقم المندوب +966 55 501 0199',
          errorCode: 'provider_unavailable',
          minutesAgo: 3 * HOURS,
        },
      ],
    },
    {
      contact: { name: 'Tariq', phone: null },
      username: 'tariq.travels',
      assignee: omar,
      messages: [
        {
          from: 'customer',
          body: 'Does this come in a travel size?',
          origin: { type: 'product', productId: 'ROYAL-OUD-100' },
        },
        createAssignment(omar),
        { from: omar, body: 'It does: 15 ml for SAR 140, in a leather sleeve.' },
        { from: 'customer', attachments: [{ kind: 'sticker' }], minutesAgo: 7 * HOURS },
      ],
    },
  ];
}
