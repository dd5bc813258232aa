import { randomUUID } from 'node:crypto';
import type { SavedReplyInput } from '@inbox/domain';
import type { ReferenceData } from '../seeding/seed-reference-data';
import { createOrderStatusFlow, welcomeFlow } from './flows';

const savedReplies: SavedReplyInput[] = [
  {
    shortcut: 'hello',
    body: 'Hello {{contact.firstName}}, this is {{agent.firstName}} from Oud & Amber. How can I help?',
  },
  {
    shortcut: 'shipping',
    body: 'Delivery takes 1–2 days in Riyadh and 3–5 days across the Gulf. It is free over SAR 300.',
  },
  {
    shortcut: 'shipped',
    body: 'Your order has shipped, {{contact.firstName}}. The courier will call before arriving.',
  },
  {
    shortcut: 'returns',
    body: 'You can return any sealed bottle within 14 days for a full refund. We collect it for free.',
  },
  { shortcut: 'hours', body: 'Our stores are open daily from 10 am to 11 pm, and from 4 pm on Fridays.' },
  { shortcut: 'thanks', body: 'Thank you for choosing Oud & Amber, {{contact.firstName}}. Enjoy your fragrance!' },
  { shortcut: 'ترحيب', body: 'حياك الله {{contact.firstName}}، معك {{agent.firstName}} من عود وعنبر. كيف أقدر أخدمك؟' },
  {
    shortcut: 'شحن',
    body: 'التوصيل خلال يومين داخل الرياض، ومن 3 إلى 5 أيام لبقية مدن الخليج. الشحن مجاني للطلبات فوق 300 ريال.',
  },
  { shortcut: 'دفع', body: 'نقبل مدى والبطاقات الائتمانية، والدفع عند الاستلام متاح داخل المملكة.' },
  { shortcut: 'استرجاع', body: 'يمكن إرجاع أي عطر لم يُفتح خلال 14 يومًا واسترداد كامل المبلغ.' },
  { shortcut: 'شكر', body: 'شكرًا لاختيارك عود وعنبر. نسعد بخدمتك دائمًا.' },
];

export function createReferenceData(): { referenceData: ReferenceData; welcomeFlowId: string } {
  const welcomeFlowId = randomUUID();
  const deliveryTagId = randomUUID();
  const lastOrderFieldId = randomUUID();

  const referenceData: ReferenceData = {
    savedReplies,
    tags: [
      { label: 'VIP', color: 'yellow' },
      { label: 'Repeat buyer', color: 'green' },
      { label: 'Gift', color: 'pink' },
      { label: 'Wholesale', color: 'purple' },
      { label: 'Delivery', color: 'blue', id: deliveryTagId },
      { label: 'Return', color: 'orange' },
      { label: 'مناسبات', color: 'teal' },
    ],
    customFields: [
      {
        key: 'city',
        label: 'City',
        type: 'select',
        options: ['Riyadh', 'Jeddah', 'Dammam', 'Dubai', 'Doha', 'Kuwait'],
      },
      { key: 'last_order', label: 'Last order', type: 'text', id: lastOrderFieldId },
      { key: 'loyalty_points', label: 'Loyalty points', type: 'number' },
      { key: 'birthday', label: 'Birthday', type: 'date' },
      { key: 'accepts_offers', label: 'Accepts offers', type: 'boolean' },
    ],
    flows: [{ ...welcomeFlow, id: welcomeFlowId }, createOrderStatusFlow(lastOrderFieldId, deliveryTagId)],
  };
  return { referenceData, welcomeFlowId };
}
