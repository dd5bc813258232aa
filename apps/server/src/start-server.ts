import { createApp } from './app';
import type { Configuration } from './configuration';
import type { ServerContext } from './context';
import type { ApiServer } from './http/api-server';
import { startWorkers } from './jobs/start-workers';
import { StartupError } from './startup-error';

const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  app: ApiServer;
  /** Finishes the requests and jobs in progress, then closes the database pool. */
  stop(): Promise<void>;
}

/** Starts the HTTP server and the job workers on a migrated database. */
export async function startServer(context: ServerContext): Promise<RunningServer> {
  const app = await createApp(context);
  await listenOnPort(app, context.configuration);
  const workers = await startWorkers(context);
  logDisabledServices(context);

  return {
    app,
    async stop() {
      await Promise.all([closeApp(app), workers.stop()]);
      await context.database.destroy();
    },
  };
}

async function listenOnPort(app: ApiServer, { HOST, PORT }: Configuration): Promise<void> {
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const errorCode = error instanceof Error && 'code' in error ? error.code : undefined;
    if (errorCode === 'EADDRINUSE') {
      throw new StartupError(`Port ${PORT} is in use. Stop the program that uses it, or set PORT to another port.`);
    }
    if (error instanceof Error && 'syscall' in error && ['listen', 'getaddrinfo'].includes(String(error.syscall))) {
      throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${String(errorCode)}). Correct HOST or PORT.`);
    }
    throw error;
  }
}

function logDisabledServices({ logger, mailer, pushSenders }: ServerContext): void {
  if (mailer === null) {
    logger.warn('Password reset and invitations are disabled: SMTP_URL is not set');
  }
  if (pushSenders.android === null) {
    logger.warn('Android push is disabled: FCM_SERVICE_ACCOUNT_FILE is not set');
  }
  if (pushSenders.ios === null) {
    logger.warn('iOS push is disabled: APNS_KEY_FILE is not set');
  }
}

/** A keep-alive connection that becomes idle after `close()` starts would delay it until the keep-alive timeout. */
async function closeApp(app: ApiServer): Promise<void> {
  const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  try {
    await app.close();
  } finally {
    clearInterval(timer);
  }
}
