import { createPhoneInput, extractCallingCode } from './phone-input';

describe('createPhoneInput', () => {
  it.each([
    ['+971500100177', { country: 'AE', text: '50 010 0177' }],
    ['+80012345678', { country: 'SA', text: '+80012345678' }],
    [null, { country: 'SA', text: '' }],
  ])('splits %s', (phone, expectedInput) => {
    expect(createPhoneInput(phone, 'SA')).toEqual(expectedInput);
  });
});

describe('extractCallingCode', () => {
  it.each(['+971500100177', '00971 50 010 0177', '٠٠٩٧١٥٠٠١٠٠١٧٧', '\u202a+971 50 010 0177\u202c'])(
    'selects the country of %s',
    (text) => {
      expect(extractCallingCode({ country: 'SA', text })).toEqual({ country: 'AE', text: '50 010 0177' });
    },
  );

  it.each(['+97150', '0501234567'])('keeps %s as typed', (text) => {
    expect(extractCallingCode({ country: 'SA', text })).toEqual({ country: 'SA', text });
  });
});
