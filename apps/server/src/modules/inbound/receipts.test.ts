import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../test/simulated-channels';
import { createWhatsAppWebhook } from '../../../test/webhook-fixtures';

const { createInbox } = await setUpSimulatedChannels();

describe('a webhook with several statuses', () => {
  /** Each item of `statuses` is the index of one of two sent replies, and its status. */
  async function receiveStatuses(statuses) {
    const { account, customer, inbox } = await createInbox();
    await customer.sendText('Hello');
    await inbox.sendText('First reply');
    await inbox.sendText('Second reply');
    const replies = (await inbox.listMessages()).slice(1);
    const items = statuses.map(([index, status]) => ({
      id: replies[index].providerMessageId,
      biz_opaque_callback_data: `${replies[index].id}:0`,
      status,
    }));
    await account.sendWebhook(createWhatsAppWebhook(account, { statuses: items }));
    return inbox;
  }

  it('gives each message its own status', async () => {
    const inbox = await receiveStatuses([
      [0, 'read'],
      [1, 'delivered'],
    ]);

    expect((await inbox.listMessages()).slice(1)).toMatchObject([{ status: 'read' }, { status: 'delivered' }]);
  });

  it('shows the status of the last message in the preview', async () => {
    const inbox = await receiveStatuses([
      [1, 'delivered'],
      [0, 'read'],
    ]);

    expect((await inbox.getConversation()).lastMessage.status).toBe('delivered');
  });

  it.each([
    ['delivered', 'read', 'read'],
    ['read', 'delivered', 'read'],
    ['failed', 'delivered', 'delivered'],
    ['sent', 'failed', 'failed'],
  ])('turns %s, then %s, into %s', async (firstStatus, secondStatus, expectedStatus) => {
    const inbox = await receiveStatuses([
      [1, firstStatus],
      [1, secondStatus],
    ]);

    expect((await inbox.getLastMessage()).status).toBe(expectedStatus);
  });
});
