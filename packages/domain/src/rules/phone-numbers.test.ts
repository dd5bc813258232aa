import { describe, expect, it } from 'vitest';
import { formatPhone, parsePhoneInput } from './phone-numbers';

describe('parsePhoneInput', () => {
  it.each([
    '0501234567',
    '501234567',
    '966501234567',
    '00966 50 123 4567',
    '(+966) 50-123-4567',
    '+966 (0)50 123 4567',
    '٠٥٠١٢٣٤٥٦٧',
    '\u202a+966 50 123 4567\u202c',
  ])('converts %s to E.164', (input) => {
    expect(parsePhoneInput(input, 'SA')).toEqual({ isValid: true, phone: '+966501234567' });
  });

  it.each([
    ['05012', 'too_short'],
    ['050123456789012', 'too_long'],
    ['call me', 'invalid'],
  ])('refuses %s as %s', (input, error) => {
    expect(parsePhoneInput(input, 'SA')).toEqual({ isValid: false, error });
  });
});

describe('formatPhone', () => {
  it('groups the digits', () => {
    expect(formatPhone('+966501234567')).toBe('+966 50 123 4567');
  });
});
