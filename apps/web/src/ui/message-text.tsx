import { detectTextDirection, isolateNumberGroups } from '@inbox/domain';
import type { ReactElement, ReactNode } from 'react';

/** The capture group makes `split` return each link at an odd index. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)،؟])/;

/** Shows each line in the direction of its own words, because one message can hold both languages. */
export function MessageText({ text }: { text: string }): ReactElement {
  return (
    <div dir={detectTextDirection(text) ?? 'auto'} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {text.split('\n').map((line, lineIndex) => (
        <div key={lineIndex} dir={detectTextDirection(line) ?? undefined}>
          {line === '' ? <br /> : renderLinks(line)}
        </div>
      ))}
    </div>
  );
}

function renderLinks(line: string): ReactNode[] {
  return line.split(LINK_PATTERN).map((part, partIndex) =>
    partIndex % 2 === 0 ? (
      isolateNumberGroups(part)
    ) : (
      <a key={partIndex} href={part} dir="ltr" target="_blank" rel="noreferrer">
        {part}
      </a>
    ),
  );
}
