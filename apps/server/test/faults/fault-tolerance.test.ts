import { beforeAll, describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../messaging-server';
import { CONVERGENCE_OPTIONS, setUpFaultHarness } from './fault-harness';
import { createFaultPlan } from './fault-plan';
import { waitForRecovery } from './recovery';

const SHORT_RUN = {
  roundCount: 5,
  customerCount: 15,
  customersPerRound: 15,
  shortensRecoveryDelays: true,
  recoveryTimeoutMs: 3 * MINUTE_MS,
  timeoutMs: 8 * MINUTE_MS,
};
const FULL_RUN = {
  roundCount: 20,
  customerCount: 100,
  customersPerRound: 50,
  shortensRecoveryDelays: false,
  recoveryTimeoutMs: 15 * MINUTE_MS,
  timeoutMs: 40 * MINUTE_MS,
};

const options = import.meta.env.MODE === 'full' ? FULL_RUN : SHORT_RUN;
const seed = Number(process.env.FAULT_SEED ?? 1);
const plan = createFaultPlan({ ...options, seed });
const { cluster, proxy, admin, threads, clients, countMessages, runRound } = await setUpFaultHarness(plan);
const histories = [];

async function fetchHistory(thread) {
  const messages = await thread.fetchMessages();
  const inbound = messages.filter(({ direction }) => direction === 'in');
  const replies = messages.filter(({ direction, kind }) => direction === 'out' && kind !== 'system');
  const { receivedTexts } = thread.customer;
  return {
    thread,
    inbound,
    replies,
    receivedReplies: replies.filter(({ body }) => receivedTexts.includes(body)),
    unreceivedReplies: replies.filter(({ body }) => !receivedTexts.includes(body)),
  };
}

function printSummary() {
  const replies = histories.flatMap((history) => history.replies);
  console.log({
    messageCount: countMessages(),
    ...proxy.getCounts(),
    failedReplyCount: replies.filter(({ status }) => status === 'failed').length,
    unreceivedReplyCount: histories.flatMap(({ unreceivedReplies }) => unreceivedReplies).length,
  });
}

beforeAll(async () => {
  for (const round of plan.rounds) {
    await runRound(round);
    console.log(`Sent ${countMessages()} of ${plan.messageCount} messages`);
  }
  await waitForRecovery(cluster.database, options);
  await proxy.waitForDuplicates();
  histories.push(...(await Promise.all(threads.map(fetchHistory))));
  printSummary();
}, options.timeoutMs);

describe(`after ${plan.messageCount} messages under the faults of seed ${seed}`, () => {
  it('each customer message is stored once, in the order of its acknowledgement', () => {
    for (const { thread, inbound } of histories) {
      expect(inbound).toMatchObject(thread.inboundMessages);
    }
  });

  it('each customer has one conversation under their own name', async () => {
    const { items } = await cluster.getJson(admin, '/conversations?limit=100');

    expect(new Map(items.map(({ id, contact }) => [id, contact.name]))).toEqual(
      new Map(threads.map(({ conversationId, customer }) => [conversationId, customer.name])),
    );
  });

  it('each reply is stored once under its author', () => {
    for (const { thread, replies } of histories) {
      expect(replies).toMatchObject(thread.replyTexts.map((body) => ({ body, senderUserId: thread.agent.userId })));
    }
  });

  it('each customer has received their replies in order, without a repetition', () => {
    for (const { thread, receivedReplies } of histories) {
      expect(thread.customer.receivedTexts).toEqual(receivedReplies.map(({ body }) => body));
    }
  });

  it('a reply that did not arrive is shown as unconfirmed', () => {
    const unreceivedReplies = histories.flatMap((history) => history.unreceivedReplies);

    expect(unreceivedReplies.filter(({ errorCode }) => errorCode !== 'delivery_unconfirmed')).toEqual([]);
  });

  it('a reply that arrived is not shown as failed, where the provider reports statuses', () => {
    const receivedReplies = histories
      .filter(({ thread }) => thread.customer.account.type !== 'telegram')
      .flatMap((history) => history.receivedReplies);

    expect(receivedReplies.filter(({ status }) => status === 'failed')).toEqual([]);
  });

  it('reordered WhatsApp statuses end as read', async () => {
    const whatsAppThreads = threads.filter(({ customer }) => customer.account.type === 'whatsapp');

    await vi.waitFor(async () => {
      const replies = (await Promise.all(whatsAppThreads.map(fetchHistory))).flatMap(
        (history) => history.receivedReplies,
      );
      expect(new Set(replies.map(({ status }) => status))).toEqual(new Set(['read']));
    }, CONVERGENCE_OPTIONS);
  });

  it('each client’s inbox equals a fresh fetch', async () => {
    await vi.waitFor(() => Promise.all(clients.map((client) => client.assertInboxCurrent())), CONVERGENCE_OPTIONS);
  });

  it('each client’s messages equal a fresh fetch', async () => {
    await vi.waitFor(async () => {
      const messages = (await Promise.all(threads.map((thread) => thread.fetchMessages()))).flat();
      clients.forEach((client) => client.assertMessagesCurrent(messages));
    }, CONVERGENCE_OPTIONS);
  });

  it('both replicas are ready', async () => {
    expect(await cluster.waitUntilReady()).toBe(true);
  });
});
