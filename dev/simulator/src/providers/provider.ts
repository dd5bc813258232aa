import type { SimulatedAccount } from '../account';
import type { SimulatedCustomer } from '../customer';
import type { ProviderError } from '../provider-error';
import type { CustomerContent, CustomerContentKind, DeliveryStatus, RejectionReason } from '../schemas';
import type { ThreadMessage } from '../thread-message';

export interface ChannelInput {
  externalId?: string;
  credentials: Record<string, string>;
  settings: { humanAgent?: boolean; instagramLogin?: 'facebook' | 'instagram'; callbackUrl?: string };
}

/** The identifiers and webhook formats of one provider. */
export interface Provider {
  name: string;
  defaultAddress: string;
  contentKinds: CustomerContentKind[];
  generateToken: (externalId: string) => string;
  generateCustomerId: () => string;
  generateMessageId: () => string;
  getChannelInput: (account: SimulatedAccount) => ChannelInput;
  createRejection: (reason: RejectionReason) => ProviderError;
  signWebhook: (account: SimulatedAccount, payload: object) => SignedWebhook;
  createMessagePayload: (customer: SimulatedCustomer, message: ThreadMessage, content: CustomerContent) => object;
  /** Returns null for a status that the provider does not report. */
  createStatusPayload?: (
    customer: SimulatedCustomer,
    message: ThreadMessage,
    status: DeliveryStatus,
    errorCode?: number,
  ) => object | null;
  createEchoPayload?: (customer: SimulatedCustomer, message: ThreadMessage) => object;
}

export interface SignedWebhook {
  body: string;
  headers: Record<string, string>;
}
