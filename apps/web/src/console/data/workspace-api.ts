import type { AdminChannel, CustomField, Flow, SavedReply, Tag, TeamMember, Template } from '@inbox/domain';
import type { AuthClient } from '../../api/auth-client';
import { consoleAuthClient } from '../session/console-auth-client';
import { fetchAllPages } from './fetch-all-pages';

/** For requests that wait for a provider or transfer a file. */
export const LONG_REQUEST_TIMEOUT_MS = 120_000;

export interface ListItemsByPath {
  '/admin/channels': AdminChannel;
  '/admin/users': TeamMember;
  '/custom-fields': CustomField;
  '/flows': Flow;
  '/saved-replies': SavedReply;
  '/tags': Tag;
  '/templates': Template;
}

export interface WorkspaceApi {
  sendRequest: AuthClient['sendRequest'];
  fetchList: <Path extends keyof ListItemsByPath>(path: Path) => Promise<ListItemsByPath[Path][]>;
}

export function createWorkspaceApi(workspaceId: string): WorkspaceApi {
  const workspaceHeader = { 'X-Workspace-Id': workspaceId };
  return {
    sendRequest: (path, options) =>
      consoleAuthClient.sendRequest(path, { ...options, headers: { ...options?.headers, ...workspaceHeader } }),
    fetchList: (path) => fetchAllPages(path, workspaceHeader),
  };
}
