import type { MessageContent } from '@inbox/domain';

export type OrderItem = Extract<MessageContent, { type: 'order' }>['items'][number];

// Three decimals cover the Kuwaiti, Bahraini and Omani currencies.
const amountFormat = new Intl.NumberFormat('en', { minimumFractionDigits: 2, maximumFractionDigits: 3 });

/** Returns null when an item has no price, or when the items have different currencies. */
export function formatTotalPrice(items: OrderItem[]): string | null {
  const currencies = new Set(items.map((item) => item.currency ?? ''));
  if (currencies.size !== 1 || items.some((item) => item.unitPrice === null)) {
    return null;
  }
  const total = items.reduce((sum, item) => sum + item.quantity * (item.unitPrice ?? 0), 0);
  return [amountFormat.format(total), ...currencies].join(' ').trim();
}
