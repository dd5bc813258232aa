import { Paper, Stack, Text, Title, type PaperProps } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';

export function Card(props: PropsWithChildren<PaperProps>): ReactElement {
  return <Paper radius="lg" p={{ base: 'md', sm: 'lg' }} bd="1px solid var(--border)" {...props} />;
}

interface SectionCardProps extends PropsWithChildren {
  title: string;
  description?: string;
}

export function SectionCard({ title, description, children }: SectionCardProps): ReactElement {
  return (
    <Card>
      <Title order={2}>{title}</Title>
      {description && (
        <Text size="sm" c="dimmed" mt={2}>
          {description}
        </Text>
      )}
      <Stack mt="md">{children}</Stack>
    </Card>
  );
}
