import type { Configuration } from '../configuration';
import type { ServerContext } from '../context';
import type { Logger } from '../logger';
import { createInstagramAdapter } from './instagram/instagram-adapter';
import { createMessengerAdapter } from './messenger/messenger-adapter';
import { createSignedHttpAdapter } from './signed-http/signed-http-adapter';
import { createTelegramAdapter } from './telegram/telegram-adapter';
import { webchatAdapter } from './webchat/webchat-adapter';
import { createWhatsAppAdapter } from './whatsapp/whatsapp-adapter';

export function createChannelAdapters(configuration: Configuration, logger: Logger): ServerContext['channelAdapters'] {
  if (configuration.ALLOW_PRIVATE_CALLBACK_URLS) {
    logger.info('ALLOW_PRIVATE_CALLBACK_URLS=true: signed HTTP channels can reach private network addresses');
  }
  return {
    whatsapp: createWhatsAppAdapter(configuration),
    messenger: createMessengerAdapter(configuration),
    instagram: createInstagramAdapter(configuration),
    webchat: webchatAdapter,
    telegram: createTelegramAdapter(configuration),
    other: createSignedHttpAdapter(configuration),
  };
}
