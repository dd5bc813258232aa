import { conversationScene as scene } from '../harness/conversation-scene';

scene('outbound messages', { tag: '@narrow' }, async ({ workspace, openConversation, capture, texts }) => {
  const { agent } = workspace;
  const { page } = await openConversation({
    messages: [
      { from: 'customer', body: texts.question, isEdited: true },
      { from: agent, body: texts.answer, reaction: '❤️' },
      { from: 'customer', isUnsent: true },
      { from: 'customer', body: texts.followUp },
      { from: agent, body: texts.shortAnswer, status: 'delivered' },
      { from: agent, body: 'shop.example.com/track', status: 'sent' },
      { from: agent, body: texts.shortAnswer, errorCode: 'provider_rejected' },
    ],
  });
  await capture(page, 'delivery-states');

  const template = {
    type: 'template',
    name: 'order_shipped',
    language: 'en',
    header: 'Order 48190 has shipped',
    footer: 'Thank you for shopping with us',
    buttons: [{ text: 'Track order', url: null }],
  };
  await openConversation({
    messages: [
      { from: 'bot', body: texts.greeting, content: { type: 'choices', labels: texts.choices } },
      { from: 'customer', body: texts.choices[0], content: { type: 'button_reply', payload: null } },
      { from: 'external_app', body: texts.shortAnswer },
      { from: agent, body: 'Hello Layla, your order should arrive on Monday.', content: template },
    ],
  });
  await capture(page, 'bot-and-template');

  await openConversation({
    messages: [
      { from: 'customer', body: texts.question },
      ...['image', 'video', 'audio'].map((kind) => ({ from: agent, attachments: [{ kind }] })),
    ],
  });
  await page.getByTestId('message-list').locator('img').nth(1).waitFor();
  await capture(page, 'outbound-attachments');
});

scene('inbound messages', { tag: '@narrow' }, async ({ openConversation, capture, texts }) => {
  const location = { latitude: 24.7114, longitude: 46.6744, name: 'Kingdom Centre', address: 'King Fahd Road, Riyadh' };
  const cards = [{ name: 'Hana Saleh', phones: ['+966550100118'], emails: ['hana@example.com'] }];
  const items = [
    { productId: 'OUD-50', quantity: 2, unitPrice: 320, currency: 'SAR' },
    { productId: 'ROSE-100', quantity: 1, unitPrice: 420, currency: 'SAR' },
  ];
  const fields = [
    { name: 'bottle_size', value: '50 ml' },
    { name: 'gift_wrap', value: 'Yes' },
  ];
  const url = 'https://shop.example.com/eid';
  const messagesByState = {
    cards: [
      { content: { type: 'location', ...location } },
      { content: { type: 'contact_card', cards } },
      { content: { type: 'order', items } },
    ],
    origins: [
      { body: texts.question, origin: { type: 'ad', headline: 'Eid gift sets', body: '20% off until Friday', url } },
      { body: texts.question, origin: { type: 'story_reply', url } },
      { origin: { type: 'story_mention', url } },
      { body: texts.followUp, origin: { type: 'product', productId: 'OUD-50' } },
      { body: texts.followUp, origin: { type: 'forwarded' } },
    ],
    'text-and-placeholders': [
      { content: { type: 'form_reply', fields } },
      { content: { type: 'link', title: 'Eid gift sets', url } },
      { content: { type: 'unsupported', providerType: 'poll' } },
      { body: 'طلبك SA-1042 مع Aramex، اتصل على +966 50 123 4567' },
      { body: 'iPhone 15 متوفر عندكم؟' },
    ],
    attachments: [
      { attachments: [{ kind: 'sticker' }] },
      { attachments: [{ kind: 'audio' }] },
      { attachments: [{ kind: 'video' }], body: `${texts.question} ${texts.followUp}` },
    ],
  };

  for (const [stateName, messages] of Object.entries(messagesByState)) {
    const { page } = await openConversation({
      messages: messages.map((message) => ({ from: 'customer', ...message })),
    });
    await capture(page, stateName);
  }
});

scene('system messages', async ({ workspace, openConversation, capture, texts }) => {
  const { agent, admin } = workspace;
  const { page } = await openConversation({
    messages: [
      { from: 'customer', body: texts.question },
      { from: agent, event: { type: 'flow_started', flowName: 'Welcome' } },
      { from: 'bot', event: { type: 'flow_ended', flowName: 'Welcome', outcome: 'not_understood' } },
      { from: admin, event: { type: 'assignee_changed', assigneeId: agent.userId } },
      { from: agent, event: { type: 'bot_changed', botActive: false } },
      { from: agent, event: { type: 'participant_added', contactName: 'Hana Saleh' } },
      { from: agent, event: { type: 'snooze_changed', snoozedUntil: new Date().toISOString() } },
      { from: 'bot', event: { type: 'customer_number_changed', phone: '+966550100118' } },
      { from: agent, event: { type: 'block_changed', blocked: false } },
      { from: agent, event: { type: 'status_changed', status: 'resolved' } },
    ],
  });
  await capture(page, 'system-messages');
});
