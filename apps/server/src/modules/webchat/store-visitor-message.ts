import type { SendVisitorMessageRequest, VisitorMessage } from '@inbox/domain';
import type { ServerContext } from '../../context';
import { NotFoundError } from '../../http/api-errors';
import { runIngestTransaction } from '../inbound/ingest-transaction';
import { storeCustomerMessages } from '../inbound/messages/store-messages';
import { attachUpload } from '../media/attachments';
import { formatProviderMessageId } from './provider-message-ids';
import { getCustomerIdentity } from './visitor-conversation';
import { loadVisitorMessages, selectVisibleMessages } from './visitor-messages';
import type { Visitor } from './visitor-sessions';

/** A repeated `clientId` stores nothing and returns the first message. */
export async function storeVisitorMessage(
  context: ServerContext,
  visitor: Visitor,
  request: SendVisitorMessageRequest,
): Promise<VisitorMessage> {
  const { channel } = visitor;
  const providerMessageId = formatProviderMessageId(visitor.id, request.clientId);

  await runIngestTransaction(context, channel, async (scope) => {
    const [messageId] = await storeCustomerMessages(scope, [
      {
        type: 'message',
        customer: { ...request.profile, ...getCustomerIdentity(visitor) },
        message: { providerMessageId, kind: request.kind, body: request.kind === 'text' ? request.body : undefined },
      },
    ]);
    if (messageId !== undefined && request.kind !== 'text') {
      await attachUpload(scope.transaction, {
        messageId,
        mediaId: request.mediaId,
        kind: request.kind,
        workspaceId: channel.workspaceId,
        uploaderUserId: null,
        channelType: channel.type,
      });
    }
  });

  const messageQuery = selectVisibleMessages(context.database)
    .where('channelId', '=', channel.id)
    .where('providerMessageId', '=', providerMessageId);
  const [message] = await loadVisitorMessages(context, messageQuery);
  if (message === undefined) {
    throw new NotFoundError('not_found', `Message was deleted after it was stored: clientId=${request.clientId}`);
  }
  return message;
}
