import { conversationStatusSchema } from '@inbox/domain';
import fc from 'fast-check';
import { COLLEAGUE_ID, USER_ID, WORKSPACE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { listConversations } from '../../../test/fake-server/conversation-handlers';
import { createDelayedNetwork } from '../../../test/fake-server/delayed-network';
import { startSignedInStore, stopStores } from '../../../test/test-store';
import { selectInboxList } from '../conversations/conversation-selectors';
import { markConversationUnread, updateConversation } from '../conversations/conversation-thunks';
import { inboxFiltersChanged, selectInboxFilters } from '../conversations/inbox-filters-slice';
import { loadNextInboxPage, refreshInbox } from '../conversations/inbox-thunks';
import { loadOlderMessages } from '../messages/thread-thunks';
import { selectThread } from '../messages/messages-slice';
import { selectOutboxEntries } from '../outbox/outbox-slice';
import { enqueueMessage } from '../outbox/outbox-thunks';
import { selectCurrentWorkspace } from '../workspaces/workspaces-slice';
import { runInBackground } from './run-in-background';

const SEED = 20_270_109;
const RUN_COUNT = 30;
/** More than one page each. */
const CONVERSATION_COUNT = 44;
const MESSAGE_COUNT = 55;

const fakeApi = setUpFakeApi();

const getConversationId = (index) => `00000000-0000-4000-9000-${String(index).padStart(12, '0')}`;
const getTime = (secondCount) => new Date(Date.UTC(2027, 0, 1, 0, 0, secondCount)).toISOString();
const OPEN_ID = getConversationId(0);

// A few conversations on both sides of the page boundary, so that steps often concern the same one.
const conversationId = fc.constantFrom(...[0, 1, 2, 39, 40, 43].map(getConversationId));
const changes = fc
  .oneof(
    fc.record({ status: fc.constantFrom(...conversationStatusSchema.options) }),
    fc.record({ assigneeId: fc.constantFrom(null, USER_ID, COLLEAGUE_ID) }),
    fc.record({ tracked: fc.boolean() }),
    fc.record({ needsReplySince: fc.option(fc.nat(60).map(getTime)) }),
    fc.record({ snoozedUntil: fc.constantFrom(null, getTime(0)) }),
  )
  .map((fields) => ({ ...fields }));
const filters = fc.constantFrom(
  {},
  { unread: true },
  { tracked: true },
  { needsReply: true },
  { snoozed: true },
  { assignee: 'me' },
  { assignee: 'unassigned' },
  { status: ['archived'] },
);

/** A counterexample prints each step as its `name` and arguments. */
function defineStep(name, argumentArbitraries, run) {
  return fc.tuple(...argumentArbitraries).map((values) => ({
    run: (context) => run(context, ...values),
    toString: () => `${name}(${JSON.stringify(values)})`,
  }));
}

function defineServerStep(name, argumentArbitraries, applyChange) {
  return defineStep(
    name,
    [conversationId, ...argumentArbitraries],
    (_context, id, ...values) => fakeApi.getConversation(id) && applyChange(id, ...values),
  );
}

function defineAppStep(name, argumentArbitraries, createThunk) {
  return defineStep(name, argumentArbitraries, ({ app }, ...values) =>
    app.dispatch(runInBackground(createThunk(...values))),
  );
}

function addMessages(id, messageCount) {
  Array.from({ length: messageCount }, () => fakeApi.addMessage(id, { createdAt: getTime(fakeApi.messages.length) }));
}

const step = fc.oneof(
  defineServerStep('addMessages', [fc.constantFrom(1, 2, 60)], addMessages),
  defineServerStep('changeOnServer', [changes], fakeApi.updateConversation),
  defineServerStep('remove', [], (id) => id !== OPEN_ID && fakeApi.removeConversation(id)),
  defineServerStep('changeReadState', [fc.boolean()], (id, forcedUnread) =>
    fakeApi.updateReadState(id, { forcedUnread, lastReadSequence: fakeApi.getConversation(id).lastSequence }),
  ),
  defineStep('editMessage', [fc.nat(MESSAGE_COUNT - 1)], (_context, index) =>
    fakeApi.updateMessage(fakeApi.messages[index].id, { body: 'Edited' }),
  ),

  defineAppStep('changeInApp', [conversationId, changes], updateConversation),
  defineAppStep('markUnread', [conversationId], markConversationUnread),
  defineAppStep('refreshInbox', [], refreshInbox),
  defineAppStep('loadNextInboxPage', [], loadNextInboxPage),
  defineAppStep('loadOlderMessages', [], () => loadOlderMessages(OPEN_ID)),
  defineAppStep('send', [], () => enqueueMessage(OPEN_ID, { kind: 'text', body: 'Reply' })),
  defineStep('filter', [filters], ({ app }, nextFilters) =>
    app.dispatch(inboxFiltersChanged({ workspaceId: WORKSPACE_ID, filters: nextFilters })),
  ),

  defineStep('stallSocket', [], () => (fakeApi.getSocket().isStalled = true)),
  defineStep('reconnect', [], ({ app }) => reconnectNetwork(app)),
  { weight: 3, arbitrary: defineStep('deliverEvent', [], ({ network }) => network.deliverEvent()) },
  {
    weight: 6,
    arbitrary: defineStep('deliverResponse', [fc.nat(20)], ({ network }, index) => network.deliverResponse(index)),
  },
);

function reconnectNetwork({ device }) {
  device.network.setOnline(false);
  device.network.setOnline(true);
}

async function startApp() {
  stopStores();
  jest.clearAllTimers();
  fakeApi.reset();
  for (let index = 0; index < CONVERSATION_COUNT; index += 1) {
    fakeApi.addConversation({
      id: getConversationId(index),
      lastMessageAt: getTime(-index),
      needsReplySince: getTime(index),
    });
  }
  addMessages(OPEN_ID, MESSAGE_COUNT);
  const app = await startSignedInStore(fakeApi);
  await app.openThread(OPEN_ID);
  return app;
}

/** Leaves the app connected and idle. It forces a refetch only when the socket has stalled. */
async function runSteps(app, steps) {
  const network = createDelayedNetwork(fakeApi);
  for (const { run } of steps) {
    run({ app, network });
    await network.waitUntilIdle();
  }
  if (fakeApi.getSocket().isStalled) {
    reconnectNetwork(app);
    await network.waitUntilIdle();
  }
  await network.deliverAll();
  // The unread count is refetched after a delay.
  await jest.advanceTimersByTimeAsync(2000);
  await network.waitUntilIdle();
  await network.deliverAll();
  network.restore();
}

async function loadRemainingPages(app) {
  while (app.select(selectInboxList).nextPage) {
    await app.dispatch(loadNextInboxPage());
  }
  while (app.select(selectThread, OPEN_ID).hasOlder) {
    await app.dispatch(loadOlderMessages(OPEN_ID));
  }
}

function listServerRows(inboxFilters) {
  const parameters = Object.entries(inboxFilters).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return listConversations(fakeApi, WORKSPACE_ID, new URLSearchParams(parameters));
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 2) }));

it('equals a fresh fetch after any interleaving of events, stale responses and disconnects', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) => {
    const app = await startApp();

    await runSteps(app, steps);
    await loadRemainingPages(app);

    expect({
      rows: app.getInboxRows(),
      messages: app.getMessages(OPEN_ID),
      unreadCount: app.select(selectCurrentWorkspace).unreadCount,
      outbox: app.select(selectOutboxEntries),
    }).toEqual({
      rows: listServerRows(app.select(selectInboxFilters)),
      messages: fakeApi.getMessages(OPEN_ID),
      unreadCount: listServerRows({ unread: true }).length + listServerRows({ unread: true, snoozed: true }).length,
      outbox: [],
    });
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
