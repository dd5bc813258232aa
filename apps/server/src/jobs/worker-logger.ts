import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from '../logger';

/** Forwards graphile-worker's log. Its metadata is omitted, because that contains job payloads. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error') {
      logger.error(message);
    } else {
      logger.debug(message);
    }
  });
}
