import type { ConversationSeed, MemberReference, MessageSeed } from '../../seeding/seeds';
import type { DemoTeam } from '../demo-accounts';
import { DAYS, HOURS } from '../message-seeds';

const WEEK_COUNT = 52;
const LATEST_ORDER_NUMBER = 252;
const products = ['Amber room sprays', 'boxes of bakhoor', 'Musk miniatures', 'Taif Rose diffusers', 'oud candles'];
const confirmations = ['Received, thank you.', 'Everything arrived in good order.', 'Delivered and signed for.'];

/** A year of weekly orders, which is several pages of history. */
export function createWholesaleConversation({ rami }: DemoTeam): ConversationSeed {
  const weeksAgoValues = Array.from({ length: WEEK_COUNT }, (_, index) => WEEK_COUNT - 1 - index);
  return {
    contact: {
      name: 'Palm Court Hotel & Residences, Purchasing Department',
      phone: '+966555010110',
      email: 'purchasing@example.com',
      tags: ['Wholesale', 'VIP'],
      customValues: { city: 'Riyadh', last_order: `W-${LATEST_ORDER_NUMBER}` },
    },
    assignee: rami,
    messages: weeksAgoValues.flatMap((weeksAgo) => createWeeklyOrder(rami, weeksAgo)),
  };
}

function createWeeklyOrder(member: MemberReference, weeksAgo: number): MessageSeed[] {
  const deliveryMinutesAgo = weeksAgo * 7 * DAYS + 9 * HOURS;
  const quantity = 20 + (weeksAgo % 4) * 10;
  const product = products[weeksAgo % products.length] ?? '';
  return [
    { from: 'customer', body: `Hello, we need ${quantity} ${product} this week.` },
    {
      from: member,
      body: `Confirmed as order W-${LATEST_ORDER_NUMBER - weeksAgo}. Our driver will be there tomorrow.`,
      minutesAgo: deliveryMinutesAgo + 1 * DAYS,
    },
    { from: 'customer', body: confirmations[weeksAgo % confirmations.length] },
    { from: member, body: 'Always a pleasure. See you next week.', minutesAgo: deliveryMinutesAgo },
  ];
}
