import { normalizeSearchText, truncateText } from '@inbox/domain';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';

const MAX_PREVIEW_LENGTH = 160;

export function createPreview(
  {
    id,
    kind,
    direction,
    status,
    body,
    unsentAt,
  }: Pick<MessageRow, 'id' | 'kind' | 'direction' | 'status' | 'body' | 'unsentAt'>,
  durationSec: number | null,
): Pick<ConversationRow, 'lastPreview' | 'lastMessage'> {
  const singleLineBody = (body ?? '').replace(/\s+/g, ' ').trim();
  return {
    lastPreview: truncateText(singleLineBody, MAX_PREVIEW_LENGTH),
    lastMessage: { id, kind, direction, status, unsentAt: unsentAt?.toISOString() ?? null, durationSec },
  };
}

export function normalizeBody(body: string | null): string | null {
  return body === null ? null : normalizeSearchText(body);
}
