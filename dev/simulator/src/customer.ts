import type { SimulatedAccount } from './account';
import { createSampleFile, isMediaContent } from './media/sample-files';
import { generateDigits } from './random-ids';
import type { CustomerContent, CustomerOptions, DeliveryStatus, SendOptions } from './schemas';
import type { ThreadMessage, ThreadMessageContent } from './thread-message';

const MILLISECONDS_PER_HOUR = 3_600_000;

/** A person who writes to one account, with the thread that their phone shows. */
export class SimulatedCustomer {
  readonly id: string;
  readonly name: string;
  readonly phone: string | null;
  readonly username: string | undefined;
  readonly messages: ThreadMessage[] = [];
  lastMessageAt: Date | null;

  constructor(
    readonly account: SimulatedAccount,
    options: CustomerOptions,
  ) {
    this.id = options.id ?? account.provider.generateCustomerId();
    this.name = options.name ?? 'Layla Haddad';
    this.phone = options.phone === undefined ? `96650${generateDigits(7)}` : options.phone;
    this.username = options.username;
    this.lastMessageAt = options.lastMessageAt ?? null;
  }

  get receivedMessages(): ThreadMessage[] {
    return this.messages.filter((message) => message.sender === 'business');
  }

  get receivedTexts(): (string | undefined)[] {
    return this.receivedMessages.map((message) => message.text);
  }

  findMessage(messageId: string): ThreadMessage | undefined {
    return this.messages.find((message) => message.id === messageId);
  }

  hasWrittenWithin(hourCount: number): boolean {
    const windowStartMs = this.account.state.clock.now().getTime() - hourCount * MILLISECONDS_PER_HOUR;
    return this.lastMessageAt !== null && this.lastMessageAt.getTime() > windowStartMs;
  }

  /** Does not add the message to the thread. */
  createMessage(sender: ThreadMessage['sender'], content: ThreadMessageContent): ThreadMessage {
    const { provider, state } = this.account;
    return { ...content, id: content.id ?? provider.generateMessageId(), sender, sentAt: state.clock.now() };
  }

  sendText(text: string, options: SendOptions = {}): Promise<ThreadMessage> {
    return this.sendMessage({ kind: 'text', text }, options);
  }

  /** Resolves when the server has acknowledged the webhook. A media kind without `file` sends a sample file. */
  async sendMessage(content: CustomerContent, options: SendOptions = {}): Promise<ThreadMessage> {
    const { provider, state } = this.account;
    if (!provider.contentKinds.includes(content.kind)) {
      throw new Error(`Provider type=${this.account.type} has no message of kind=${content.kind}`);
    }

    const message: ThreadMessage = {
      id: options.messageId ?? provider.generateMessageId(),
      sender: 'customer',
      sentAt: options.sentAt ?? state.clock.now(),
      kind: content.kind,
      text: 'text' in content ? content.text : undefined,
      file: isMediaContent(content) ? (content.file ?? (await createSampleFile(content.kind))) : undefined,
      quotedMessageId: options.quotedMessageId,
    };
    if ('targetMessageId' in content) {
      this.applyChange(content);
    } else {
      this.addOwnMessage(message);
    }
    await this.account.sendWebhook(provider.createMessagePayload(this, message, content));
    return message;
  }

  /** Taps the newest button that shows `text`. */
  tapButton(text: string): Promise<ThreadMessage> {
    for (const message of this.receivedMessages.toReversed()) {
      const button = message.buttons?.find((candidate) => candidate.text === text);
      if (button) {
        return this.sendMessage({ kind: 'button_reply', ...button }, { quotedMessageId: message.id });
      }
    }
    throw new Error(`No received message has a button with text=${text}`);
  }

  /** Does nothing where the provider does not report `status`. `errorCode` is the provider's code for `failed`. */
  async sendStatus(message: ThreadMessage, status: DeliveryStatus, errorCode?: number): Promise<void> {
    const payload = this.account.provider.createStatusPayload?.(this, message, status, errorCode);
    if (payload) {
      await this.account.sendWebhook(payload);
    }
  }

  /** Receives a reply that staff wrote in the provider's own app, which reaches the server as an echo. */
  async receiveExternalReply(text: string): Promise<ThreadMessage> {
    const message = this.createMessage('business', { kind: 'text', text });
    const payload = this.account.provider.createEchoPayload?.(this, message);
    if (!payload) {
      throw new Error(`Provider type=${this.account.type} sends no echoes`);
    }
    this.messages.push(message);
    await this.account.sendWebhook(payload);
    return message;
  }

  private addOwnMessage(message: ThreadMessage): void {
    if (!this.findMessage(message.id)) {
      this.messages.push(message);
    }
    if (this.lastMessageAt === null || message.sentAt > this.lastMessageAt) {
      this.lastMessageAt = message.sentAt;
    }
  }

  private applyChange(change: Extract<CustomerContent, { targetMessageId: string }>): void {
    const targetMessage = this.findMessage(change.targetMessageId);
    if (targetMessage && change.kind === 'edit') {
      targetMessage.text = change.text;
    }
    if (targetMessage && change.kind === 'unsend') {
      this.messages.splice(this.messages.indexOf(targetMessage), 1);
    }
  }
}
