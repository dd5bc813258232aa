import { detectTextDirection, type TextDirection } from '@inbox/domain';
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

const LETTER_PATTERN = /\p{Letter}/u;
const ISOLATED_RUN_PATTERN = /[\u2066\u2067][^\u2066\u2067\u2069]*\u2069/g;
const DIRECTION_MARKS: Record<TextDirection, string> = { ltr: '\u200E', rtl: '\u200F' };

/** Concatenates the strings in `node` and in the children of its elements. */
export function extractText(node: ReactNode): string {
  if (typeof node === 'string' || typeof node === 'number') {
    return String(node);
  }
  if (isValidElement<PropsWithChildren>(node)) {
    return extractText(node.props.children);
  }
  return Children.toArray(node).map(extractText).join('');
}

/** A name that is isolated inside a sentence does not count towards the sentence's direction. */
export function detectContentDirection(text: string): TextDirection {
  return detectTextDirection(text.replace(ISOLATED_RUN_PATTERN, '')) ?? detectTextDirection(text) ?? 'ltr';
}

/**
 * Android ignores `writingDirection` and takes the direction of the first letter. Returns the invisible mark that
 * overrides that letter, or an empty string when it already runs in `direction`.
 */
export function getDirectionMark(text: string, direction: TextDirection): string {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  const firstLetterDirection = detectTextDirection(firstLetter) ?? direction;
  return firstLetterDirection === direction ? '' : DIRECTION_MARKS[direction];
}
