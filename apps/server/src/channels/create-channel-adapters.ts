import type { Configuration } from '../configuration';
import type { ServerContext } from '../context';
import type { Logger } from '../logger';

export function createChannelAdapters(configuration: Configuration, logger: Logger): ServerContext['channelAdapters'] {
  logger.debug({ graphVersion: configuration.META_GRAPH_VERSION }, 'Creating channel adapters');
  return {};
}
