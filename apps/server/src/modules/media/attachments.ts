import type { ChannelType, SendableMediaKind } from '@inbox/domain';
import type { InboundAttachment } from '../../channels/inbound-event';
import type { Transaction } from '../../database/database';
import type { MediaRow } from '../../database/tables/media';
import { NotFoundError } from '../../http/api-errors';
import { enqueueMediaDownload } from './inbound/download-job';
import { assertSendableMedia } from './media-limits';
import { sanitizeFileName } from './processing/file-names';
import { UNKNOWN_MIME } from './processing/file-types';

interface UploadReference {
  mediaId: string;
  messageId: string;
  workspaceId: string;
  /** Null for a website visitor. */
  uploaderUserId: string | null;
  kind: SendableMediaKind;
  channelType: ChannelType;
}

/** Only the uploader can attach an upload, and only once. A violated channel limit rolls `transaction` back. */
export async function attachUpload(transaction: Transaction, reference: UploadReference): Promise<MediaRow> {
  const { mediaId, messageId, workspaceId, uploaderUserId, kind, channelType } = reference;
  const media = await transaction
    .updateTable('media')
    .set({ messageId, attachmentIndex: 0, kind })
    .where('id', '=', mediaId)
    .where('workspaceId', '=', workspaceId)
    .where('uploaderUserId', 'is not distinct from', uploaderUserId)
    .where('attachmentIndex', 'is', null)
    .where('state', '=', 'ready')
    .returningAll()
    .executeTakeFirst();
  if (media === undefined) {
    throw new NotFoundError('media_unavailable', `Upload is unknown, expired or already attached: mediaId=${mediaId}`);
  }

  assertSendableMedia(media, kind, channelType);
  return media;
}

export async function createInboundAttachments(
  transaction: Transaction,
  { workspaceId, messageId }: { workspaceId: string; messageId: string },
  attachments: InboundAttachment[],
): Promise<void> {
  for (const [attachmentIndex, { kind, providerReference, mime, fileName }] of attachments.entries()) {
    const { id: mediaId } = await transaction
      .insertInto('media')
      .values({
        workspaceId,
        messageId,
        attachmentIndex,
        kind,
        providerReference,
        state: 'downloading',
        mime: mime ?? UNKNOWN_MIME,
        fileName: sanitizeFileName(fileName ?? '', kind),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await enqueueMediaDownload(transaction, mediaId);
  }
}

/** The media is unreachable after the commit. `deleteDetachedMedia` removes its files. */
export async function eraseAttachments(transaction: Transaction, messageId: string): Promise<void> {
  await transaction.updateTable('media').set({ messageId: null }).where('messageId', '=', messageId).execute();
}
