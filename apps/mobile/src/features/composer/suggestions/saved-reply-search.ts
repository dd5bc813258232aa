import { normalizeSearchText, type SavedReply } from '@inbox/domain';

const SHORTCUT_PATTERN = /(^|\s)\/(\S*)$/;

/** Returns the shortcut that is being typed at the end of `draft`, without its slash, or null. */
export function getShortcutQuery(draft: string): string | null {
  return SHORTCUT_PATTERN.exec(draft)?.[2] ?? null;
}

/** Lists the replies whose shortcut starts with `query`, followed by those that contain it anywhere. */
export function filterSavedReplies(savedReplies: SavedReply[], query: string): SavedReply[] {
  const normalizedQuery = normalizeSearchText(query);
  const prefixMatches = savedReplies.filter(({ shortcut }) =>
    normalizeSearchText(shortcut).startsWith(normalizedQuery),
  );
  const textMatches = savedReplies.filter(({ shortcut, body }) =>
    normalizeSearchText(`${shortcut} ${body}`).includes(normalizedQuery),
  );
  return [...new Set([...prefixMatches, ...textMatches])];
}

/** Replaces the shortcut at the end of `draft` with `body`. */
export function insertSavedReply(draft: string, body: string): string {
  return draft.replace(SHORTCUT_PATTERN, '$1') + body;
}
