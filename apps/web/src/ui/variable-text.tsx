import { detectTextDirection, isolateNumberGroups } from '@inbox/domain';
import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import { getToneProps } from './tones';

/** The capture group makes `split` return each variable's name at an odd index. */
const VARIABLE_PATTERN = /\{\{\s*([\w.]+)\s*\}\}/g;

interface VariableTextProps {
  text: string;
  /** A variable without a label is shown as written. */
  labelsByName?: Map<string, string>;
}

/** Highlights each `{{variable}}` of a template or saved reply. */
export function VariableText({ text, labelsByName }: VariableTextProps): ReactElement {
  const direction = detectTextDirection(text.replace(VARIABLE_PATTERN, '')) ?? 'auto';
  return (
    <div dir={direction} style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
      {text.split(VARIABLE_PATTERN).map((part, partIndex) =>
        partIndex % 2 === 0 ? (
          isolateNumberGroups(part)
        ) : (
          <Box
            key={partIndex}
            component="bdi"
            {...getToneProps('info')}
            display="inline-block"
            px={6}
            bdrs="sm"
            fw={500}
            lh={1.35}
          >
            {labelsByName?.get(part) ?? `{{${part}}}`}
          </Box>
        ),
      )}
    </div>
  );
}
