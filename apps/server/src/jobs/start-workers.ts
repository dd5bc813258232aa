import { parseCronItems, run as runWorkers, type Runner, type TaskList } from 'graphile-worker';
import type { ServerContext } from '../context';
import { closePool, createPool } from '../database/database';
import { serverModules } from '../modules/server-modules';
import { createWorkerLogger } from './worker-logger';

/** Jobs mostly wait for a provider, so many can share a small connection pool. */
const JOB_CONCURRENCY = 16;
const JOB_POOL_SIZE = 4;

export async function startWorkers(context: ServerContext): Promise<Pick<Runner, 'stop'>> {
  const jobHandlers = serverModules.flatMap((serverModule) => Object.entries(serverModule.jobHandlers ?? {}));
  const periodicTasks = serverModules.flatMap((serverModule) => Object.entries(serverModule.periodicTasks ?? {}));

  const taskList: TaskList = {};
  for (const [jobName, handleJob] of [...jobHandlers, ...periodicTasks]) {
    taskList[jobName] = (payload) => handleJob(context, payload);
  }

  const pgPool = createPool(context.configuration.DATABASE_URL, JOB_POOL_SIZE, context.logger);
  const runner = await runWorkers({
    pgPool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    taskList,
    parsedCronItems: parseCronItems(
      periodicTasks.map(([task]) => ({ task, match: '* * * * *', options: { backfillPeriod: 0, maxAttempts: 1 } })),
    ),
  });

  return {
    async stop() {
      await runner.stop();
      // graphile-worker does not await the query that records a finished job.
      await closePool(pgPool);
    },
  };
}
