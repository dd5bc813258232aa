import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { setUpSimulatedChannels } from '../../../test/simulated-channels';
import { createWhatsAppMessage, createWhatsAppWebhook, CUSTOMER_BSUID } from '../../../test/webhook-fixtures';
import { getConnectedChannel } from '../channels/connected-channels';
import { lockConversation } from '../conversations/conversation-access';
import { ingestEvents } from './ingest-events';

const { server, createInbox } = await setUpSimulatedChannels();

const createText = (body, overrides) => createWhatsAppMessage('text', { text: { body }, ...overrides });
const sendMessages = (account, messages) => account.sendWebhook(createWhatsAppWebhook(account, { messages }));

describe('a webhook with several messages', () => {
  it('stores them in the order of their timestamps', async () => {
    const { account, inbox } = await createInbox();
    const messages = [3, 1, 2].map((second) => createText(`${second}`, { timestamp: `179000000${second}` }));

    await sendMessages(account, messages);

    expect(await inbox.listMessages()).toMatchObject([{ body: '1' }, { body: '2' }, { body: '3' }]);
  });

  it('shows a placeholder for each message that cannot be displayed', async () => {
    const { account, inbox } = await createInbox();
    const messages = ['unsupported', 'hologram', 'text'].map((type) => createWhatsAppMessage(type));

    await sendMessages(account, messages);

    expect((await inbox.listMessages()).map(({ kind }) => kind)).toEqual(['unsupported', 'unsupported', 'text']);
  });

  it('gives each customer their own messages', async () => {
    const { account, inbox } = await createInbox();
    const phones = ['966500000001', '966500000002', '966500000001'];

    await sendMessages(
      account,
      phones.map((phone, index) => createText(`${index}`, { from: phone })),
    );

    const conversations = await inbox.listConversations();
    expect(
      conversations.map(({ contact, lastPreview, unreadCount }) => [contact.phone, lastPreview, unreadCount]).sort(),
    ).toEqual([
      ['+966500000001', '2', 2],
      ['+966500000002', '1', 1],
    ]);
  });

  it('stores more messages than one transaction holds', async () => {
    const { account, inbox } = await createInbox();
    const messages = Array.from({ length: 250 }, (_, index) => createText(`${index + 1}`));

    await sendMessages(account, messages);

    expect(await inbox.getConversation()).toMatchObject({ lastSequence: 250, lastPreview: '250' });
  });

  it('stores a repeated message once', async () => {
    const { account, inbox } = await createInbox();
    const message = createText('Hello');

    await sendMessages(account, [message, message]);

    expect(await inbox.listMessages()).toHaveLength(1);
  });

  it('stores the new messages when another is already stored', async () => {
    const { account, inbox } = await createInbox();
    const storedMessage = createText('First');
    await sendMessages(account, [storedMessage]);

    await sendMessages(account, [storedMessage, createText('Second')]);

    expect(await inbox.listMessages()).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
  });

  it('links a quote to an earlier message of the same webhook', async () => {
    const { account, inbox } = await createInbox();
    const question = createText('Is it in stock?');

    await sendMessages(account, [question, createText('This one', { context: { id: question.id } })]);

    expect((await inbox.getLastMessage()).replyTo).toMatchObject({ body: 'Is it in stock?' });
  });

  it('leaves the later messages unread when the first is read', async () => {
    const { account, agent, inbox } = await createInbox();
    await sendMessages(
      account,
      ['1', '2', '3'].map((body) => createText(body)),
    );

    await agent.put(`/conversations/${(await inbox.getConversation()).id}/read-state`, { lastReadSequence: 1 });

    expect((await inbox.getConversation()).unreadCount).toBe(2);
  });

  it('notifies of each message', async () => {
    const { account, inbox } = await createInbox();
    const countPushes = await inbox.registerDevice();

    await sendMessages(account, [createText('First'), createText('Second', { from: '966500000002' })]);

    expect(await countPushes()).toBe(2);
  });

  it('retries every unsent notification after a push failure', async () => {
    const { account, inbox } = await createInbox();
    const countPushes = await inbox.registerDevice();
    vi.spyOn(server.pushSender, 'send').mockResolvedValueOnce({ outcome: 'retryable', retryDelayMs: 0 });

    await sendMessages(account, [createText('First'), createText('Second')]);

    expect(await countPushes()).toBe(2);
  });

  it('separates a customer from the next owner of their previous number', async () => {
    const { account, inbox } = await createInbox();
    await sendMessages(account, [createText('Hello', { from: '966500000001', from_user_id: 'SA.1' })]);

    await sendMessages(account, [
      createText('My new number', { from: '966500000002', from_user_id: 'SA.1' }),
      createText('Next owner', { from: '966500000001', from_user_id: 'SA.2' }),
    ]);

    const previews = (await inbox.listConversations()).map(({ lastPreview }) => lastPreview);
    expect(previews.sort()).toEqual(['My new number', 'Next owner']);
  });

  it.each([
    [
      'gains a BSUID, then hides the number',
      [{}, { from_user_id: CUSTOMER_BSUID }, { from: undefined, from_user_id: CUSTOMER_BSUID }],
    ],
    ['has two forms of a Brazilian number', [{ from: '5511987654321' }, { from: '551187654321' }]],
  ])('keeps one conversation for a customer who %s', async (_title, senders) => {
    const { account, inbox } = await createInbox();

    await sendMessages(
      account,
      senders.map((sender) => createText('Hello', sender)),
    );

    expect(await inbox.listConversations()).toMatchObject([{ unreadCount: senders.length }]);
  });
});

describe('two concurrent webhooks', () => {
  /** Calls `ingestEvents` directly, because only calls in one event loop iteration are certain to be batched. */
  async function createChannel() {
    const { account, inbox } = await createInbox();
    const channel = await getConnectedChannel(server.context, account.channelId);
    function ingestText(externalUserId, body) {
      const message = { providerMessageId: body, kind: 'text', body };
      return ingestEvents(server.context, channel, [
        { type: 'message', customer: { externalUserId, externalPhone: null }, message },
      ]);
    }
    return { channel, inbox, ingestText };
  }

  it('share one transaction', async () => {
    const { channel, ingestText } = await createChannel();

    await Promise.all([ingestText('SA.1', 'First'), ingestText('SA.2', 'Second')]);

    const transactionIdQuery = sql`select distinct xmin::text from messages where channel_id = ${channel.id}`;
    expect((await transactionIdQuery.execute(server.database)).rows).toHaveLength(1);
  });

  it('fail independently', async () => {
    const { ingestText } = await createChannel();
    await sql`alter table messages add constraint refuses_body check (body <> 'Refused')`.execute(server.database);
    onTestFinished(() => sql`alter table messages drop constraint refuses_body`.execute(server.database));

    const results = await Promise.allSettled([ingestText('SA.1', 'Refused'), ingestText('SA.2', 'Accepted')]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  });

  it('do not both wait for the locked conversation of one', async () => {
    const { inbox, ingestText } = await createChannel();
    await ingestText('SA.1', 'Hello');
    const transaction = await server.database.startTransaction().execute();
    await lockConversation(transaction, (await inbox.getConversation()).id);

    const blockedIngest = ingestText('SA.1', 'Blocked');
    onTestFinished(() => Promise.all([transaction.commit().execute(), blockedIngest]));
    await ingestText('SA.2', 'Not blocked');

    expect((await inbox.getConversation()).lastPreview).toBe('Not blocked');
  });
});
