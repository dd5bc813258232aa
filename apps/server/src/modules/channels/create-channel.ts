import { randomUUID } from 'node:crypto';
import { requiredCredentialsByChannelType, type CreateChannelRequest } from '@inbox/domain';
import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import { ConflictError, InvalidRequestError } from '../../http/api-errors';
import { getBotId, normalizeSettings, toCredentialColumns } from './channel-configuration';
import { publishChannelsChange } from './channel-health';
import { toConnectedChannel } from './connected-channels';

/** Stores a channel without calling its provider. */
export async function createChannel(
  context: ServerContext,
  workspaceId: string,
  request: CreateChannelRequest,
): Promise<ConnectedChannel> {
  const { type, name, credentials } = request;
  const missingKeys = requiredCredentialsByChannelType[type].filter((key) => credentials[key] === undefined);
  if (missingKeys.length > 0) {
    throw new InvalidRequestError('invalid_request', `type=${type} requires credentials: ${missingKeys.join(', ')}`);
  }
  const externalId = resolveExternalId(request);
  if (externalId === undefined) {
    throw new InvalidRequestError('invalid_request', `type=${type} requires externalId`);
  }
  const settings = normalizeSettings(context.configuration, request.settings);

  return context.database.transaction().execute(async (transaction) => {
    const row = await transaction
      .insertInto('channels')
      .values({ workspaceId, type, name, externalId, settings, ...toCredentialColumns(context, type, credentials) })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ConflictError('channel_exists', `Channel already exists: type=${type}, externalId=${externalId}`),
      );
    await publishChannelsChange(transaction, workspaceId);
    return toConnectedChannel(context.configuration, row);
  });
}

function resolveExternalId({ type, externalId, credentials }: CreateChannelRequest): string | undefined {
  switch (type) {
    case 'telegram':
      return getBotId(credentials);
    case 'webchat':
    case 'other':
      return externalId ?? randomUUID();
    default:
      return externalId;
  }
}
