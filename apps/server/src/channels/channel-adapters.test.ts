import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../test/simulated-channels';

const { server, createInbox } = await setUpSimulatedChannels();

const ARABIC_FILE_NAME = 'فاتورة رقم ١٢٣ (نهائي).pdf';
const MINUTE_MS = 60_000;

const accountOptionsByName = {
  whatsapp: { type: 'whatsapp' },
  messenger: { type: 'messenger' },
  'instagram with Facebook Login': { type: 'instagram', instagramLogin: 'facebook' },
  'instagram with Instagram Login': { type: 'instagram', instagramLogin: 'instagram' },
  telegram: { type: 'telegram' },
  'signed HTTP': { type: 'other' },
};

async function createAnswerableInbox(accountOptions) {
  const fixture = await createInbox(accountOptions);
  return { ...fixture, question: await fixture.customer.sendText('هل العطر متوفر؟ 🌹') };
}

describe.each(Object.entries(accountOptionsByName))('%s', (_name, accountOptions) => {
  it('receives text', async () => {
    const { inbox } = await createAnswerableInbox(accountOptions);

    expect(await inbox.listMessages()).toMatchObject([{ direction: 'in', body: 'هل العطر متوفر؟ 🌹' }]);
  });

  it('names the contact after the customer’s profile', async () => {
    const { inbox } = await createAnswerableInbox({ ...accountOptions, customer: { name: 'نورة العتيبي' } });

    await server.waitForJobs();

    expect((await inbox.getConversation()).contact.name).toBe('نورة العتيبي');
  });

  it('downloads an inbound image', async () => {
    const { customer, inbox } = await createInbox(accountOptions);

    await customer.sendMessage({ kind: 'image' });

    await expect.poll(inbox.getLastMessage).toMatchObject({ attachments: [{ state: 'ready', mime: 'image/jpeg' }] });
  });

  it('sends text', async () => {
    const { customer, inbox } = await createAnswerableInbox(accountOptions);

    await inbox.sendText('نعم، متوفر');

    expect(customer.receivedTexts).toEqual(['نعم، متوفر']);
  });

  it('sends a quote', async () => {
    const { customer, inbox, question } = await createAnswerableInbox(accountOptions);

    await inbox.sendText('Yes', { replyToId: (await inbox.getLastMessage()).id });

    expect(customer.receivedMessages).toMatchObject([{ quotedMessageId: question.id }]);
  });

  it('links the customer’s quote to the sent message', async () => {
    const { customer, inbox } = await createAnswerableInbox(accountOptions);
    await inbox.sendText('It costs 210');

    await customer.sendText('Agreed', { quotedMessageId: customer.receivedMessages[0].id });

    expect((await inbox.getLastMessage()).replyTo.body).toBe('It costs 210');
  });

  it.each(['image', 'video', 'voice'])('sends an attachment of kind=%s', async (kind) => {
    const { customer, inbox } = await createAnswerableInbox(accountOptions);

    await inbox.sendMessage({ kind, mediaId: await inbox.uploadSampleFile(kind) });

    expect(customer.receivedMessages[0].file.mime).toContain(kind === 'voice' ? 'audio' : kind);
  });

  it('keeps the Arabic name of a sent document', async () => {
    const { customer, inbox } = await createAnswerableInbox(accountOptions);

    await inbox.sendMessage({ kind: 'document', mediaId: await inbox.uploadSampleFile('document', ARABIC_FILE_NAME) });

    expect(customer.receivedMessages[0].file.fileName).toBe(ARABIC_FILE_NAME);
  });

  it('fails a message for an unreachable recipient', async () => {
    const { account, inbox } = await createAnswerableInbox(accountOptions);
    account.failNextSend({ type: 'reject', reason: 'recipient_unavailable' });

    await inbox.sendText('Hello');

    expect(await inbox.getLastMessage()).toMatchObject({ status: 'failed', errorCode: 'recipient_unreachable' });
  });

  it('retries after a rate limit', async () => {
    const { account, customer, inbox } = await createAnswerableInbox(accountOptions);
    account.failNextSend({ type: 'reject', reason: 'rate_limited' });
    await inbox.sendText('Hello');

    await server.advanceClock(MINUTE_MS);

    expect(customer.receivedTexts).toEqual(['Hello']);
  });

  it('does not repeat a send whose response was lost', async () => {
    const { account, inbox } = await createAnswerableInbox(accountOptions);
    account.failNextSend({ type: 'drop_response' });
    await inbox.sendText('Hello');

    await server.advanceClock(30 * MINUTE_MS);

    expect(account.sendCalls).toHaveLength(1);
  });

  it('marks the channel when the provider refuses its credentials', async () => {
    const { account, inbox } = await createAnswerableInbox(accountOptions);
    account.isTokenRevoked = true;

    await inbox.sendText('Hello');

    expect((await inbox.getChannel()).errorCode).toBe('channel_unauthorized');
  });
});

describe.each(['whatsapp', 'messenger', 'instagram', 'telegram'])('flow choices on %s', (type) => {
  it.each([2, 5])('returns the label of one of %i buttons as the answer', async (choiceCount) => {
    const { customer, inbox } = await createInbox({ type });
    const choices = Array.from({ length: choiceCount }, (_, index) => ({ label: `الخيار ${index + 1}` }));
    await inbox.setDefaultFlow([{ type: 'question', text: 'كيف نساعدك؟', choices }]);
    await customer.sendText('مرحبا');
    await server.waitForJobs();

    await customer.tapButton('الخيار 2');

    expect(await inbox.getLastMessage()).toMatchObject({ body: 'الخيار 2', content: { type: 'button_reply' } });
  });
});

describe('receipts', () => {
  it.each(['whatsapp', 'messenger', 'instagram', 'other'])('marks a message as read on %s', async (type) => {
    const { customer, inbox } = await createAnswerableInbox({ type });
    await inbox.sendText('Hello');

    await customer.sendStatus(customer.receivedMessages[0], 'read');

    expect((await inbox.getLastMessage()).status).toBe('read');
  });

  it.each(['whatsapp', 'messenger', 'instagram'])('tells %s that staff have read the conversation', async (type) => {
    const { account, agent, inbox } = await createAnswerableInbox({ type });
    const { id, lastSequence } = await inbox.getConversation();

    await agent.put(`/conversations/${id}/read-state`, { lastReadSequence: lastSequence });

    await expect.poll(() => account.calls.filter(({ operation }) => operation === 'receipt')).toHaveLength(1);
  });
});

describe('editing', () => {
  it.each(['telegram', 'other'])('changes the text that the customer sees on %s', async (type) => {
    const { agent, customer, inbox } = await createAnswerableInbox({ type });
    await inbox.sendText('It costs 120');

    await agent.patch(`/messages/${(await inbox.getLastMessage()).id}`, { body: 'It costs 210' });

    await expect.poll(() => customer.receivedTexts).toEqual(['It costs 210']);
  });
});
