import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { SimulatedAccount } from '../account';
import type { SimulatedCustomer } from '../customer';
import { sendFile } from '../media/stored-files';
import { ProviderError } from '../provider-error';
import {
  accountOptionsSchema,
  customerContentSchema,
  customerOptionsSchema,
  deliveryStatusSchema,
  faultSchema,
  sendOptionsSchema,
} from '../schemas';
import type { Simulator } from '../start-simulator';
import { serializeAccount, serializeCustomer, serializeMessage } from './control-responses';

const ACCOUNT_PATH = '/control/accounts/:accountId';
const MESSAGES_PATH = `${ACCOUNT_PATH}/customers/:customerId/messages`;

const accountChangesSchema = z
  .object({
    webhookUrl: z.string(),
    isTokenRevoked: z.boolean(),
    automaticStatuses: z.array(deliveryStatusSchema),
    faults: z.array(faultSchema),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

const sendRequestSchema = sendOptionsSchema.extend({ content: customerContentSchema });
export type SendRequest = z.input<typeof sendRequestSchema>;

/** The library's operations over HTTP, for the simulator's page and for other processes. */
export function registerControlRoutes(app: FastifyInstance, simulator: Simulator): void {
  function getAccount({ params }: FastifyRequest): SimulatedAccount {
    const { accountId } = z.object({ accountId: z.string() }).parse(params);
    const account = simulator.accounts.find((candidate) => candidate.externalId === accountId);
    return requireRecord(account, `accountId=${accountId}`);
  }

  function getCustomer(request: FastifyRequest): SimulatedCustomer {
    const { customerId } = z.object({ customerId: z.string() }).parse(request.params);
    return requireRecord(getAccount(request).findCustomer(customerId), `customerId=${customerId}`);
  }

  app.get('/control/accounts', () => simulator.accounts.map(serializeAccount));

  app.post('/control/accounts', ({ body }) =>
    serializeAccount(simulator.createAccount(accountOptionsSchema.parse(body))),
  );

  app.patch(ACCOUNT_PATH, (request) =>
    serializeAccount(Object.assign(getAccount(request), accountChangesSchema.parse(request.body))),
  );

  app.get(`${ACCOUNT_PATH}/calls`, (request) => getAccount(request).calls);

  app.post(`${ACCOUNT_PATH}/customers`, (request) =>
    serializeCustomer(getAccount(request).createCustomer(customerOptionsSchema.parse(request.body))),
  );

  app.get(MESSAGES_PATH, (request) => getCustomer(request).messages.map(serializeMessage));

  app.post(MESSAGES_PATH, async (request) => {
    const { content, ...options } = sendRequestSchema.parse(request.body);
    return serializeMessage(await getCustomer(request).sendMessage(content, options));
  });

  app.post(`${MESSAGES_PATH}/external-reply`, async (request) => {
    const { text } = z.object({ text: z.string() }).parse(request.body);
    return serializeMessage(await getCustomer(request).receiveExternalReply(text));
  });

  app.get<{ Params: { messageId: string } }>(`${MESSAGES_PATH}/:messageId/file`, (request, reply) =>
    sendFile(reply, getCustomer(request).findMessage(request.params.messageId)?.file),
  );
}

function requireRecord<Value>(record: Value | undefined, identifier: string): Value {
  if (record === undefined) {
    throw new ProviderError(404, { message: `No record has ${identifier}` });
  }
  return record;
}
