import { detectTextDirection, isolateNumberGroups } from '@inbox/domain';
import type { ReactElement } from 'react';

/** The capture group makes `split` return each link at an odd index. */
const LINK_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)،؟])/;

/** Shows a message in the direction of its own words, with its links. */
export function MessageText({ text }: { text: string }): ReactElement {
  return (
    <div dir={detectTextDirection(text) ?? 'auto'} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {text.split(LINK_PATTERN).map((part, partIndex) =>
        partIndex % 2 === 0 ? (
          isolateNumberGroups(part)
        ) : (
          <a key={partIndex} href={part} dir="ltr" target="_blank" rel="noreferrer">
            {part}
          </a>
        ),
      )}
    </div>
  );
}
