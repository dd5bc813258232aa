import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getPhoneSearchDigits, normalizeSearchText } from './search-normalization';

describe('normalizeSearchText', () => {
  it.each([
    ['hamza', 'أحمد', 'احمد'],
    ['ta marbuta', 'فاطمة', 'فاطمه'],
    ['alef maqsura', 'مصطفى', 'مصطفي'],
    ['diacritics', 'مُحَمَّد', 'محمد'],
    ['tatweel', 'محـــمد', 'محمد'],
    ['the digit set', 'طلب ١٢۳', 'طلب 123'],
    ['case', 'LAYLA', 'layla'],
    ['accents', 'José', 'jose'],
    ['direction marks', '\u200fسارة\u200e', 'سارة'],
  ])('ignores %s', (_difference, text, variant) => {
    expect(normalizeSearchText(text)).toBe(normalizeSearchText(variant));
  });

  it('is idempotent', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      const normalizedText = normalizeSearchText(text);
      expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('getPhoneSearchDigits', () => {
  it.each([
    ['٠٥٠١٢٣', '50123'],
    ['+966 50 123', '96650123'],
    ['00966-50', '96650'],
    ['Layla 5', null],
    ['%', null],
  ])('maps %s to %s', (query, expectedDigits) => {
    expect(getPhoneSearchDigits(query)).toBe(expectedDigits);
  });
});
