import { formatTotalPrice } from './order-prices';

const item = { productId: 'OUD-50', quantity: 2, unitPrice: 620.5, currency: 'SAR' };

it.each([
  ['several items', [item, { ...item, quantity: 1, unitPrice: 0.1 }], '1,241.10 SAR'],
  ['a currency with three decimals', [{ ...item, quantity: 1, unitPrice: 4.125, currency: 'KWD' }], '4.125 KWD'],
  ['an item without a price', [item, { ...item, unitPrice: null }], null],
  ['mixed currencies', [item, { ...item, currency: 'AED' }], null],
  ['no items', [], null],
])('formats the total of %s', (_description, items, expectedTotal) => {
  expect(formatTotalPrice(items)).toBe(expectedTotal);
});
