import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyRequest } from 'fastify';
import type { SimulatedCustomer } from './customer';
import type { DeliveryStatus } from './schemas';
import type { ThreadMessage, ThreadMessageContent } from './thread-message';

const WEBHOOK_RETRY_DELAYS_MS = [100, 500, 2000, 5000, 15_000];

/** Handles a valid send request: applies the account's next fault, delivers the message and reports its statuses. */
export async function acceptMessage(
  request: FastifyRequest,
  customer: SimulatedCustomer,
  content: ThreadMessageContent,
): Promise<ThreadMessage> {
  const { account } = customer;
  const fault = account.faults.shift();
  if (fault?.type === 'reject') {
    throw account.provider.createRejection(fault.reason);
  }
  if (fault?.type === 'fail_delivery') {
    return failDelivery(customer, content);
  }

  const message = customer.createMessage('business', content);
  customer.messages.push(message);
  void reportStatuses(customer, message, account.automaticStatuses);

  if (fault?.type === 'delay_response') {
    await delay(fault.delayMs, undefined, { ref: false });
  }
  if (fault?.type === 'drop_response') {
    request.raw.socket.destroy();
  }
  return message;
}

/** Accepts a message that never reaches the customer, and reports the failure in a webhook. */
export function failDelivery(
  customer: SimulatedCustomer,
  content: ThreadMessageContent,
  errorCode?: number,
): ThreadMessage {
  const message = customer.createMessage('business', content);
  void reportStatuses(customer, message, ['failed'], errorCode);
  return message;
}

async function reportStatuses(
  customer: SimulatedCustomer,
  message: ThreadMessage,
  statuses: DeliveryStatus[],
  errorCode?: number,
): Promise<void> {
  for (const status of statuses) {
    await retryWebhook(() => customer.sendStatus(message, status, errorCode), customer.account.automaticStatusDelayMs);
  }
}

/** Like a provider, retries a failed webhook a limited number of times and then discards it. */
async function retryWebhook(sendWebhook: () => Promise<void>, initialDelayMs: number): Promise<void> {
  for (const delayMs of [initialDelayMs, ...WEBHOOK_RETRY_DELAYS_MS]) {
    await delay(delayMs, undefined, { ref: false });
    const [result] = await Promise.allSettled([sendWebhook()]);
    if (result.status === 'fulfilled') {
      return;
    }
  }
}
