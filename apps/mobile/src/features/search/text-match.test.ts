import { createExcerpt, findMatch, matchesContact } from './text-match';

describe('findMatch', () => {
  it.each([
    ['Where is my Refund?', 'refund', 'Refund'],
    ['اسمي أحمد', 'احمد', 'أحمد'],
    ['وصلت الفاتورة', 'فاتوره', 'فاتورة'],
    ['أنا مُحَمَّدٌ هنا', 'محمد', 'مُحَمَّدٌ'],
    ['مرحـــبا بك', 'مرحبا', 'مرحـــبا'],
    ['طلب ١٠٤٢', '1042', '١٠٤٢'],
    ['🎁🎁 gift\n  box', 'gift box', 'gift\n  box'],
    ['50% off (today)', '% off (', '% off ('],
  ])('locates in "%s" the original spelling of "%s"', (text, search, expectedText) => {
    const { start, end } = findMatch(text, search);

    expect(text.slice(start, end)).toBe(expectedText);
  });

  it.each(['', '  ', 'missing'])('returns null for "%s"', (search) => {
    expect(findMatch('Hello there', search)).toBeNull();
  });
});

describe('createExcerpt', () => {
  it.each([
    ['keeps a message whose match is near the start', 'My refund is late', 'My refund is late'],
    [
      'starts at a word shortly before a late match',
      'I wrote to you twice last week about my refund',
      '…week about my refund',
    ],
    ['starts at the match inside a long word', `${'x'.repeat(80)}refund`, '…refund'],
  ])('%s', (_description, body, expectedExcerpt) => {
    expect(createExcerpt(body, 'refund')).toBe(expectedExcerpt);
  });
});

describe('matchesContact', () => {
  it.each([
    ['أحمد', 'احمد', true],
    ['فاطمة', 'فاطمه', true],
    ['مصطفى', 'مصطفي', true],
    ['مُحَمَّد', 'محمد', true],
    ['Layla', '٠٥٠١٢٣', true],
    ['Layla', '%', false],
  ])('maps name=%s, search=%s to %s', (name, search, expected) => {
    expect(matchesContact({ name, phone: '+966501234567' }, search)).toBe(expected);
  });
});
