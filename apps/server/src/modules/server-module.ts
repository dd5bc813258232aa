import type { ServerContext } from '../context';
import type { ApiServer } from '../http/api-server';

/** What one directory under `modules/` contributes to the running server. */
export interface ServerModule {
  /** `app` is an encapsulated Fastify scope, so plugins and body parsers affect only this module. */
  registerRoutes?: (app: ApiServer, context: ServerContext) => void | Promise<void>;
  /** Keyed by the `jobName` that is passed to `enqueueJob`. */
  jobHandlers?: Record<string, (context: ServerContext, payload: unknown) => Promise<void>>;
  /** Each runs once a minute on one replica. */
  periodicTasks?: Record<string, (context: ServerContext) => Promise<void>>;
}
