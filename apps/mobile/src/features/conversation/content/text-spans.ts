import { detectTextDirection, type Country, type TextDirection } from '@inbox/domain';
import { findPhoneNumbersInText } from 'libphonenumber-js';
import { find as findLinks } from 'linkifyjs';
import { createPhoneUrl, isOpenableUrl } from '../../../ui/links/external-links';

export type TextSpan = { text: string } & ({ type: 'plain' | 'mention' } | { type: 'link'; url: string });

interface SpanMatch {
  startIndex: number;
  span: TextSpan;
}

interface SpanOptions {
  /** The country of phone numbers that are written without a calling code. */
  country: Country | undefined;
  mentionedNames: string[];
}

/** Splits a bilingual `text` between the lines where its direction changes, because a `Text` has one direction. */
export function splitByDirection(text: string): string[] {
  const paragraphs: string[][] = [[]];
  let currentDirection: TextDirection | null = null;
  for (const line of text.split('\n')) {
    const lineDirection = detectTextDirection(line);
    if (lineDirection && currentDirection && lineDirection !== currentDirection) {
      paragraphs.push([]);
    }
    paragraphs.at(-1)?.push(line);
    currentDirection = lineDirection ?? currentDirection;
  }
  return paragraphs.map((lines) => lines.join('\n'));
}

/** Splits `text` into plain text, links and mentions. Of two overlapping matches, the earlier or longer one is kept. */
export function splitTextSpans(text: string, { country, mentionedNames }: SpanOptions): TextSpan[] {
  const matches = [...matchLinks(text), ...matchPhoneNumbers(text, country), ...matchMentions(text, mentionedNames)];
  matches.sort(
    (first, second) => first.startIndex - second.startIndex || second.span.text.length - first.span.text.length,
  );

  const spans: TextSpan[] = [];
  let nextIndex = 0;
  for (const { startIndex, span } of matches) {
    if (startIndex >= nextIndex) {
      spans.push({ type: 'plain', text: text.slice(nextIndex, startIndex) }, span);
      nextIndex = startIndex + span.text.length;
    }
  }
  spans.push({ type: 'plain', text: text.slice(nextIndex) });
  return spans.filter((span) => span.text !== '');
}

function matchLinks(text: string): SpanMatch[] {
  return findLinks(text, { defaultProtocol: 'https' })
    .filter((link) => isOpenableUrl(link.href))
    .map((link) => ({ startIndex: link.start, span: { type: 'link', text: link.value, url: link.href } }));
}

function matchPhoneNumbers(text: string, defaultCountry: Country | undefined): SpanMatch[] {
  return findPhoneNumbersInText(text, { defaultCountry }).map(({ startsAt, endsAt, number }) => ({
    startIndex: startsAt,
    span: { type: 'link', text: text.slice(startsAt, endsAt), url: createPhoneUrl(number.number) },
  }));
}

function matchMentions(text: string, mentionedNames: string[]): SpanMatch[] {
  return Array.from(text.matchAll(/@/g)).flatMap(({ index }) =>
    mentionedNames
      .filter((name) => text.startsWith(name, index + 1))
      .map((name) => ({ startIndex: index, span: { type: 'mention', text: `@${name}` } })),
  );
}
