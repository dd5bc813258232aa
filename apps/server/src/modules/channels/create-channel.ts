import { randomUUID } from 'node:crypto';
import { requiredCredentialsByChannelType, type CreateChannelRequest } from '@inbox/domain';
import type { ConnectedChannel } from '../../channels/channel-adapter';
import type { ServerContext } from '../../context';
import { isUniqueViolation } from '../../database/database';
import { ConflictError, InvalidRequestError } from '../../http/api-errors';
import { publishChannelsChange } from './channel-health';
import { toConnectedChannel } from './connected-channels';
import { encryptCredentials } from './credential-encryption';

/** Stores a channel without calling its provider. */
export async function createChannel(
  { configuration, database }: ServerContext,
  workspaceId: string,
  request: CreateChannelRequest,
): Promise<ConnectedChannel> {
  const { type, name, credentials, settings } = request;
  const missingKeys = requiredCredentialsByChannelType[type].filter((key) => credentials[key] === undefined);
  if (missingKeys.length > 0) {
    throw new InvalidRequestError('invalid_request', `type=${type} requires credentials: ${missingKeys.join(', ')}`);
  }
  const externalId = request.externalId ?? credentials.botToken?.split(':')[0] ?? randomUUID();

  try {
    const row = await database
      .insertInto('channels')
      .values({
        workspaceId,
        type,
        name,
        externalId,
        settings,
        businessAccountId: credentials.businessAccountId,
        encryptedCredentials: encryptCredentials(configuration, credentials),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await publishChannelsChange(database, workspaceId);
    return toConnectedChannel(configuration, row);
  } catch (error) {
    if (isUniqueViolation(error, 'channels_type_external_id_workspace_id_key')) {
      throw new ConflictError('channel_exists', `Channel already exists: type=${type}, externalId=${externalId}`);
    }
    throw error;
  }
}
