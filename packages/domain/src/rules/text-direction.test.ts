import { describe, expect, it } from 'vitest';
import { detectTextDirection, isolateNumberGroups } from './text-direction';

describe('detectTextDirection', () => {
  it.each([
    ['طلبك SA-1042 مع Aramex، اتصل على +966 50 123 4567', 'rtl'],
    ['iPhone 15 متوفر عندكم؟', 'rtl'],
    ['https://example.com/order تفضل', 'rtl'],
    ['Please ask for خالد at the door', 'ltr'],
    ['48190 👍', null],
    ['٤٨١٩٠', null],
  ])('detects "%s" as %s', (text, expectedDirection) => {
    expect(detectTextDirection(text)).toBe(expectedDirection);
  });
});

describe('isolateNumberGroups', () => {
  it.each(['+966 50 123 4567', '050-123-4567', 'SA-1042', '#48190'])('isolates %s as left-to-right text', (number) => {
    expect(isolateNumberGroups(`رقم ${number} لك`)).toBe(`رقم \u2066${number}\u2069 لك`);
  });

  it('leaves a single number unchanged', () => {
    expect(isolateNumberGroups('عبوة 50 مل')).toBe('عبوة 50 مل');
  });
});
