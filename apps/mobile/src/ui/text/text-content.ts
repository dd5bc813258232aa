import { detectTextDirection, type TextDirection } from '@inbox/domain';
import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';

const LETTER_PATTERN = /\p{Letter}/u;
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

/**
 * Android ignores `writingDirection` and takes the direction of the first letter. Returns the invisible mark that
 * overrides that letter, or an empty string when it already runs in `direction`.
 */
export function getDirectionMark(text: string, direction: TextDirection): string {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  const firstLetterDirection = detectTextDirection(firstLetter) ?? direction;
  return firstLetterDirection === direction ? '' : DIRECTION_MARKS[direction];
}
