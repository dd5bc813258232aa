import { Center } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { getToneProps, type Tone } from './tones';

interface ToneIconProps {
  icon: LucideIcon;
  tone: Tone;
  size?: number;
}

export function ToneIcon({ icon: Icon, tone, size = 36 }: ToneIconProps): ReactElement {
  return (
    <Center {...getToneProps(tone)} w={size} h={size} bdrs="30%" flex="none">
      <Icon size={size / 2} />
    </Center>
  );
}
