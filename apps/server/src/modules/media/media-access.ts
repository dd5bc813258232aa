import { canViewConversation } from '@inbox/domain';
import type { Database } from '../../database/database';
import type { MediaRow } from '../../database/tables/media';
import { NotFoundError } from '../../http/api-errors';

/** An attachment is visible to those who can see its conversation, and an unattached upload to its uploader. */
export async function getAuthorizedMedia(database: Database, userId: string, mediaId: string): Promise<MediaRow> {
  const { role, agentVisibility, assigneeId, ...media } = await database
    .selectFrom('media')
    .innerJoin('workspaces', 'workspaces.id', 'media.workspaceId')
    .innerJoin('memberships', 'memberships.workspaceId', 'workspaces.id')
    .leftJoin('messages', 'messages.id', 'media.messageId')
    .leftJoin('conversations', 'conversations.id', 'messages.conversationId')
    .selectAll('media')
    .select(['memberships.role', 'workspaces.agentVisibility', 'conversations.assigneeId'])
    .where('media.id', '=', mediaId)
    .where('media.state', '=', 'ready')
    .where('memberships.userId', '=', userId)
    .where('memberships.removedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createMediaNotFoundError(mediaId));

  const isOwnUpload = media.attachmentIndex === null && media.uploaderUserId === userId;
  const isVisibleAttachment =
    media.messageId !== null && canViewConversation({ userId, role, agentVisibility }, { assigneeId });
  if (!isOwnUpload && !isVisibleAttachment) {
    throw createMediaNotFoundError(mediaId);
  }
  return media;
}

/** For a request whose signature was verified. A signature does not outlive the erasure of its message. */
export async function getAttachedMedia(database: Database, mediaId: string): Promise<MediaRow> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('id', '=', mediaId)
    .where('state', '=', 'ready')
    .where('messageId', 'is not', null)
    .executeTakeFirstOrThrow(() => createMediaNotFoundError(mediaId));
}

function createMediaNotFoundError(mediaId: string): NotFoundError {
  return new NotFoundError('not_found', `Media not found: mediaId=${mediaId}`);
}
