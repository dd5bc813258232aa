import { randomBytes, randomInt } from 'node:crypto';

/** `digitCount` is at most 14. The first digit is never zero. */
export function generateDigits(digitCount: number): string {
  return String(randomInt(10 ** (digitCount - 1), 10 ** digitCount));
}

export function generateHexId(): string {
  return randomBytes(16).toString('hex');
}
