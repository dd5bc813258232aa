import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function EmptyState({ icon: Icon, title, message }: EmptyStateProps): ReactElement {
  return (
    <Stack m="auto" maw={340} gap={4} align="center" ta="center">
      <ThemeIcon variant="light" size={64} radius={32} mb="sm">
        <Icon size={28} />
      </ThemeIcon>
      <Text size="lg" fw={600}>
        {title}
      </Text>
      <Text size="sm" c="dimmed">
        {message}
      </Text>
    </Stack>
  );
}
