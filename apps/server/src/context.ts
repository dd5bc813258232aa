import type { ChannelType } from '@inbox/domain';
import type { ChannelAdapter } from './channels/channel-adapter';
import type { Clock } from './clock';
import type { Configuration } from './configuration';
import type { Database } from './database/database';
import type { Logger } from './logger';
import type { Mailer } from './modules/mail/mailer';
import type { MediaServices } from './modules/media/media-services';
import type { PushSenders } from './modules/push/push-sender';

/** The server's dependencies. `main.ts` passes real implementations; tests and `dev/server` pass fakes. */
export interface ServerContext extends MediaServices {
  configuration: Configuration;
  logger: Logger;
  clock: Clock;
  database: Database;
  channelAdapters: Partial<Record<ChannelType, ChannelAdapter>>;
  /** Null when `SMTP_URL` is not set. */
  mailer: Mailer | null;
  pushSenders: PushSenders;
}
