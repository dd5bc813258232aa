import { normalizeSearchText } from '@inbox/domain';

/** Matches whole words, so that the keyword "order" does not match "border". */
export function containsKeyword(text: string, keyword: string): boolean {
  const normalizedKeyword = normalizeWords(keyword);
  return normalizedKeyword !== '' && ` ${normalizeWords(text)} `.includes(` ${normalizedKeyword} `);
}

/** Accepts a choice's label, or its number in the list. */
export function findChoice<Choice extends { label: string }>(choices: Choice[], answer: string): Choice | undefined {
  const answerWords = normalizeWords(answer);
  return (
    choices.find(({ label }) => normalizeSearchText(label) === normalizeSearchText(answer)) ??
    choices.find(({ label }) => answerWords !== '' && normalizeWords(label) === answerWords) ??
    choices.find((_choice, index) => String(index + 1) === answerWords)
  );
}

/** The search normalization, without punctuation and emoji. */
function normalizeWords(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}
