import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../../test/simulated-channels';

const { server, createInbox } = await setUpSimulatedChannels();

describe('customer edit', () => {
  it.each(['whatsapp', 'messenger', 'instagram', 'telegram', 'other'])('replaces the text on %s', async (type) => {
    const { customer, inbox } = await createInbox({ type });
    const message = await customer.sendText('Size 50');

    await customer.sendMessage({ kind: 'edit', targetMessageId: message.id, text: 'Size 100' });

    expect(await inbox.listMessages()).toMatchObject([{ body: 'Size 100', editedAt: expect.any(String) }]);
  });

  it('does not replace a newer edit', async () => {
    const { customer, inbox } = await createInbox();
    const edit = { kind: 'edit', targetMessageId: (await customer.sendText('First')).id };
    await customer.sendMessage({ ...edit, text: 'Third' });

    await customer.sendMessage({ ...edit, text: 'Second' }, { sentAt: new Date(Date.now() - 60_000) });

    expect((await inbox.getLastMessage()).body).toBe('Third');
  });
});

describe('customer unsend', () => {
  it.each(['whatsapp', 'instagram', 'other'])('erases the content on %s', async (type) => {
    const { customer, inbox } = await createInbox({ type });
    const message = await customer.sendMessage({ kind: 'image', text: 'My card' });

    await customer.sendMessage({ kind: 'unsend', targetMessageId: message.id });

    expect(await inbox.listMessages()).toMatchObject([{ body: null, attachments: [], unsentAt: expect.any(String) }]);
  });

  it('is applied when it arrives before its message', async () => {
    const { customer, inbox } = await createInbox();
    await customer.sendMessage({ kind: 'unsend', targetMessageId: 'wamid.late' });
    await customer.sendText('Wrong chat', { messageId: 'wamid.late' });

    await server.advanceClock(60_000);

    expect((await inbox.getLastMessage()).body).toBeNull();
  });

  it('is not undone by a late edit', async () => {
    const { customer, inbox } = await createInbox();
    const { id: targetMessageId } = await customer.sendText('Wrong chat');
    await customer.sendMessage({ kind: 'unsend', targetMessageId });

    await customer.sendMessage({ kind: 'edit', targetMessageId, text: 'Wrong chat!' });

    expect((await inbox.getLastMessage()).body).toBeNull();
  });
});

describe('customer reaction', () => {
  it.each(['whatsapp', 'messenger', 'instagram', 'other'])('is shown on the message on %s', async (type) => {
    const { customer, inbox } = await createInbox({ type });
    await customer.sendText('Hello');
    await inbox.sendText('Welcome');

    await customer.sendMessage({ kind: 'reaction', targetMessageId: customer.receivedMessages[0].id, emoji: '👍' });

    expect(await inbox.getLastMessage()).toMatchObject({ body: 'Welcome', reaction: '👍' });
  });

  it('is not restored by a webhook that arrives after its removal', async () => {
    const { customer, inbox } = await createInbox();
    const reaction = { kind: 'reaction', targetMessageId: (await customer.sendText('Hello')).id };
    await customer.sendMessage({ ...reaction, emoji: null });

    await customer.sendMessage({ ...reaction, emoji: '👍' }, { sentAt: new Date(Date.now() - 60_000) });

    expect((await inbox.getLastMessage()).reaction).toBeNull();
  });

  it('can be removed', async () => {
    const { customer, inbox } = await createInbox();
    const reaction = { kind: 'reaction', targetMessageId: (await customer.sendText('Hello')).id };
    await customer.sendMessage({ ...reaction, emoji: '👍' });

    await customer.sendMessage({ ...reaction, emoji: null });

    expect((await inbox.getLastMessage()).reaction).toBeNull();
  });
});
