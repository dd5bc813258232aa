import type { ChannelType } from '@inbox/domain';
import { z } from 'zod';
import type { InboundEvent } from '../inbound-event';
import { parseMessengerEntry } from '../messenger/parse-entry';
import { createListSchema, ignoreInvalid, optionalIdSchema, providerIdSchema } from '../provider-schemas';
import { parseWhatsAppChange } from '../whatsapp/parse-change';

/** The items of a Meta webhook that are addressed to one channel, or to every channel of one business account. */
export interface WebhookSection {
  channelType: ChannelType;
  /** The channel column that `recipientId` is compared with. */
  recipientColumn: 'externalId' | 'businessAccountId';
  recipientId: string;
  /** Deferred, so that items are parsed only after the signature is verified. */
  parseEvents: () => InboundEvent[];
}

const entrySchema = z.looseObject({ id: optionalIdSchema });
type Entry = z.infer<typeof entrySchema>;

const envelopeSchema = z.object({ object: z.string(), entry: createListSchema(entrySchema) });

const changesSchema = createListSchema(
  z.object({
    field: z.string().catch('messages'),
    value: z.looseObject({ metadata: ignoreInvalid(z.object({ phone_number_id: providerIdSchema })) }),
  }),
);

/** Returns no section for a product that this server does not handle. */
export function splitMetaWebhook(body: unknown): WebhookSection[] {
  const envelope = envelopeSchema.safeParse(body).data;
  switch (envelope?.object) {
    case 'whatsapp_business_account':
      return envelope.entry.flatMap(splitWhatsAppEntry);
    case 'page':
      return envelope.entry.flatMap((entry) => toMessengerSection('messenger', entry) ?? []);
    case 'instagram':
      return envelope.entry.flatMap((entry) => toMessengerSection('instagram', entry) ?? []);
    default:
      return [];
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
