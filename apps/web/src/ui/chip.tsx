import { Group } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactElement } from 'react';
import { getToneProps, type Tone } from './tones';

export function Chip({ tone, label }: { tone: Tone; label: string }): ReactElement {
  return (
    <Group {...getToneProps(tone)} display="inline-flex" wrap="nowrap" gap={4} px={8} py={1} bdrs="sm" fz={13} fw={500}>
      {tone === 'danger' && <TriangleAlert size={13} />}
      <bdi>{label}</bdi>
    </Group>
  );
}
