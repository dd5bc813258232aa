import type { AdminChannel } from '@inbox/domain';
import {
  deriveVerifyToken,
  META_WEBHOOK_PATH,
  SIGNED_HTTP_WEBHOOK_PATH,
  TELEGRAM_WEBHOOK_PATH,
} from '../../channels/webhook-endpoints';
import type { Configuration } from '../../configuration';
import type { ChannelRow } from '../../database/tables/channels';

type SetupValues = Pick<AdminChannel, 'webhookUrl' | 'verifyToken' | 'embedSnippet'>;

const NO_SETUP_VALUES: SetupValues = { webhookUrl: null, verifyToken: null, embedSnippet: null };

/** Returns the values that an administrator copies into the provider's settings or into a website. */
export function getSetupValues(configuration: Configuration, { id, type }: ChannelRow): SetupValues {
  const { PUBLIC_URL } = configuration;
  const verifyToken = deriveVerifyToken(configuration, id);
  switch (type) {
    case 'whatsapp':
    case 'messenger':
    case 'instagram':
      return { ...NO_SETUP_VALUES, webhookUrl: `${PUBLIC_URL}${META_WEBHOOK_PATH}`, verifyToken };
    case 'telegram':
      return { ...NO_SETUP_VALUES, webhookUrl: `${PUBLIC_URL}${TELEGRAM_WEBHOOK_PATH}/${id}`, verifyToken };
    case 'other':
      return { ...NO_SETUP_VALUES, webhookUrl: `${PUBLIC_URL}${SIGNED_HTTP_WEBHOOK_PATH}/${id}` };
    case 'webchat':
      return {
        ...NO_SETUP_VALUES,
        embedSnippet: `<script src="${PUBLIC_URL}/widget.js" data-channel="${id}" async></script>`,
      };
  }
}
