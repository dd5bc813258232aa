import { createHmac } from 'node:crypto';
import type { SimulatedAccount } from '../../account';
import type { SignedWebhook } from '../provider';

/** Meta escapes non-ASCII characters, so a receiver that serializes the JSON again computes another digest. */
export function signMetaWebhook(account: SimulatedAccount, payload: object): SignedWebhook {
  const body = JSON.stringify(payload).replace(
    /[\u0080-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const digest = createHmac('sha256', account.secret).update(body).digest('hex');
  return { body, headers: { 'X-Hub-Signature-256': `sha256=${digest}` } };
}
