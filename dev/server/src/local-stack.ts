import { createChannelAdapters } from '@inbox/server/channels/create-channel-adapters';
import { systemClock } from '@inbox/server/clock';
import { parseConfiguration } from '@inbox/server/configuration';
import type { ServerContext } from '@inbox/server/context';
import { createDatabase } from '@inbox/server/database/database';
import { migrateDatabase } from '@inbox/server/database/migrate-database';
import { createLogger } from '@inbox/server/logger';
import { createSmtpMailer } from '@inbox/server/modules/mail/smtp-mailer';
import { createMediaServices } from '@inbox/server/modules/media/media-services';
import { FakePushSender } from '@inbox/server/test/fake-push-sender';
import type { Simulator } from '@inbox/simulator';
import pretty from 'pino-pretty';
import { startMailServer, type ReceivedMail } from './mail-server';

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

  return {
    context: {
      configuration,
      logger,
      pushSenders: { ios: pushSender, android: pushSender },
      mailer: createSmtpMailer(configuration, logger),
      channelAdapters: createChannelAdapters(configuration, logger),
      database: createDatabase(configuration.DATABASE_URL, logger),
      clock: systemClock,
      ...(await createMediaServices(configuration, logger)),
    },
    simulator,
    pushes: pushSender.sentPushes,
    mails: mailServer.mails,
    async stopLocalServices() {
      await Promise.all([simulator.stop(), mailServer.stop()]);
    },
  };
}
