import type { ProviderType } from '../schemas';
import { instagramProvider, messengerProvider } from './messenger/provider';
import type { Provider } from './provider';
import { signedHttpProvider } from './signed-http/provider';
import { telegramProvider } from './telegram/provider';
import { whatsappProvider } from './whatsapp/provider';

export const providers: Record<ProviderType, Provider> = {
  whatsapp: whatsappProvider,
  messenger: messengerProvider,
  instagram: instagramProvider,
  telegram: telegramProvider,
  other: signedHttpProvider,
};
