import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { range } from 'es-toolkit/math';
import { EXCHANGE_LENGTH } from './fault-plan';

/** One customer and the agent who answers them, with a record of everything that the server has acknowledged. */
export class Thread {
  /** In the order in which the webhooks were acknowledged. */
  inboundMessages = [];
  replyTexts = [];
  conversationId = null;
  /** In the past, because the server replaces a timestamp that is in the future. */
  startedAt = subHours(new Date().setMilliseconds(0), 1);

  constructor(cluster, customer, agent) {
    this.cluster = cluster;
    this.customer = customer;
    this.agent = agent;
  }

  get messageCount() {
    return this.inboundMessages.length + this.replyTexts.length;
  }

  /** Sends the customer's next messages in `webhookOrder`, while the agent sends as many replies. */
  async exchangeMessages(webhookOrder) {
    const [firstIndex, ...laterIndexes] = webhookOrder.map((offset) => this.inboundMessages.length + offset);
    await this.sendInboundMessages([firstIndex]);
    this.conversationId ??= await this.findConversationId();
    await Promise.all([this.sendInboundMessages(laterIndexes), this.sendReplies()]);
  }

  /** Returns the stored history, oldest first. */
  async fetchMessages() {
    const messages = [];
    let cursorQuery = '';
    do {
      const path = `/conversations/${this.conversationId}/messages?limit=100${cursorQuery}`;
      const { items, nextCursor } = await this.cluster.getJson(this.agent, path);
      messages.push(...items);
      cursorQuery = nextCursor && `&cursor=${nextCursor}`;
    } while (cursorQuery !== null);
    return messages.toReversed();
  }

  async sendInboundMessages(messageIndexes) {
    for (const messageIndex of messageIndexes) {
      const body = `Message ${messageIndex} from ${this.customer.id}`;
      const sentAt = addSeconds(this.startedAt, messageIndex);
      await this.customer.sendText(body, { sentAt });
      this.inboundMessages.push({ body, providerTimestamp: sentAt.toISOString() });
    }
  }

  async sendReplies() {
    const { conversationId, replyTexts } = this;
    const headers = { ...this.agent.headers, 'Content-Type': 'application/json' };
    const texts = range(EXCHANGE_LENGTH).map((offset) => `Reply ${replyTexts.length + offset} to ${this.customer.id}`);
    for (const text of texts) {
      const body = JSON.stringify({ conversationId, clientId: randomUUID(), kind: 'text', body: text });
      await this.cluster.sendRequest('/messages', { method: 'POST', headers, body });
      replyTexts.push(text);
    }
  }

  async findConversationId() {
    const { items } = await this.cluster.getJson(this.agent, `/messages?search=${this.customer.id}`);
    return items[0].conversation.id;
  }
}
