import { createHmac, timingSafeEqual, type BinaryLike } from 'node:crypto';

export function computeHmac(key: BinaryLike, data: BinaryLike): string {
  return createHmac('sha256', key).update(data).digest('hex');
}

/** Compares in constant time, so that the response time does not reveal a prefix of `expected`. */
export function matchesSecret(received: string, expected: string): boolean {
  const receivedBytes = Buffer.from(received);
  const expectedBytes = Buffer.from(expected);
  return receivedBytes.length === expectedBytes.length && timingSafeEqual(receivedBytes, expectedBytes);
}
