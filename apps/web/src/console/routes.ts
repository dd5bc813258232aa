import type { RouteObject } from 'react-router';
import { CustomFieldsPage } from './attributes/custom-fields-page';
import { TagsPage } from './attributes/tags-page';
import { ChannelPage } from './channels/channel-page';
import { ChannelsPage } from './channels/channels-page';
import { ContactTransferPage } from './contact-transfer/contact-transfer-page';
import { FlowPage } from './flows/flow-page';
import { FlowsPage } from './flows/flows-page';
import { CrashPage, NotFoundPage } from './layout/error-pages';
import { SavedRepliesPage } from './saved-replies/saved-replies-page';
import { SessionGate } from './session/session-gate';
import { signOutRoute } from './session/sign-out-route';
import { SetupPage } from './setup/setup-page';
import { StartRedirect } from './setup/start-redirect';
import { TeamPage } from './team/team-page';
import { TemplatesPage } from './templates/templates-page';
import { WorkspacePage } from './workspace/workspace-page';

export const routes: RouteObject[] = [
  signOutRoute,
  {
    Component: SessionGate,
    ErrorBoundary: CrashPage,
    children: [
      { index: true, Component: StartRedirect },
      { path: 'setup', Component: SetupPage },
      { path: 'channels', Component: ChannelsPage },
      { path: 'channels/:channelId', Component: ChannelPage },
      { path: 'team', Component: TeamPage },
      { path: 'templates', Component: TemplatesPage },
      { path: 'flows', Component: FlowsPage },
      { path: 'flows/new', Component: FlowPage },
      { path: 'flows/:flowId', Component: FlowPage },
      { path: 'saved-replies', Component: SavedRepliesPage },
      { path: 'tags', Component: TagsPage },
      { path: 'custom-fields', Component: CustomFieldsPage },
      { path: 'contacts', Component: ContactTransferPage },
      { path: 'workspace', Component: WorkspacePage },
      { path: '*', Component: NotFoundPage },
    ],
  },
];
