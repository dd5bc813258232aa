import { createApp } from './app';
import type { Configuration } from './configuration';
import type { ServerContext } from './context';
import type { ApiServer } from './http/api-server';
import { startWorkers } from './jobs/start-workers';
import { StartupError } from './startup-error';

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

  return {
    app,
    async stop() {
      await Promise.all([app.close(), workers.stop()]);
      await context.database.destroy();
    },
  };
}

async function listenOnPort(app: ApiServer, { HOST, PORT }: Configuration): Promise<void> {
  try {
    await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') {
      throw new StartupError(`Port ${PORT} is in use. Stop the program that uses it, or set PORT to another port.`);
    }
    throw error;
  }
}
