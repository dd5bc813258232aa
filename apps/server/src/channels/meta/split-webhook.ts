import type { ChannelType } from '@inbox/domain';
import { sumBy } from 'es-toolkit/math';
import { z } from 'zod';
import { PayloadTooLargeError } from '../../http/api-errors';
import type { InboundEvent } from '../inbound-event';
import { parseMessengerEntry } from '../messenger/parse-entry';
import {
  createListSchema,
  ignoreInvalid,
  optionalIdSchema,
  providerIdSchema,
  rawListSchema,
} from '../provider-schemas';
import { parseWhatsAppChange } from '../whatsapp/parse-change';

/** Meta batches up to 1,000 updates. The limit bounds the work that precedes signature verification. */
const MAX_SECTION_COUNT = 5000;

/** The items of a Meta webhook that are addressed to one channel, or to every channel of one business account. */
export interface WebhookSection {
  channelType: ChannelType;
  /** The channel column that `recipientId` is compared with. */
  recipientColumn: 'externalId' | 'businessAccountId';
  recipientId: string;
  /** Deferred, so that items are parsed only after the signature is verified. */
  parseEvents: () => InboundEvent[];
}

const envelopeSchema = z.object({ object: z.string(), entry: rawListSchema });

const entrySchema = z.looseObject({ id: optionalIdSchema, changes: rawListSchema });
type Entry = z.infer<typeof entrySchema>;
const entriesSchema = createListSchema(entrySchema);

const changesSchema = createListSchema(
  z.object({
    field: z.string().catch('messages'),
    value: z.looseObject({ metadata: ignoreInvalid(z.object({ phone_number_id: providerIdSchema })) }),
  }),
);

/** Returns no section for a product that this server does not handle. */
export function splitMetaWebhook(body: unknown): WebhookSection[] {
  const envelope = envelopeSchema.safeParse(body).data;
  const entries = parseEntries(envelope?.entry ?? []);
  switch (envelope?.object) {
    case 'whatsapp_business_account':
      return entries.flatMap(splitWhatsAppEntry);
    case 'page':
      return entries.flatMap((entry) => toMessengerSection('messenger', entry) ?? []);
    case 'instagram':
      return entries.flatMap((entry) => toMessengerSection('instagram', entry) ?? []);
    default:
      return [];
  }
}

function parseEntries(rawEntries: unknown[]): Entry[] {
  checkSectionCount(rawEntries.length);
  const entries = entriesSchema.parse(rawEntries);
  checkSectionCount(sumBy(entries, ({ changes }) => changes.length));
  return entries;
}

function checkSectionCount(sectionCount: number): void {
  if (sectionCount > MAX_SECTION_COUNT) {
    throw new PayloadTooLargeError(
      'payload_too_large',
      `Too many entries or changes: count=${sectionCount}, maxCount=${MAX_SECTION_COUNT}`,
    );
  }
}

function splitWhatsAppEntry(entry: Entry): WebhookSection[] {
  return changesSchema.parse(entry.changes).flatMap(({ field, value }): WebhookSection[] => {
    // Template and account events have no metadata.
    const recipientColumn = value.metadata === undefined ? 'businessAccountId' : 'externalId';
    const recipientId = value.metadata?.phone_number_id ?? entry.id;
    if (recipientId === undefined) {
      return [];
    }
    return [
      { channelType: 'whatsapp', recipientColumn, recipientId, parseEvents: () => parseWhatsAppChange(field, value) },
    ];
  });
}

function toMessengerSection(channelType: ChannelType, entry: Entry): WebhookSection | undefined {
  if (entry.id === undefined) {
    return undefined;
  }
  return {
    channelType,
    recipientColumn: 'externalId',
    recipientId: entry.id,
    parseEvents: () => parseMessengerEntry(entry),
  };
}
