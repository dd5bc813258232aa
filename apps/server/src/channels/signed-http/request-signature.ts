import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';
import { computeHmac, matchesSecret } from '../signatures';

const MAX_CLOCK_DIFFERENCE_SEC = 300;

export const signatureHeadersSchema = z.object({
  'x-inbox-timestamp': z.string().default(''),
  'x-inbox-signature': z.string().default(''),
});
export type SignatureHeaders = z.infer<typeof signatureHeadersSchema>;

export function signRequest(signingSecret: string, body: Buffer, now: Date): SignatureHeaders {
  const timestamp = String(getUnixTime(now));
  return { 'x-inbox-timestamp': timestamp, 'x-inbox-signature': computeSignature(signingSecret, timestamp, body) };
}

/** The signed timestamp limits the time in which a recorded request can be replayed. */
export function hasValidSignature(signingSecret: string, body: Buffer, headers: SignatureHeaders, now: Date): boolean {
  const timestamp = headers['x-inbox-timestamp'];
  const isRecent = Math.abs(getUnixTime(now) - Number(timestamp)) <= MAX_CLOCK_DIFFERENCE_SEC;
  return isRecent && matchesSecret(headers['x-inbox-signature'], computeSignature(signingSecret, timestamp, body));
}

function computeSignature(signingSecret: string, timestamp: string, body: Buffer): string {
  return `sha256=${computeHmac(signingSecret, Buffer.concat([Buffer.from(`${timestamp}.`), body]))}`;
}
