// Compiles each schema on its first use. It must precede every module that defines one.
import 'zod/compile';
import { parseConfiguration } from './configuration';
import { createServerContext } from './create-context';
import { migrateDatabase } from './database/migrate-database';
import { loadEnvironment } from './environment';
import { createLogger, type Logger } from './logger';
import { startServer, type RunningServer } from './start-server';
import { runEntryPoint } from './startup-error';

const SHUTDOWN_TIMEOUT_MS = 45_000;

await runEntryPoint(async () => {
  const configuration = parseConfiguration(loadEnvironment());
  const logger = createLogger(configuration.LOG_LEVEL);
  const context = await createServerContext(configuration, logger);
  await migrateDatabase(configuration.DATABASE_URL, logger);

  // graphile-worker does not await the query that releases a job, so a lost connection would end the process.
  process.on('unhandledRejection', (error) => logger.error({ error }, 'Unhandled promise rejection'));

  const stopSignal = waitForStopSignal();
  const server = await startServer(context);

  logger.info({ signal: await stopSignal }, 'Shutdown started');
  await stopServer(server, logger);
});

/** The listeners stay registered, because Ctrl-C under npm delivers SIGINT twice. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function stopServer(server: RunningServer, logger: Logger): Promise<never> {
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);

  await server.stop();
  // Idle connections to providers would otherwise keep the process running.
  process.exit(0);
}
