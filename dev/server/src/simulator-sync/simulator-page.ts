import { getSetupValues } from '@inbox/server/modules/channels/channel-setup';
import { registerPageRoutes, type ServerOverview } from '@inbox/simulator';
import type { LocalStack } from '../local-stack';

/** Call this before the simulator listens. */
export async function serveSimulatorPage(stack: LocalStack, previewUrl: string): Promise<void> {
  await registerPageRoutes(stack.simulator.app, () => getServerOverview(stack, previewUrl));
}

async function getServerOverview({ context, pushes, mails }: LocalStack, previewUrl: string): Promise<ServerOverview> {
  const { configuration, database } = context;
  const webchatChannel = await database
    .selectFrom('channels')
    .selectAll()
    .where('type', '=', 'webchat')
    .orderBy('createdAt')
    .executeTakeFirst();

  return {
    previewUrl,
    consoleUrl: `${configuration.PUBLIC_URL}/console`,
    embedSnippet: webchatChannel ? getSetupValues(configuration, webchatChannel).embedSnippet : null,
    pushes: pushes.map(({ token, notification }) => ({ token, ...notification })),
    mails,
  };
}
