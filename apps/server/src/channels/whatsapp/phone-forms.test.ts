import { describe, expect, it } from 'vitest';
import { getContactPhones, getPhoneForms } from './phone-forms';

describe('getPhoneForms', () => {
  it.each([
    ['a Saudi mobile', '966501234567', ['966501234567']],
    ['a Brazilian mobile with 9', '5511987654321', ['5511987654321', '551187654321']],
    ['a Brazilian mobile without 9', '551187654321', ['5511987654321', '551187654321']],
    ['a Brazilian landline', '551133334444', ['551133334444']],
    ['a Mexican number with 1', '5215512345678', ['525512345678', '5215512345678']],
    ['a Mexican number without 1', '525512345678', ['525512345678', '5215512345678']],
    ['an Argentine number with 9', '5491123456789', ['5491123456789', '541123456789']],
    ['an Argentine number without 9', '541123456789', ['541123456789']],
  ])('lists the forms of %s', (_description, externalPhone, expectedForms) => {
    expect(getPhoneForms(externalPhone)).toEqual(expectedForms);
  });
});

describe('getContactPhones', () => {
  it('is empty for an identifier that is not a phone number', () => {
    expect(getContactPhones('SA.12345')).toEqual([]);
  });
});
