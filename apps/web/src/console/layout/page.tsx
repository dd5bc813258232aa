import { Anchor, Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import { ArrowLeft, Plus } from 'lucide-react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';
import { useConsoleSession } from '../session/console-context';

interface PageProps extends PropsWithChildren {
  title: string;
  description?: string;
  parent?: { title: string; path: string };
  action?: ReactNode;
}

export function Page({ title, description, parent, action, children }: PageProps): ReactElement {
  const { workspace } = useConsoleSession();
  return (
    <Stack gap="lg">
      <title>{`${title} · ${workspace.name}`}</title>
      <Group justify="space-between">
        <Box flex="1 1 240px">
          {parent && (
            <Anchor component={Link} to={parent.path} size="sm" fw={500} display="inline-block">
              <Group gap={4}>
                <ArrowLeft size={16} className="mirrored-icon" />
                {parent.title}
              </Group>
            </Anchor>
          )}
          <Title style={{ overflowWrap: 'anywhere' }}>
            <bdi>{title}</bdi>
          </Title>
          {description && <Text c="dimmed">{description}</Text>}
        </Box>
        {action}
      </Group>
      {children}
    </Stack>
  );
}

export function AddButton({ label, onClick }: { label: string; onClick: () => void }): ReactElement {
  return (
    <Button leftSection={<Plus size={18} />} onClick={onClick}>
      {label}
    </Button>
  );
}
