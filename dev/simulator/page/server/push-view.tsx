import { Button, Group, Text } from '@mantine/core';
import { Bell } from 'lucide-react';
import type { ReactElement } from 'react';
import type { ServerOverview } from '../../src/control/page-routes';
import { EmptyState } from '../empty-state';
import { TwoLineLabel } from '../two-line-label';
import { CardListView } from './card-list-view';

const VISIBLE_TOKEN_LENGTH = 6;

export function PushView({ server: { pushes, previewUrl } }: { server: ServerOverview }): ReactElement {
  return (
    <CardListView
      title="Notifications"
      description="What the server pushed to staff phones, newest first"
      emptyState={
        <EmptyState
          icon={Bell}
          title="No notifications yet"
          message="Sign in to the app, allow notifications, then write as a customer."
        />
      }
      items={pushes}
      renderItem={({ token, title, body, badgeCount, data }) => (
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
      )}
    />
  );
}
