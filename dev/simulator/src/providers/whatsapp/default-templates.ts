import type { TemplateDefinition } from './templates';

const approvedUtility = { status: 'APPROVED', category: 'UTILITY', parameter_format: 'POSITIONAL' } as const;
const TRACKING_URL = 'https://shop.example.com/track/{{1}}';

export const defaultTemplates: TemplateDefinition[] = [
  {
    ...approvedUtility,
    name: 'follow_up',
    language: 'en',
    components: [
      { type: 'BODY', text: 'Hello {{1}}, we have an update on your question. Is now a good time to continue?' },
      { type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text: 'Yes, continue' }] },
    ],
  },
  {
    ...approvedUtility,
    name: 'follow_up',
    language: 'ar',
    components: [
      { type: 'BODY', text: 'مرحبًا {{1}}، لدينا تحديث بخصوص استفسارك. هل الوقت مناسب لنكمل المحادثة؟' },
      { type: 'BUTTONS', buttons: [{ type: 'QUICK_REPLY', text: 'نعم، لنكمل' }] },
    ],
  },
  {
    ...approvedUtility,
    name: 'order_shipped',
    language: 'en',
    parameter_format: 'NAMED',
    components: [
      { type: 'HEADER', format: 'TEXT', text: 'Order {{order_number}} has shipped' },
      { type: 'BODY', text: 'Hello {{first_name}}, your order is on its way and should arrive on {{delivery_day}}.' },
      { type: 'FOOTER', text: 'Thank you for shopping with us' },
      { type: 'BUTTONS', buttons: [{ type: 'URL', text: 'Track order', url: TRACKING_URL }] },
    ],
  },
  {
    ...approvedUtility,
    name: 'order_shipped',
    language: 'ar',
    parameter_format: 'NAMED',
    components: [
      { type: 'HEADER', format: 'TEXT', text: 'تم شحن الطلب {{order_number}}' },
      { type: 'BODY', text: 'مرحبًا {{first_name}}، طلبك في الطريق ونتوقع وصوله يوم {{delivery_day}}.' },
      { type: 'FOOTER', text: 'شكرًا لتسوقك معنا' },
      { type: 'BUTTONS', buttons: [{ type: 'URL', text: 'تتبّع الطلب', url: TRACKING_URL }] },
    ],
  },
  {
    ...approvedUtility,
    name: 'ready_for_pickup',
    language: 'en',
    components: [{ type: 'BODY', text: 'Your order is ready for pickup. We are open daily from 10 am to 11 pm.' }],
  },
  {
    ...approvedUtility,
    name: 'back_in_stock',
    language: 'en',
    category: 'MARKETING',
    components: [
      { type: 'HEADER', format: 'IMAGE' },
      { type: 'BODY', text: 'Good news: {{1}} is back in stock. Reply and we will reserve one for you.' },
    ],
  },
  {
    ...approvedUtility,
    name: 'eid_offer',
    language: 'ar',
    status: 'PENDING',
    category: 'MARKETING',
    components: [{ type: 'BODY', text: 'عيدكم مبارك! خصم {{1}} على أطقم الهدايا حتى نهاية الأسبوع.' }],
  },
  {
    ...approvedUtility,
    name: 'flash_sale',
    language: 'en',
    status: 'REJECTED',
    category: 'MARKETING',
    components: [{ type: 'BODY', text: 'Today only: {{1}} off everything.' }],
  },
];
