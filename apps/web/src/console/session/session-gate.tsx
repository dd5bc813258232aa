import type { User, Workspace } from '@inbox/domain';
import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { ShieldAlert } from 'lucide-react';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryProvider } from '../../api/query-provider';
import { EmptyState } from '../../ui/empty-state';
import { QueryContent } from '../../ui/query-content';
import { StandalonePage } from '../../ui/standalone-page';
import { fetchAllPages } from '../data/fetch-all-pages';
import { ConsoleLayout } from '../layout/console-layout';
import { consoleAuthClient } from './console-auth-client';
import { ConsoleContext } from './console-context';
import { SignInOverlay, SignInPage } from './sign-in-page';
import { useWorkspaceSelection } from './use-workspace-selection';

/** Shows the console only to a signed-in administrator. The server checks the role again on every request. */
export function SessionGate(): ReactElement {
  const auth = useSyncExternalStore(consoleAuthClient.subscribe, consoleAuthClient.getState);
  const user = auth.status === 'signed_out' ? undefined : auth.user;
  return (
    <QueryProvider key={user?.id}>
      {user === undefined ? <SignInPage /> : <WorkspaceGate user={user} />}
      {auth.status === 'expired' && <SignInOverlay />}
    </QueryProvider>
  );
}

function WorkspaceGate({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: ['workspaces'], queryFn: () => fetchAllPages<Workspace>('/workspaces') });
  const { selectedId, selectWorkspace } = useWorkspaceSelection();
  const workspaces = query.data?.filter(({ role }) => role === 'admin') ?? [];
  const workspace = workspaces.find(({ id }) => id === selectedId) ?? workspaces[0];

  if (workspace !== undefined) {
    return (
      <ConsoleContext value={{ user, workspace, workspaces, selectWorkspace }}>
        <ConsoleLayout key={workspace.id} />
      </ConsoleContext>
    );
  }
  return (
    <StandalonePage title={t('signIn.title')} description={user.email}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={ShieldAlert}
            tone="warning"
            title={t('signIn.adminOnly')}
            message={t('signIn.adminOnlyMessage')}
            action={<Button onClick={() => void consoleAuthClient.signOut()}>{t('navigation.signOut')}</Button>}
          />
        )}
      </QueryContent>
    </StandalonePage>
  );
}
