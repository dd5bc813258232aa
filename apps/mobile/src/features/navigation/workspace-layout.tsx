import type { ReactNode } from 'react';
import { MediaProvider } from '../media/media-provider';
import { NotificationPrompt } from '../notifications/notification-prompt';
import { StackLayout } from './stack-layout';

export function WorkspaceLayout(): ReactNode {
  return (
    <MediaProvider>
      <StackLayout />
      <NotificationPrompt />
    </MediaProvider>
  );
}
