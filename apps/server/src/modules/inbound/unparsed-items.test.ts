import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { setUpSimulatedChannels } from '../../../test/simulated-channels';
import {
  createMessagingItem,
  createTelegramMessage,
  createWhatsAppMessage,
  createWhatsAppWebhook,
  CUSTOMER_BSUID,
  CUSTOMER_PHONE,
  whatsAppContents,
} from '../../../test/webhook-fixtures';
import { splitMetaWebhook } from '../../channels/meta/split-webhook';
import { parseTelegramUpdate } from '../../channels/telegram/parse-update';

const { server, simulator, createInbox } = await setUpSimulatedChannels();

const SEED = 20_270_109;
const url = `${simulator.url}/missing-file`;

const whatsAppValues = [
  ...Object.keys(whatsAppContents).map((type) => ({
    contacts: [{ wa_id: CUSTOMER_PHONE, user_id: CUSTOMER_BSUID, profile: { name: 'نورة', username: 'noura' } }],
    messages: [
      createWhatsAppMessage(type, { id: undefined, context: { id: 'wamid.1' }, referral: { source_url: url } }),
    ],
  })),
  { statuses: [{ id: 'wamid.1', status: 'failed', biz_opaque_callback_data: 'data', errors: [{ code: 131026 }] }] },
];

const messagingItems = [
  { message: { text: 'Hello', reply_to: { mid: 'm_1', story: { url } }, quick_reply: { payload: '1' } } },
  { message: { attachments: ['file', 'fallback', 'story_mention'].map((type) => ({ type, payload: { url } })) } },
  { message: { mid: 'm_2', text: 'Welcome', is_echo: true, metadata: 'data' } },
  {
    postback: { title: 'Track', payload: 'track', referral: { source: 'ADS', ads_context_data: { ad_title: 'Eid' } } },
  },
  { message_edit: { mid: 'm_2', text: 'Edited' } },
  { reaction: { mid: 'm_2', action: 'react', emoji: '👍' } },
  { delivery: { mids: ['m_2'], watermark: 1_790_000_000_000 } },
].map(createMessagingItem);

const telegramUpdates = [
  { message: createTelegramMessage({ photo: [{ file_id: 'photo' }], caption: 'Hello' }) },
  { edited_message: createTelegramMessage({ text: 'Edited', edit_date: 1_790_000_100 }) },
  {
    callback_query: { id: '1', data: '1', message: createTelegramMessage({ reply_markup: { inline_keyboard: [[]] } }) },
  },
];

/** Random, because PostgreSQL compresses a repetitive value until it fits in an index entry. */
const [oversizedText] = fc.sample(fc.string({ unit: 'binary', minLength: 3000 }), { seed: SEED, numRuns: 1 });

const replacementArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, true, '', ' ', '\0', '\ud83d', 'constructor', 0, -1, 8e15, 1e308, [], [null], {}),
  fc.constant(oversizedText),
  fc.jsonValue({ maxDepth: 2 }),
);

function listPaths(value) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return children.flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  const child = remainingPath.length === 0 ? replacement : replaceAtPath(value[key], remainingPath, replacement);
  return Object.assign(structuredClone(value), { [key]: child });
}

/** Generates one of `payloads` in which one field, at any depth, is removed or replaced. */
function createMutationArbitrary(payloads) {
  const targets = payloads.flatMap((payload) => listPaths(payload).map((path) => ({ payload, path })));
  return fc
    .tuple(fc.constantFrom(...targets), replacementArbitrary)
    .map(([{ payload, path }, replacement]) => replaceAtPath(payload, path, replacement));
}

async function isMessageStored(providerMessageId) {
  const query = server.database.selectFrom('messages').select('id').where('providerMessageId', '=', providerMessageId);
  return (await query.executeTakeFirst()) !== undefined;
}

describe('mutated payloads', () => {
  it('never crash a Meta parser', () => {
    const webhooks = [
      ...whatsAppValues.map((value) => createWhatsAppWebhook({ externalId: '1', businessAccountId: '2' }, value)),
      ...messagingItems.map((item) => ({ object: 'instagram', entry: [{ id: '1', messaging: [item] }] })),
    ];

    const property = fc.property(createMutationArbitrary(webhooks), (webhook) => {
      expect(() => splitMetaWebhook(webhook).map((section) => section.parseEvents())).not.toThrow();
    });

    fc.assert(property, { seed: SEED, numRuns: 3000 });
  });

  it('never crash the Telegram parser', () => {
    const property = fc.property(createMutationArbitrary(telegramUpdates), (update) => {
      expect(() => parseTelegramUpdate(update)).not.toThrow();
    });

    fc.assert(property, { seed: SEED, numRuns: 500 });
  });

  it('never block the next item of a WhatsApp batch', async () => {
    const { account } = await createInbox();

    const property = fc.asyncProperty(createMutationArbitrary(whatsAppValues), async (value) => {
      const validMessage = createWhatsAppMessage();
      const webhook = createWhatsAppWebhook(account, value);
      webhook.entry.push(...createWhatsAppWebhook(account, { messages: [validMessage] }).entry);
      await account.sendWebhook(webhook);
      expect(await isMessageStored(validMessage.id)).toBe(true);
    });

    await fc.assert(property, { seed: SEED, numRuns: 120 });
  });

  it('never block the next item of a Messenger batch', async () => {
    const { account } = await createInbox({ type: 'messenger' });

    const property = fc.asyncProperty(createMutationArbitrary(messagingItems), async (item) => {
      const mid = randomUUID();
      const messaging = [item, createMessagingItem({ message: { mid, text: 'Hello' } })];
      await account.sendWebhook({ object: 'page', entry: [{ id: account.externalId, messaging }] });
      expect(await isMessageStored(mid)).toBe(true);
    });

    await fc.assert(property, { seed: SEED, numRuns: 80 });
  });
});

describe('an item without a sender', () => {
  async function receiveItemWithoutSender() {
    const { account } = await createInbox();
    await account.sendWebhook(createWhatsAppWebhook(account, { messages: [{ text: 'Hello' }] }));
    const query = server.database.selectFrom('unparsedWebhookItems').where('channelId', '=', account.channelId);
    return { listRawItems: () => query.select('rawJson').execute() };
  }

  it('is stored raw', async () => {
    const { listRawItems } = await receiveItemWithoutSender();

    expect(await listRawItems()).toEqual([{ rawJson: '{"text":"Hello"}' }]);
  });

  it('is deleted after 30 days', async () => {
    const { listRawItems } = await receiveItemWithoutSender();

    await server.advanceClock(31 * 24 * 3_600_000);

    expect(await listRawItems()).toEqual([]);
  });
});
