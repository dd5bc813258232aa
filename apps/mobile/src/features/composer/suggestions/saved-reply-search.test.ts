import { filterSavedReplies, getShortcutQuery, insertSavedReply } from './saved-reply-search';

const cashReply = { id: '1', shortcut: 'cash', body: 'You can pay on delivery.' };
const shippingReply = { id: '2', shortcut: 'shipping', body: 'Orders arrive in two days.' };
const returnsReply = { id: '3', shortcut: 'إرجاع', body: 'يمكن الإرجاع خلال 14 يومًا.' };
const savedReplies = [cashReply, shippingReply, returnsReply];

it.each([
  ['/', ''],
  ['/sh', 'sh'],
  ['مرحبًا /شحن', 'شحن'],
  ['https://example.com/sh', null],
  ['24/7', null],
  ['/sh ', null],
])('reads the shortcut query of "%s"', (draft, expectedQuery) => {
  expect(getShortcutQuery(draft)).toBe(expectedQuery);
});

it('lists shortcut prefix matches first', () => {
  expect(filterSavedReplies(savedReplies, 'sh')).toEqual([shippingReply, cashReply]);
});

it('ignores the hamza in an Arabic shortcut', () => {
  expect(filterSavedReplies(savedReplies, 'ارج')).toEqual([returnsReply]);
});

it('keeps the text before the shortcut', () => {
  expect(insertSavedReply('Hello! /pr', 'It costs $1.')).toBe('Hello! It costs $1.');
});
