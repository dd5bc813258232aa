import { detectTextDirection, normalizeSearchText, truncateText } from '@inbox/domain';
import type { ConversationRow, MessageRow } from '../../database/tables/conversations';

const MAX_PREVIEW_LENGTH = 160;

/** Stops before the first line of the opposite direction, such as a translation, which one line would show reordered. */
function joinLines(body: string): string {
  const lines = body.split('\n');
  const directions = lines.map(detectTextDirection);
  const firstDirection = directions.find((direction) => direction !== null);
  const oppositeLineIndex = directions.findIndex((direction) => direction !== null && direction !== firstDirection);
  const previewLines = oppositeLineIndex === -1 ? lines : lines.slice(0, oppositeLineIndex);
  return previewLines.join(' ').replace(/\s+/g, ' ').trim();
}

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
  return {
    lastPreview: truncateText(joinLines(body ?? ''), MAX_PREVIEW_LENGTH),
    lastMessage: { id, kind, direction, status, unsentAt: unsentAt?.toISOString() ?? null, durationSec },
  };
}

export function normalizeBody(body: string | null): string | null {
  return body === null ? null : normalizeSearchText(body);
}
