import { uniq } from 'es-toolkit/array';
import { sql } from 'kysely';
import { batchCalls } from '../../../batch-calls';
import { getCredential } from '../../../channels/channel-adapter';
import { splitMetaWebhook, type WebhookSection } from '../../../channels/meta/split-webhook';
import { computeHmac, matchesSecret } from '../../../channels/signatures';
import type { ServerContext } from '../../../context';
import type { ChannelRow } from '../../../database/tables/channels';
import { UnauthorizedError } from '../../../http/api-errors';
import { toConnectedChannel } from '../../channels/connected-channels';
import { ingestEvents } from '../ingest-events';
import { parseWebhookBody } from './webhook-body';

const SIGNATURE_PATTERN = /^sha256=([0-9a-f]{64})$/;

interface Recipient {
  row: ChannelRow;
  sections: WebhookSection[];
}

const findRecipients = batchCalls(findRecipientLists);

/**
 * Stores each item in the channels that it is addressed to and whose own `appSecret` verifies the body.
 * A body for no known channel is acknowledged, because Meta unsubscribes an endpoint that keeps failing.
 */
export async function receiveMetaWebhook(
  context: ServerContext,
  rawBody: Buffer,
  signatureHeader: string,
): Promise<void> {
  const signature = SIGNATURE_PATTERN.exec(signatureHeader)?.[1];
  if (signature === undefined) {
    throw new UnauthorizedError('invalid_signature', 'Expected the header "X-Hub-Signature-256: sha256=<hex>"');
  }

  const recipients = await findRecipients(context, splitMetaWebhook(parseWebhookBody(rawBody)));
  const verifiedRecipients = recipients
    .map(({ row, sections }) => ({ channel: toConnectedChannel(context.configuration, row), sections }))
    .filter(({ channel }) => matchesSecret(signature, computeHmac(getCredential(channel, 'appSecret'), rawBody)));
  if (recipients.length > 0 && verifiedRecipients.length === 0) {
    throw new UnauthorizedError('invalid_signature', 'X-Hub-Signature-256 does not match the appSecret of the channel');
  }

  for (const { channel, sections } of verifiedRecipients) {
    const events = sections.flatMap((section) => section.parseEvents());
    await ingestEvents(context, channel, events);
  }
}

/** The same provider account can be a channel in several workspaces. Returns the recipients of each webhook. */
async function findRecipientLists(
  { database }: ServerContext,
  sectionLists: readonly WebhookSection[][],
): Promise<Recipient[][]> {
  const recipientIds = uniq(sectionLists.flat().map(({ recipientId }) => recipientId));
  const rows = await database
    .selectFrom('channels')
    .selectAll()
    .where(sql<boolean>`external_id = any(${recipientIds}) or business_account_id = any(${recipientIds})`)
    .execute();

  return sectionLists.map((sections) =>
    rows
      .map((row) => ({ row, sections: sections.filter((section) => isAddressedTo(section, row)) }))
      .filter((recipient) => recipient.sections.length > 0),
  );
}

function isAddressedTo({ channelType, recipientColumn, recipientId }: WebhookSection, row: ChannelRow): boolean {
  return row.type === channelType && row[recipientColumn] === recipientId;
}
