import { expect, it } from 'vitest';
import { createPreview } from './message-preview';

const message = { id: 'message-id', kind: 'text', direction: 'in', status: 'delivered', unsentAt: null } as const;

it.each([
  ['Hello,\n\nis my order shipped?', 'Hello, is my order shipped?'],
  ['What is your order number?\nما رقم طلبك؟', 'What is your order number?'],
  ['👋\nرقم الطلب\n1042', '👋 رقم الطلب 1042'],
])('previews %j as %j', (body, expectedPreview) => {
  expect(createPreview({ ...message, body }, null).lastPreview).toBe(expectedPreview);
});
