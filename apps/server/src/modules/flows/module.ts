import type { ServerModule } from '../server-module';
import { advanceFlowRun } from './engine/advance-flow-run';
import { enqueueDueFlowRuns, FLOW_RUN_JOB } from './flow-queue';
import { registerFlowRoutes } from './routes';

export const flowsModule: ServerModule = {
  registerRoutes: registerFlowRoutes,
  jobHandlers: { [FLOW_RUN_JOB]: advanceFlowRun },
  periodicTasks: { enqueue_due_flow_runs: enqueueDueFlowRuns },
};
