import { Center, Loader } from '@mantine/core';
import { PlugZap } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import type { AccountResponse } from '../src/control/control-responses';
import type { ServerOverview } from '../src/control/page-routes';
import { ChannelView } from './channel/channel-view';
import { useControlQuery } from './control-api';
import { EmptyState } from './empty-state';
import layout from './layout.module.css';
import { Navigation } from './navigation';
import { MailView } from './server/mail-view';
import { PushView } from './server/push-view';

export function SimulatorPage(): ReactElement {
  const { data: accounts, isError } = useControlQuery<AccountResponse[]>('/accounts');
  const { data: server } = useControlQuery<ServerOverview>('/server');
  const [selectedViewId, setSelectedViewId] = useState<string>();

  if (!accounts || !server) {
    return (
      <Center h="100dvh">
        {isError ? (
          <EmptyState icon={PlugZap} title="The simulator isn’t running" message="Start it with npm run dev." />
        ) : (
          <Loader aria-label="Loading" />
        )}
      </Center>
    );
  }

  const viewId = selectedViewId ?? accounts[0]?.id ?? 'pushes';
  const account = accounts.find(({ id }) => id === viewId);
  return (
    <div className={layout.page}>
      <Navigation
        accounts={accounts}
        server={server}
        isReconnecting={isError}
        viewId={viewId}
        onSelect={setSelectedViewId}
      />
      <main className={layout.column}>
        {account && <ChannelView key={account.id} account={account} />}
        {viewId === 'pushes' && <PushView server={server} />}
        {viewId === 'mail' && <MailView mails={server.mails} />}
      </main>
    </div>
  );
}
