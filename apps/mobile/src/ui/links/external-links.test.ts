import { createEmailUrl, createPhoneUrl, isOpenableUrl } from './external-links';

it.each(['https://shop.example/a', 'HTTP://shop.example', 'tel:+966501234567', 'mailto:layla@example.com'])(
  'allows opening %s',
  (url) => {
    expect(isOpenableUrl(url)).toBe(true);
  },
);

it.each(['javascript:alert(1)', 'file:///etc/hosts', 'intent://scan', 'inbox://settings', ' https://a.example', null])(
  'refuses to open %s',
  (url) => {
    expect(isOpenableUrl(url)).toBe(false);
  },
);

it('removes dialer control characters from a phone URL', () => {
  expect(createPhoneUrl('*21*٠٥٠ 123#')).toBe('tel:21050123');
});

it('encodes header separators in an email URL', () => {
  expect(createEmailUrl('a@example.com?subject=x')).toBe('mailto:a@example.com%3Fsubject%3Dx');
});
