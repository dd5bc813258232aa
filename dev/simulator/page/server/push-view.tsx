import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { Bell } from 'lucide-react';
import type { ReactElement } from 'react';
import type { ServerOverview } from '../../src/control/page-routes';
import { EmptyState } from '../empty-state';
import layout from '../layout.module.css';
import { TwoLineLabel } from '../two-line-label';

const VISIBLE_TOKEN_LENGTH = 6;

export function PushView({ server: { pushes, previewUrl } }: { server: ServerOverview }): ReactElement {
  const cards = pushes.map(({ token, title, body, badgeCount, data }, index) => (
    <Paper key={index} p="md" radius="lg" withBorder>
      <Group wrap="nowrap">
        <TwoLineLabel title={title} description={body} />
        <Text size="xs" c="dimmed">
          Device {token.slice(-VISIBLE_TOKEN_LENGTH)} · Badge {badgeCount}
        </Text>
        {data && (
          <Button
            component="a"
            variant="light"
            target="_blank"
            href={`${previewUrl}/?notification=${encodeURIComponent(JSON.stringify(data))}`}
          >
            Open in app
          </Button>
        )}
      </Group>
    </Paper>
  ));

  return (
    <>
      <header className={layout.header}>
        <TwoLineLabel
          size="md"
          title="Notifications"
          description="What the server pushed to staff phones, newest first"
        />
      </header>
      <section className={layout.content}>
        {cards.length === 0 ? (
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message="Sign in to the app, allow notifications, then write as a customer."
          />
        ) : (
          <Stack p={20} gap="sm" maw={760}>
            {cards.reverse()}
          </Stack>
        )}
      </section>
    </>
  );
}
