import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startServer } from '@inbox/server/start-server';
import { runEntryPoint } from '@inbox/server/startup-error';
import { createLocalDatabase, dropLocalDatabase } from '@inbox/server/test/local-databases';
import { createSimulator } from '@inbox/simulator';
import { seedDemoData } from './demo/demo-data';
import { DATA_DIRECTORY, DATABASE_NAME, ports, PREVIEW_URL, SECRET_KEY_PATH } from './development-settings';
import { createLocalStack, type LocalStack } from './local-stack';
import { serveSimulatorPage } from './simulator-sync/simulator-page';
import { syncAccounts } from './simulator-sync/sync-accounts';

const MEDIA_DIRECTORY = join(DATA_DIRECTORY, 'media');

await runEntryPoint(async () => {
  const { LAN_ADDRESS, LOG_LEVEL = 'warn' } = process.env;
  const secretKey = existsSync(SECRET_KEY_PATH) ? await readFile(SECRET_KEY_PATH, 'utf8') : await resetData();
  const simulator = await createSimulator(ports.SIMULATOR_PORT);
  const stack = await createLocalStack(simulator, {
    DATABASE_URL: await createLocalDatabase(DATABASE_NAME),
    SECRET_KEY: secretKey,
    HOST: LAN_ADDRESS ? '0.0.0.0' : '127.0.0.1',
    PORT: String(ports.PORT),
    PUBLIC_URL: `http://${LAN_ADDRESS ?? '127.0.0.1'}:${ports.PORT}`,
    MEDIA_DIRECTORY,
    LOG_LEVEL,
  });

  simulator.app.addHook('onRequest', () => syncAccounts(stack));
  await serveSimulatorPage(stack, PREVIEW_URL);
  await simulator.listen();
  await loadDemoDataOnce(stack);
  const server = await startServer(stack.context);

  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await server.stop();
  await stack.stopLocalServices();
  process.exit(0);
});

/** Deletes the database and the media. Returns the secret key for their replacement. */
async function resetData(): Promise<string> {
  await dropLocalDatabase(DATABASE_NAME);
  await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  return randomBytes(32).toString('hex');
}

async function loadDemoDataOnce(stack: LocalStack): Promise<void> {
  const { database, configuration } = stack.context;
  const firstUser = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (firstUser) {
    return;
  }

  console.log('Loading the demo data');
  await rm(SECRET_KEY_PATH, { force: true });
  await seedDemoData(stack);
  await writeFile(SECRET_KEY_PATH, configuration.SECRET_KEY, { mode: 0o600 });
}
