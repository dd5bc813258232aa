import { access, constants, mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createChannelAdapters } from './channels/create-channel-adapters';
import { systemClock } from './clock';
import type { Configuration } from './configuration';
import type { ServerContext } from './context';
import { createDatabase } from './database/database';
import type { Logger } from './logger';
import { createSmtpMailer } from './modules/mail/smtp-mailer';
import { createMediaServices } from './modules/media/media-services';
import { createPushSenders } from './modules/push/senders/create-push-senders';
import { StartupError } from './startup-error';

/** Constructs the real implementation of every dependency. */
export async function createServerContext(configuration: Configuration, logger: Logger): Promise<ServerContext> {
  await checkMediaDirectory(configuration.MEDIA_DIRECTORY);
  return {
    configuration,
    logger,
    clock: systemClock,
    database: createDatabase(configuration.DATABASE_URL, logger),
    channelAdapters: createChannelAdapters(configuration, logger),
    mailer: createSmtpMailer(configuration, logger),
    pushSenders: await createPushSenders(configuration),
    ...(await createMediaServices(configuration, logger)),
  };
}

async function checkMediaDirectory(mediaDirectory: string): Promise<void> {
  try {
    await mkdir(mediaDirectory, { recursive: true });
    await access(mediaDirectory, constants.W_OK);
  } catch {
    throw new StartupError(`Cannot write to ${resolve(mediaDirectory)}. Grant access, or correct MEDIA_DIRECTORY.`);
  }
}
