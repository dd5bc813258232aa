import { Box, Stack, Text, Title } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './card';
import { ToneIcon } from './tone-icon';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, tone = 'info', title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <Stack align="center" ta="center" gap={6} py={40} maw={400} mx="auto">
        <ToneIcon icon={icon} tone={tone} size={56} />
        <Title order={2} fz={18} mt="sm">
          {title}
        </Title>
        <Text c="dimmed" textWrap="balance">
          {message}
        </Text>
        {action && <Box mt="sm">{action}</Box>}
      </Stack>
    </Card>
  );
}
