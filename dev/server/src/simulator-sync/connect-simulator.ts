import { getSetupValues } from '@inbox/server/modules/channels/channel-setup';
import { registerPageRoutes, type ServerOverview } from '@inbox/simulator';
import { ports } from '../development-settings';
import type { LocalStack } from '../local-stack';
import { syncAccounts } from './sync-accounts';

/** Keeps the simulator's accounts equal to the stored channels, and gives its page the server's pushes and mails. */
export async function connectSimulator(stack: LocalStack): Promise<void> {
  stack.simulator.app.addHook('onRequest', () => syncAccounts(stack));
  await registerPageRoutes(stack.simulator.app, () => getServerOverview(stack));
}

async function getServerOverview({ context, pushes, mails }: LocalStack): Promise<ServerOverview> {
  const { configuration, database } = context;
  const webchatChannel = await database
    .selectFrom('channels')
    .selectAll()
    .where('type', '=', 'webchat')
    .orderBy('createdAt')
    .executeTakeFirst();

  return {
    previewUrl: `http://127.0.0.1:${ports.PREVIEW_PORT}`,
    consoleUrl: `${configuration.PUBLIC_URL}/console`,
    embedSnippet: webchatChannel ? getSetupValues(configuration, webchatChannel).embedSnippet : null,
    pushes: pushes.map(({ token, notification }) => ({ token, ...notification })),
    mails,
  };
}
