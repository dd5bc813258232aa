import { getUnixTime } from 'date-fns/getUnixTime';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { acceptMessage } from '../../accept-message';
import type { SimulatedAccount } from '../../account';
import { downloadFile } from '../../media/stored-files';
import { ProviderError } from '../../provider-error';
import type { SimulatorState } from '../../simulator-state';
import { createSignature } from './signature';

const MAX_CLOCK_SKEW_SEC = 300;

const callbackSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ping') }),
  z.object({ type: z.literal('edit'), customerId: z.string(), messageId: z.string(), text: z.string() }),
  z.object({
    type: z.literal('message'),
    id: z.string(),
    customerId: z.string(),
    text: z.string().nullable(),
    attachment: z.object({ kind: z.string(), url: z.url(), mime: z.string(), fileName: z.string() }).nullable(),
    replyToId: z.string().nullable(),
  }),
]);
type Callback = z.infer<typeof callbackSchema>;

interface CallbackRoute {
  Params: { accountId: string };
  Body: string;
}

export async function registerSignedHttpRoutes(app: FastifyInstance, state: SimulatorState): Promise<void> {
  // The signature covers the raw body, so this route has its own scope with its own JSON parser.
  await app.register((scope) => {
    scope.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => done(null, body));

    scope.post<CallbackRoute>('/peers/:accountId', async (request) => {
      const account = state.accounts.find(({ externalId }) => externalId === request.params.accountId);
      const callback = callbackSchema.parse(JSON.parse(request.body));
      account?.calls.push({ operation: callback.type === 'message' ? 'send' : callback.type, body: callback });
      if (!account || account.isTokenRevoked || !hasValidSignature(account, request)) {
        throw new ProviderError(401, { error: 'invalid_signature' });
      }
      await applyCallback(account, request, callback);
      return {};
    });
  });
}

function hasValidSignature({ secret }: SimulatedAccount, { headers, body }: FastifyRequest<CallbackRoute>): boolean {
  const timestampSec = String(headers['x-inbox-timestamp']);
  const isRecent = Math.abs(getUnixTime(new Date()) - Number(timestampSec)) <= MAX_CLOCK_SKEW_SEC;
  return isRecent && headers['x-inbox-signature'] === createSignature(secret, timestampSec, body);
}

async function applyCallback(account: SimulatedAccount, request: FastifyRequest, callback: Callback): Promise<void> {
  if (callback.type === 'ping') {
    return;
  }
  const customer = account.findCustomer(callback.customerId);
  if (!customer) {
    throw account.provider.createRejection('recipient_unavailable');
  }

  if (callback.type === 'edit') {
    const message = customer.findMessage(callback.messageId);
    if (!message) {
      throw new ProviderError(404, { error: 'unknown_message' });
    }
    message.text = callback.text;
    return;
  }

  const { id, text, attachment, replyToId } = callback;
  const file = attachment ? await downloadFile(account.state, attachment.url) : undefined;
  if (file === null) {
    throw new ProviderError(422, { error: 'attachment_unavailable' });
  }
  await acceptMessage(request, customer, {
    id,
    kind: attachment?.kind ?? 'text',
    text: text ?? undefined,
    file,
    quotedMessageId: replyToId ?? undefined,
  });
}
