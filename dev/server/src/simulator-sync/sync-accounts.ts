import type { ServerContext } from '@inbox/server/context';
import type { ChannelRow } from '@inbox/server/database/tables/channels';
import { getSetupValues } from '@inbox/server/modules/channels/channel-setup';
import { toConnectedChannel } from '@inbox/server/modules/channels/connected-channels';
import type { SimulatedAccount } from '@inbox/simulator';
import type { LocalStack } from '../local-stack';
import { restoreThread } from './restore-thread';

/** Long enough to watch a message's delivery state advance. */
const STATUS_DELAY_MS = 700;

/**
 * Gives every stored channel a simulator account that accepts its credentials. The simulator keeps nothing on disk,
 * so this also rebuilds its customers and threads after a restart.
 */
export async function syncAccounts({ context, simulator }: LocalStack): Promise<void> {
  const rows = await context.database.selectFrom('channels').selectAll().orderBy('createdAt').execute();
  for (const row of rows) {
    if (row.type === 'webchat') {
      continue;
    }

    // The callback URL of a signed HTTP channel ends with the ID of its account.
    const externalId = row.settings.callbackUrl?.split('/').at(-1) ?? row.externalId;
    const existingAccount = simulator.accounts.find((account) => account.externalId === externalId);
    if (existingAccount) {
      configureAccount(context, existingAccount, row);
      continue;
    }

    const account = simulator.createAccount({
      type: row.type,
      name: row.name,
      address: row.address?.replace(/^@/, ''),
      businessAccountId: row.businessAccountId ?? undefined,
      externalId,
    });
    configureAccount(context, account, row);
    await restoreCustomers(context, row, account);
  }
}

function configureAccount({ configuration }: ServerContext, account: SimulatedAccount, row: ChannelRow): void {
  const { credentials, settings } = toConnectedChannel(configuration, row);
  const { webhookUrl, verifyToken } = getSetupValues(configuration, row);
  const token = credentials.accessToken ?? credentials.botToken ?? credentials.signingSecret ?? account.token;
  if (token !== account.token) {
    account.token = token;
    account.isTokenRevoked = false;
  }
  account.secret = credentials.appSecret ?? credentials.signingSecret ?? verifyToken ?? account.secret;
  account.humanAgent = settings.humanAgent ?? false;
  account.instagramLogin = settings.instagramLogin ?? 'facebook';
  account.webhookUrl = webhookUrl;
  account.automaticStatuses = ['sent', 'delivered', 'read'];
  account.automaticStatusDelayMs = STATUS_DELAY_MS;
}

async function restoreCustomers(context: ServerContext, channel: ChannelRow, account: SimulatedAccount): Promise<void> {
  const conversations = await context.database
    .selectFrom('conversations')
    .innerJoin('contactChannels', 'contactChannels.id', 'conversations.contactChannelId')
    .innerJoin('contacts', 'contacts.id', 'conversations.contactId')
    .select(['conversations.id', 'lastInboundAt', 'name', 'username', 'externalUserId', 'externalPhone'])
    .where('conversations.channelId', '=', channel.id)
    .execute();

  for (const conversation of conversations) {
    const customer = account.createCustomer({
      id: conversation.externalUserId ?? undefined,
      name: conversation.name,
      phone: conversation.externalPhone,
      username: conversation.username ?? undefined,
    });
    await restoreThread(context, customer, conversation);
  }
}
