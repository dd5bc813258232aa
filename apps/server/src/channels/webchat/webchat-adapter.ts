import type { ChannelAdapter } from '../channel-adapter';

/** Website chat has no provider. The `webchat` module shows a message to its visitor once it is stored as sent. */
export const webchatAdapter: ChannelAdapter = {
  sendMessage: (_channel, { id }) => Promise.resolve({ outcome: 'accepted', providerMessageId: id }),
  editMessage: (_channel, { providerMessageId }) => Promise.resolve({ outcome: 'accepted', providerMessageId }),
};
