export type TextDirection = 'ltr' | 'rtl';

const LETTER_PATTERN = /\p{Letter}/u;
const RIGHT_TO_LEFT_LETTER_PATTERN = /(?=\p{Letter})[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const ADDRESS_PATTERN = /:\/\/|@|^www\./;
/** Digit groups such as `+966 50 123 4567` or `2027-01-09`, and codes such as `SA-1042`. */
const NUMBER_GROUP_PATTERN = /\+?[\d٠-٩]+(?:[ -][\d٠-٩]+)+|[+#][\d٠-٩]+|#?[A-Za-z]{1,20}(?:-\d+)+/g;

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Returns the direction of most words, or of the first word in a tie, or null when `text` has no words.
 * The Unicode first-letter rule is not enough: Arabic sentences often start with a Latin product name.
 */
export function detectTextDirection(text: string): TextDirection | null {
  const directions = text
    .split(/\s+/)
    .filter((word) => LETTER_PATTERN.test(word) && !ADDRESS_PATTERN.test(word))
    .map((word) => (RIGHT_TO_LEFT_LETTER_PATTERN.test(word) ? 'rtl' : 'ltr'));

  const rightToLeftCount = directions.filter((direction) => direction === 'rtl').length;
  const leftToRightCount = directions.length - rightToLeftCount;
  if (rightToLeftCount === leftToRightCount) {
    return directions[0] ?? null;
  }
  return rightToLeftCount > leftToRightCount ? 'rtl' : 'ltr';
}

/** Keeps a name or number in its own reading order inside a sentence of either direction. For display only. */
export function isolateText(text: string): string {
  const isolateStart = detectTextDirection(text) === 'rtl' ? RIGHT_TO_LEFT_ISOLATE : LEFT_TO_RIGHT_ISOLATE;
  return `${isolateStart}${text}${POP_DIRECTIONAL_ISOLATE}`;
}

/** Right-to-left layout reverses the groups of a phone or order number unless it is isolated. For display only. */
export function isolateNumberGroups(text: string): string {
  return text.replace(NUMBER_GROUP_PATTERN, isolateText);
}
