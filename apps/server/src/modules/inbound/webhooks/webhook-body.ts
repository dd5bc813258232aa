import { parseWebhookJson } from '../../../channels/webhook-json';
import { InvalidRequestError } from '../../../http/api-errors';

export function parseWebhookBody(rawBody: Buffer): unknown {
  const body = parseWebhookJson(rawBody.toString());
  if (body === undefined) {
    throw new InvalidRequestError('invalid_request', `Body is not valid JSON: sizeBytes=${rawBody.length}`);
  }
  return body;
}
