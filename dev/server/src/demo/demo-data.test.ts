import { randomUUID } from 'node:crypto';
import { startServer } from '@inbox/server/start-server';
import { createApiClient } from '@inbox/server/test/api-client';
import { createSimulator } from '@inbox/simulator';
import getPort from 'get-port';
import { afterAll, expect, it } from 'vitest';
import { createTemporaryEnvironment } from '../../test/temporary-environment';
import { createLocalStack } from '../local-stack';
import { syncAccounts } from '../simulator-sync/sync-accounts';
import { DEMO_PASSWORD, demoAccounts } from './demo-accounts';
import { seedDemoData } from './demo-data';

const { environment, deleteData } = await createTemporaryEnvironment();
const simulatorPort = await getPort({ host: '127.0.0.1' });

async function startStack() {
  const simulator = await createSimulator(simulatorPort);
  await simulator.listen();
  return createLocalStack(simulator, environment);
}

// The tests use a second stack, whose simulator knows only what it restores from the database.
const seedingStack = await startStack();
await seedDemoData(seedingStack);
await seedingStack.stopLocalServices();
await seedingStack.context.database.destroy();

const stack = await startStack();
await syncAccounts(stack);
const server = await startServer(stack.context);
const admin = await signInAsAdmin();
const conversations = (await admin.get('/conversations?limit=100')).body.items;

afterAll(async () => {
  await server.stop();
  await stack.stopLocalServices();
  await deleteData();
});

async function signInAsAdmin() {
  const serverUrl = environment.PUBLIC_URL;
  const credentials = { email: demoAccounts.rami.email, password: DEMO_PASSWORD };
  const session = await createApiClient(serverUrl).post('/auth/sign-in', credentials);
  const headers = { Authorization: `Bearer ${session.body.accessToken}` };
  const workspaces = await createApiClient(serverUrl, headers).get('/workspaces');
  const workspace = workspaces.body.items.find(({ name }) => name === 'Oud & Amber');
  return createApiClient(serverUrl, { ...headers, 'X-Workspace-Id': workspace.id });
}

function findThread(contactName) {
  return {
    conversationId: conversations.find(({ contact }) => contact.name === contactName).id,
    customer: stack.simulator.accounts.flatMap(({ customers }) => customers).find(({ name }) => name === contactName),
  };
}

const contactNamesByChannel = [
  ['WhatsApp', 'Layla Haddad'],
  ['WhatsApp without a phone number', 'Tariq'],
  ['Instagram', 'دانة المطيري'],
  ['Messenger', 'هند صالح'],
  ['Telegram', 'Elena Petrova'],
  ['signed HTTP', 'Zainab Ali'],
];

it.each(contactNamesByChannel)('delivers a reply on %s after a restart', async (_channel, contactName) => {
  const { conversationId, customer } = findThread(contactName);

  await admin.post('/messages', { conversationId, clientId: randomUUID(), kind: 'text', body: 'Test reply' });

  await expect.poll(() => customer.receivedTexts).toContain('Test reply');
});

it.each(contactNamesByChannel)(
  'continues the same conversation on %s after a restart',
  async (_channel, contactName) => {
    const { conversationId, customer } = findThread(contactName);

    await customer.sendText('Test message');

    const history = await admin.get(`/conversations/${conversationId}/messages`);
    expect(history.body.items.map(({ body }) => body)).toContain('Test message');
  },
);

it('serves the history of every conversation', async () => {
  const responses = await Promise.all(conversations.map(({ id }) => admin.get(`/conversations/${id}/messages`)));

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
});

it('has flows that the admin API accepts unchanged', async () => {
  const flows = (await admin.get('/flows')).body.items;

  const responses = await Promise.all(flows.map((flow) => admin.put(`/admin/flows/${flow.id}`, flow)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
