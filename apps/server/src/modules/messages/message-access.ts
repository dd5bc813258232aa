import { canViewConversation } from '@inbox/domain';
import type { Transaction } from '../../database/database';
import { NotFoundError } from '../../http/api-errors';
import type { WorkspaceViewer } from '../conversations/conversation-access';
import { lockMessage, type LockedMessage } from './message-changes';

export async function lockAuthorizedMessage(
  transaction: Transaction,
  viewer: WorkspaceViewer,
  messageId: string,
): Promise<LockedMessage> {
  const locked = await lockMessage(transaction, messageId);
  if (locked?.conversation.workspaceId !== viewer.workspaceId || !canViewConversation(viewer, locked.conversation)) {
    throw createMessageNotFoundError(messageId);
  }
  return locked;
}

export function createMessageNotFoundError(messageId: string): NotFoundError {
  return new NotFoundError('not_found', `Message not found: messageId=${messageId}`);
}
