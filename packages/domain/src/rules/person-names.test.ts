import { describe, expect, it } from 'vitest';
import { getFirstName, getInitials } from './person-names';

describe('getFirstName', () => {
  it.each([
    ['Layla Haddad', 'Layla'],
    ['عبد الله القحطاني', 'عبد الله'],
    ['', ''],
  ])('maps "%s" to "%s"', (fullName, expectedName) => {
    expect(getFirstName(fullName)).toBe(expectedName);
  });
});

describe('getInitials', () => {
  it.each([
    ['layla bint haddad', 'LH'],
    ['خالد العتيبي', 'خ'],
    ['هند صالح', 'هـ'],
    ['🌸 Noor', 'N'],
    ['+966 50 123 4567', ''],
  ])('maps "%s" to "%s"', (fullName, expectedInitials) => {
    expect(getInitials(fullName)).toBe(expectedInitials);
  });
});
