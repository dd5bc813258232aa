import { getPhoneSearchDigits, normalizeSearchText, type Conversation } from '@inbox/domain';

const MAX_EXCERPT_PREFIX_LENGTH = 18;

interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** Returns the normalized text, and for each of its code units the range of `text` that produced it. */
function normalizeWithRanges(text: string): { normalizedText: string; ranges: TextRange[] } {
  let normalizedText = '';
  const ranges: TextRange[] = [];
  // A segment is a run of white space, or one character together with its diacritics.
  for (const { 0: segment, index } of text.matchAll(/\s[\s\p{Format}]*|\S\p{Nonspacing_Mark}*/gu)) {
    normalizedText += /^\s/.test(segment) ? ' ' : normalizeSearchText(segment);
    while (ranges.length < normalizedText.length) {
      ranges.push({ start: index, end: index + segment.length });
    }
  }
  return { normalizedText, ranges };
}

/** Locates the first occurrence of `search` in `text`, ignoring the same differences in spelling as the server. */
export function findMatch(text: string, search: string): TextRange | null {
  const normalizedSearch = normalizeSearchText(search);
  if (normalizedSearch === '') {
    return null;
  }
  const { normalizedText, ranges } = normalizeWithRanges(text);
  const matchIndex = normalizedText.indexOf(normalizedSearch);
  const firstRange = ranges[matchIndex];
  const lastRange = ranges[matchIndex + normalizedSearch.length - 1];
  return firstRange && lastRange ? { start: firstRange.start, end: lastRange.end } : null;
}

/** Returns the paragraph of the match without its leading words, so that the match is within the line that a result shows. */
export function createExcerpt(body: string, search: string): string {
  const paragraph = body.split('\n').find((line) => findMatch(line, search)) ?? body;
  const text = paragraph.replace(/\s+/g, ' ');
  const matchStart = findMatch(text, search)?.start ?? 0;
  if (matchStart <= MAX_EXCERPT_PREFIX_LENGTH) {
    return text;
  }
  const spaceIndex = text.indexOf(' ', matchStart - MAX_EXCERPT_PREFIX_LENGTH);
  const excerptStart = spaceIndex === -1 ? matchStart : Math.min(spaceIndex + 1, matchStart);
  return `…${text.slice(excerptStart)}`;
}

export function matchesContact({ name, phone }: Conversation['contact'], search: string): boolean {
  const digits = getPhoneSearchDigits(search);
  const matchesPhone = digits !== null && phone?.includes(digits) === true;
  return matchesPhone || normalizeSearchText(name).includes(normalizeSearchText(search));
}
