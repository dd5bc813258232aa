import type { FlowInput } from '@inbox/domain';

export const ORDER_STATUS_FLOW_NAME = 'Order status';
export const ORDER_NUMBER_QUESTION = 'What is your order number?\nما رقم طلبك؟';

export const welcomeFlow: FlowInput = {
  name: 'Welcome',
  keywords: [],
  steps: [
    {
      id: 'language',
      type: 'question',
      text: 'Welcome to Oud & Amber!\nأهلًا بك في عود وعنبر',
      choices: [
        { label: 'العربية', nextStepId: 'topic-ar' },
        { label: 'English', nextStepId: 'topic-en' },
      ],
    },
    {
      id: 'topic-ar',
      type: 'question',
      text: 'كيف نقدر نخدمك؟',
      choices: [
        { label: 'الشحن والتوصيل', nextStepId: 'delivery-ar' },
        { label: 'التحدث مع موظف', nextStepId: 'staff-ar' },
      ],
    },
    {
      id: 'delivery-ar',
      type: 'message',
      text: 'نوصّل إلى جميع دول الخليج خلال 3 إلى 5 أيام، وداخل الرياض خلال يومين.',
    },
    { id: 'staff-ar', type: 'message', text: 'سيتابع معك أحد أعضاء الفريق خلال دقائق.', nextStepId: 'handoff' },
    {
      id: 'topic-en',
      type: 'question',
      text: 'How can we help?',
      choices: [
        { label: 'Delivery times', nextStepId: 'delivery-en' },
        { label: 'Talk to a person', nextStepId: 'staff-en' },
      ],
    },
    { id: 'delivery-en', type: 'message', text: 'We deliver across the Gulf in 3–5 days, and within Riyadh in 1–2.' },
    { id: 'staff-en', type: 'message', text: 'Someone from our team will be with you in a few minutes.' },
    { id: 'handoff', type: 'handoff' },
  ],
};

export function createOrderStatusFlow(lastOrderFieldId: string, deliveryTagId: string): FlowInput {
  return {
    name: ORDER_STATUS_FLOW_NAME,
    keywords: ['track my order', 'order status', 'تتبع الطلب', 'حالة الطلب'],
    steps: [
      {
        id: 'order-number',
        type: 'question',
        text: ORDER_NUMBER_QUESTION,
        choices: [],
        saveTo: { type: 'custom_field', customFieldId: lastOrderFieldId },
      },
      { id: 'tag', type: 'add_tag', tagId: deliveryTagId },
      { id: 'confirmation', type: 'message', text: 'Thank you. We are checking it now.\nشكرًا لك، نتحقق من الطلب الآن' },
      { id: 'handoff', type: 'handoff' },
    ],
  };
}
