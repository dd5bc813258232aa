import { canEditMessage, channelCapabilities, type Message } from '@inbox/domain';
import type { ServerContext } from '../../../context';
import { BadGatewayError, ConflictError } from '../../../http/api-errors';
import { toConnectedChannel } from '../../channels/connected-channels';
import type { WorkspaceViewer } from '../../conversations/conversation-access';
import { assertSendable, getDeliveryTarget, type DeliveryTarget } from '../../delivery/delivery-target';
import { getMessage } from '../load-messages';
import { lockAuthorizedMessage } from '../message-access';
import { lockMessage, updateMessage } from '../message-changes';
import { assertTextLength } from './prepare-reply';

/** Stores the edit only after the provider accepts it, so that staff never see text that the customer does not. */
export async function editMessage(
  context: ServerContext,
  viewer: WorkspaceViewer,
  messageId: string,
  body: string,
): Promise<Message> {
  const { database, clock } = context;
  const { message, target } = await database.transaction().execute(async (transaction) => {
    const locked = await lockAuthorizedMessage(transaction, viewer, messageId);
    return { message: locked.message, target: await getDeliveryTarget(transaction, locked.conversation) };
  });

  const now = clock.now();
  const channelType = target.channel.type;
  const createdAt = message.createdAt.toISOString();
  const isEditable = canEditMessage({ ...message, createdAt }, { userId: viewer.userId, channelType, now });
  if (!isEditable || message.providerMessageId === null) {
    throw new ConflictError('message_not_editable', `userId=${viewer.userId} cannot edit messageId=${messageId}`);
  }
  assertSendable(target, message, now);
  assertTextLength(channelType, body, channelCapabilities[channelType].maxTextLength);

  if (body !== message.body) {
    await sendEdit(context, target, { providerMessageId: message.providerMessageId, text: body });
    await database.transaction().execute(async (transaction) => {
      const locked = await lockMessage(transaction, messageId);
      if (locked !== undefined) {
        await updateMessage(transaction, locked, { body, editedAt: now });
      }
    });
  }
  return getMessage(context, messageId);
}

async function sendEdit(
  { configuration, channelAdapters }: ServerContext,
  { channel, recipient }: DeliveryTarget,
  edit: { providerMessageId: string; text: string },
): Promise<void> {
  const connectedChannel = toConnectedChannel(configuration, channel);
  const result = await channelAdapters[channel.type]?.editMessage?.(connectedChannel, { ...edit, recipient });
  if (result?.outcome !== 'accepted') {
    const outcome = result?.outcome ?? 'unsupported';
    throw new BadGatewayError('provider_error', `Edit failed on channelId=${channel.id}: outcome=${outcome}`);
  }
}
