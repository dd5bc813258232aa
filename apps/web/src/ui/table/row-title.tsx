import { Anchor, Box, Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

interface RowTitleProps {
  icon?: ReactNode;
  title: string;
  subtitle?: string;
  /** Makes the title a link to this path. */
  path?: string;
}

export function RowTitle({ icon, title, subtitle, path }: RowTitleProps): ReactElement {
  return (
    <Group gap="sm" wrap="nowrap" flex={1}>
      {icon}
      <Box ta="start" style={{ overflowWrap: 'anywhere' }}>
        <Text c="var(--text)" fw={500} lh={1.35}>
          {path === undefined ? (
            <bdi>{title}</bdi>
          ) : (
            <Anchor component={Link} to={path} inherit c="inherit" dir="auto">
              {title}
            </Anchor>
          )}
        </Text>
        {subtitle && (
          <Text size="sm" c="dimmed">
            <bdi>{subtitle}</bdi>
          </Text>
        )}
      </Box>
    </Group>
  );
}
