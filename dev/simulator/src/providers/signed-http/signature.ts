import { createHmac } from 'node:crypto';

export function createSignature(secret: string, timestampSec: string, body: string): string {
  return `sha256=${createHmac('sha256', secret).update(`${timestampSec}.${body}`).digest('hex')}`;
}
