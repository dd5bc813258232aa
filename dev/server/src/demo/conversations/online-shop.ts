import type { ConversationSeed } from '../../seeding/seeds';
import type { DemoTeam } from '../demo-accounts';
import { ORDER_NUMBER_QUESTION, ORDER_STATUS_FLOW_NAME } from '../flows';
import { createAssignment, createStatusChange, DAYS, HOURS } from '../message-seeds';

export function createWebsiteConversations({ sara, omar, rami }: DemoTeam): ConversationSeed[] {
  const seeds: ConversationSeed[] = [
    {
      contact: {
        name: 'Priya Nair',
        email: 'priya@example.com',
        tags: ['Delivery'],
        customValues: { last_order: 'SA-1038' },
      },
      assignee: sara,
      status: 'pending',
      messages: [
        { from: 'customer', body: 'Can you help me track my order?' },
        { from: 'bot', event: { type: 'flow_started', flowName: ORDER_STATUS_FLOW_NAME } },
        { from: 'bot', body: ORDER_NUMBER_QUESTION },
        { from: 'customer', body: 'SA-1038' },
        { from: 'bot', event: { type: 'flow_ended', flowName: ORDER_STATUS_FLOW_NAME, outcome: 'done' } },
        createAssignment(sara),
        {
          from: sara,
          body: 'Hi Priya, it’s out for delivery, but the driver can’t find your building.',
          isEdited: true,
        },
        { from: sara, body: 'I’ve asked the courier to call you.' },
        createStatusChange(sara, 'pending', 35),
      ],
    },
    {
      contact: { name: 'نورة القحطاني', email: 'noura@example.com' },
      unreadCount: 2,
      messages: [
        { from: 'customer', body: 'كود الخصم WELCOME10 ما اشتغل معي' },
        { from: 'customer', body: 'هل له حد أدنى للطلب؟', minutesAgo: 3 * HOURS + 20 },
      ],
    },
    {
      contact: { name: 'Mark Jensen', email: 'mark@example.com', tags: ['Wholesale'] },
      assignee: rami,
      messages: [
        { from: 'customer', body: 'We’d like 80 gift boxes with our company logo. What is your lead time?' },
        createAssignment(omar, rami),
        {
          from: rami,
          body: 'Two weeks from the day you approve the design. I’ll email you our catalog.',
          status: 'delivered',
          minutesAgo: 28 * HOURS,
        },
      ],
    },
    {
      contact: { name: '' },
      assignee: omar,
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'Do prices include VAT?' },
        { from: omar, body: 'They do. The price you see is the price you pay.' },
        createStatusChange(omar, 'resolved', 5 * DAYS),
      ],
    },
  ];
  return seeds.map((seed) => ({ ...seed, channelType: 'webchat' }));
}

export function createShopAppConversations({ noor }: DemoTeam): ConversationSeed[] {
  const seeds: ConversationSeed[] = [
    {
      contact: { name: 'Zainab Ali', tags: ['Repeat buyer'], customValues: { loyalty_points: 860 } },
      messages: [{ from: 'customer', body: 'How do I spend my loyalty points in the app?', minutesAgo: 11 * HOURS }],
    },
    {
      contact: { name: 'بدر السبيعي', tags: ['Return'] },
      assignee: noor,
      status: 'resolved',
      messages: [
        { from: 'customer', body: 'طلبت نفس العطر مرتين بالغلط' },
        { from: noor, body: 'ولا يهمك، ألغينا الطلب المكرر ويرجع المبلغ خلال 3 أيام عمل.', reaction: '👍' },
        createStatusChange(noor, 'resolved', 6 * DAYS),
      ],
    },
  ];
  return seeds.map((seed) => ({ ...seed, channelType: 'other' }));
}
