import { parseConfiguration } from '@inbox/server/configuration';
import type { ServerContext } from '@inbox/server/context';
import { createServerContext } from '@inbox/server/create-context';
import { migrateDatabase } from '@inbox/server/database/migrate-database';
import { createLogger } from '@inbox/server/logger';
import { FakePushSender } from '@inbox/server/test/fake-push-sender';
import type { ReceivedMail, Simulator } from '@inbox/simulator';
import pretty from 'pino-pretty';
import { startMailServer } from './mail-server';

/** The real server's dependencies, with every external service replaced by a local one. */
export interface LocalStack {
  context: ServerContext;
  simulator: Simulator;
  pushes: FakePushSender['sentPushes'];
  mails: ReceivedMail[];
  stopLocalServices(): Promise<void>;
}

/** Migrates the database of `environment`. The caller passes `context` to `startServer`. */
export async function createLocalStack(simulator: Simulator, environment: Record<string, string>): Promise<LocalStack> {
  const mailServer = await startMailServer();
  const configuration = parseConfiguration({
    ...simulator.environment,
    SMTP_URL: mailServer.url,
    MAIL_FROM: 'Inbox <inbox@example.com>',
    ...environment,
  });
  simulator.serverUrl = configuration.PUBLIC_URL;

  const logger = createLogger(configuration.LOG_LEVEL, pretty({ sync: true, ignore: 'pid,hostname' }));
  await migrateDatabase(configuration.DATABASE_URL, logger);
  const pushSender = new FakePushSender();
  const realContext = await createServerContext(configuration, logger);

  return {
    context: { ...realContext, pushSenders: { ios: pushSender, android: pushSender } },
    simulator,
    pushes: pushSender.sentPushes,
    mails: mailServer.mails,
    async stopLocalServices() {
      await Promise.all([simulator.stop(), mailServer.stop()]);
    },
  };
}
