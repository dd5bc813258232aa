import { z } from 'zod';
import type { ProviderFailure } from '../channel-adapter';
import { classifyHttpStatus, createRejection, ProviderError } from '../provider-error';
import { encodeRequestBody, readJsonBody, sendProviderRequest } from '../provider-request';

const responseSchema = z.object({
  result: z.unknown().optional(),
  description: z.string().default(''),
  parameters: z.object({ retry_after: z.number().optional() }).optional(),
});
type BotResponse = z.infer<typeof responseSchema>;

/** Calls a Bot API method. Throws a `ProviderError` unless the call succeeds with a result that matches `schema`. */
export type BotClient = <Result>(
  method: string,
  fields: Record<string, unknown>,
  schema: z.ZodType<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

export function createBotClient(apiUrl: string, botToken: string): BotClient {
  return async (method, fields, schema, signal) => {
    const init = { method: 'POST', body: encodeRequestBody(fields), signal };
    const response = await sendProviderRequest(`${apiUrl}/bot${botToken}/${method}`, init);
    const body = responseSchema.catch({ description: '' }).parse(await readJsonBody(response));

    // Telegram reports an edit to the text that a message already has as an error.
    if (!response.ok && !body.description.includes('message is not modified')) {
      const failure = classifyTelegramError(response.status, body);
      throw new ProviderError(failure, `Telegram call failed: method=${method}, status=${response.status}`);
    }
    const result = schema.safeParse(body.result);
    if (!result.success) {
      throw new ProviderError({ outcome: 'unknown' }, `Unexpected Telegram response body: method=${method}`);
    }
    return result.data;
  };
}

/** Telegram's error code repeats the HTTP status, so only `description` distinguishes the causes of a 400. */
function classifyTelegramError(status: number, { description, parameters }: BotResponse): ProviderFailure {
  if (parameters?.retry_after !== undefined) {
    return { outcome: 'retryable', minRetryDelayMs: parameters.retry_after * 1000 };
  }
  if (status === 403 || description.includes('chat not found')) {
    return createRejection('recipient_unreachable');
  }
  // The token is part of the path, so a malformed token gives 404.
  if (status === 404) {
    return createRejection('channel_unauthorized');
  }
  if (status === 413 || (status === 400 && /file|photo|image|voice/i.test(description))) {
    return createRejection('media_rejected');
  }
  return classifyHttpStatus(status);
}
