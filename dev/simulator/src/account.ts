import { SimulatedCustomer } from './customer';
import type { ChannelInput, Provider } from './providers/provider';
import { providers } from './providers/providers';
import { defaultTemplates } from './providers/whatsapp/default-templates';
import type { TemplateDefinition } from './providers/whatsapp/templates';
import { generateDigits, generateHexId } from './random-ids';
import type { AccountOptions, CustomerOptions, DeliveryStatus, Fault, ProviderType } from './schemas';
import { isLocalUrl, type SimulatorState } from './simulator-state';

interface RecordedCall {
  /** `send` for a message, whether or not it was accepted. */
  operation: string;
  body: unknown;
}

/** A business's account at one provider: a WhatsApp number, a Page, an Instagram account, a bot or an HTTP peer. */
export class SimulatedAccount {
  readonly type: ProviderType;
  readonly provider: Provider;
  readonly name: string;
  readonly address: string;
  readonly externalId: string;
  readonly businessAccountId: string;
  readonly customers: SimulatedCustomer[] = [];
  readonly calls: RecordedCall[] = [];
  /** Each send consumes the first fault. */
  faults: Fault[] = [];
  instagramLogin: 'facebook' | 'instagram';
  humanAgent: boolean;
  token: string;
  secret: string;
  webhookUrl: string | null;
  isTokenRevoked = false;
  templates: TemplateDefinition[] = [...defaultTemplates];
  /** Sent after each accepted message, where the provider reports them. */
  automaticStatuses: DeliveryStatus[] = [];
  automaticStatusDelayMs = 0;

  constructor(
    readonly state: SimulatorState,
    options: AccountOptions,
  ) {
    this.type = options.type;
    this.provider = providers[options.type];
    this.name = options.name ?? this.provider.name;
    this.address = options.address ?? this.provider.defaultAddress;
    this.externalId = options.externalId ?? generateDigits(14);
    this.businessAccountId = options.businessAccountId ?? generateDigits(14);
    this.instagramLogin = options.instagramLogin ?? 'facebook';
    this.humanAgent = options.humanAgent ?? false;
    this.token = options.token ?? this.provider.generateToken(this.externalId);
    this.secret = options.secret ?? generateHexId();
    this.webhookUrl = options.webhookUrl ?? null;
  }

  /** The body of the `POST /admin/channels` request that connects this account. */
  get channelInput(): ChannelInput & { type: ProviderType; name: string } {
    return { type: this.type, name: this.name, ...this.provider.getChannelInput(this) };
  }

  get sendCalls(): RecordedCall[] {
    return this.calls.filter((call) => call.operation === 'send');
  }

  createCustomer(options: CustomerOptions = {}): SimulatedCustomer {
    const customer = new SimulatedCustomer(this, options);
    this.customers.push(customer);
    return customer;
  }

  findCustomer(customerId: string): SimulatedCustomer | undefined {
    return this.customers.find((customer) => customer.id === customerId);
  }

  failNextSend(fault: Fault = { type: 'reject', reason: 'recipient_unavailable' }): void {
    this.faults.push(fault);
  }

  /** Signs `payload` and posts it to `webhookUrl`. Rejects unless the response has a 2xx status. */
  async sendWebhook(payload: object): Promise<void> {
    if (this.webhookUrl === null || !isLocalUrl(this.state, this.webhookUrl)) {
      throw new Error(`Account externalId=${this.externalId} has no local webhookUrl`);
    }

    const { body, headers } = this.provider.signWebhook(this, payload);
    const response = await fetch(this.webhookUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
    });
    const responseText = await response.text();
    if (!response.ok) {
      throw new Error(`Webhook was refused: status=${response.status}, body=${responseText}`);
    }
  }
}
