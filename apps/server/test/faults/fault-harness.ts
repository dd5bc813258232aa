import { startSimulator } from '@inbox/simulator';
import { range, sumBy } from 'es-toolkit/math';
import { afterAll, vi } from 'vitest';
import { createTestMember, createTestWorkspace } from '../test-workspace';
import { startCluster } from './cluster';
import { PROVIDER_TYPES } from './fault-plan';
import { startLiveClient } from './live-client';
import { Thread } from './thread';
import { startWebhookProxy } from './webhook-proxy';

export const CONVERGENCE_OPTIONS = { timeout: 50_000, interval: 250 };
const PROGRESS_OPTIONS = { timeout: 120_000, interval: 5 };

/** Starts the replicas, a channel of each provider, two agents who see only their own conversations, and their clients. */
export async function setUpFaultHarness({ webhookFaults, customerCount }) {
  const simulator = await startSimulator();
  const proxy = await startWebhookProxy(webhookFaults, (path, init) => cluster.sendRequest(path, init));
  const cluster = await startCluster({ ...simulator.environment, PUBLIC_URL: proxy.url });
  afterAll(async () => {
    await simulator.stop();
    await proxy.stop();
    await cluster.stop();
  });
  await cluster.waitUntilReady();

  const server = { url: cluster.getNextUrl(), database: cluster.database };
  const { workspaceId, admin, agent } = await createTestWorkspace(server, { agentVisibility: 'own_and_unassigned' });
  const agents = [agent, await createTestMember(server, workspaceId)];
  const accounts = await Promise.all(PROVIDER_TYPES.map((type) => simulator.connectAccount(admin, { type })));
  const threads = range(customerCount).map((index) => {
    const customer = accounts[index % accounts.length].createCustomer({ name: `Customer ${index}` });
    return new Thread(cluster, customer, agents[index % agents.length]);
  });
  const clients = [admin, ...agents].map((member) => startLiveClient(cluster, member));
  afterAll(() => clients.forEach((client) => client.stop()));

  const countMessages = () => sumBy(threads, ({ messageCount }) => messageCount);

  /** Connections are terminated first, because a replica that loses one during start-up exits by design. */
  async function injectServerFaults({ messagesBeforeTermination, messagesBeforeKill, replicaIndex }) {
    const terminationThreshold = countMessages() + messagesBeforeTermination;
    await vi.waitUntil(() => countMessages() >= terminationThreshold, PROGRESS_OPTIONS);
    await cluster.terminateConnections();
    await vi.waitUntil(() => countMessages() >= terminationThreshold + messagesBeforeKill, PROGRESS_OPTIONS);
    await cluster.crashReplica(replicaIndex);
  }

  async function runRound(round) {
    for (const [providerIndex, account] of accounts.entries()) {
      account.automaticStatuses = round.statusOrder;
      account.faults.push(...round.sendFaultsByProvider[providerIndex]);
    }
    await Promise.all([
      injectServerFaults(round),
      ...round.customerIndexes.map((index) => threads[index].exchangeMessages(round.webhookOrder)),
    ]);

    // The next round makes every client refetch, which would hide a missed event.
    for (const client of clients) {
      await vi.waitFor(client.assertInboxCurrent, CONVERGENCE_OPTIONS);
    }
  }

  return { cluster, proxy, admin, threads, clients, countMessages, runRound };
}
