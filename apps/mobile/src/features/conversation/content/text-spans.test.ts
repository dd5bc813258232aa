import { splitByDirection, splitTextSpans } from './text-spans';

const options = { country: 'SA', mentionedNames: [] };

it.each([
  ['See https://shop.example.com/oud.', 'https://shop.example.com/oud'],
  ['زوروا example.com اليوم', 'https://example.com'],
  ['Write to layla@example.com', 'mailto:layla@example.com'],
  ['اتصل على +966 50 123 4567', 'tel:+966501234567'],
  ['رقمي ٠٥٠١٢٣٤٥٦٧', 'tel:+966501234567'],
  ['https://wa.me/+966501234567', 'https://wa.me/+966501234567'],
])('finds one link in "%s"', (text, expectedUrl) => {
  const links = splitTextSpans(text, options).filter((span) => span.type === 'link');

  expect(links.map((link) => link.url)).toEqual([expectedUrl]);
});

it.each(['Order 48190', 'file:///etc/hosts', 'ftp://files.example.com'])('leaves "%s" as plain text', (text) => {
  expect(splitTextSpans(text, options)).toEqual([{ type: 'plain', text }]);
});

it('marks the longest mentioned name', () => {
  const spans = splitTextSpans('Ask @Sara Aziz first', { ...options, mentionedNames: ['Sara', 'Sara Aziz'] });

  expect(spans).toEqual([
    { type: 'plain', text: 'Ask ' },
    { type: 'mention', text: '@Sara Aziz' },
    { type: 'plain', text: ' first' },
  ]);
});

it.each([
  ['Welcome!\nأهلًا بك!', ['Welcome!', 'أهلًا بك!']],
  ['1042\nرقم الطلب\n\nشكرًا', ['1042\nرقم الطلب\n\nشكرًا']],
])('splits %j where the direction changes', (text, expectedParagraphs) => {
  expect(splitByDirection(text)).toEqual(expectedParagraphs);
});
