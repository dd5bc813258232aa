import { MAX_VISITOR_UPLOAD_BYTES, type ErrorCode, type VisitorMessage, type VisitorProfile } from '@inbox/domain';
import { v4 as generateUuid } from 'uuid';
import { getApiError } from '../../api/api-error';
import type { ChatConnection } from './chat-connection';
import { mergeMessages, type OutboxContent, type OutboxEntry, type SendFailure } from './chat-state';
import type { ChatStore } from './chat-store';
import type { VisitorApi } from './visitor-api';

const RETRY_DELAY_MS = 3000;
const RETRYABLE_ERROR_CODES: ErrorCode[] = ['invalid_access_token', 'internal_error', 'service_unavailable'];

const failuresByErrorCode: Partial<Record<ErrorCode, SendFailure>> = {
  file_too_large: 'file_too_large',
  payload_too_large: 'file_too_large',
  file_type_not_supported: 'file_not_supported',
  rate_limited: 'rate_limited',
};

function findSizeFailure(sizeBytes: number): SendFailure | null {
  if (sizeBytes === 0) {
    return 'file_empty';
  }
  return sizeBytes > MAX_VISITOR_UPLOAD_BYTES ? 'file_too_large' : null;
}

/** Sends the visitor's messages in order. A network error keeps an entry queued, and a refusal marks it as failed. */
export class ChatOutbox {
  private isFlushing = false;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly api: VisitorApi,
    private readonly connection: ChatConnection,
    private readonly store: ChatStore,
  ) {}

  enqueueMessage(content: OutboxContent, profile?: VisitorProfile): void {
    // `crypto.randomUUID` is missing on a website without HTTPS.
    const entry: OutboxEntry = { clientId: generateUuid(), content, profile, failure: null };
    if (content.kind === 'file') {
      entry.failure = findSizeFailure(content.file.size);
    }
    this.store.updateState({ outbox: [...this.store.getState().outbox, entry] });
    void this.flushEntries();
  }

  resendEntry(clientId: string): void {
    this.setFailure(clientId, null);
    void this.flushEntries();
  }

  removeEntry(clientId: string): void {
    this.store.updateState({ outbox: this.store.getState().outbox.filter((entry) => entry.clientId !== clientId) });
  }

  async flushEntries(): Promise<void> {
    if (this.isFlushing) {
      return;
    }
    this.isFlushing = true;
    clearTimeout(this.retryTimer);
    try {
      for (let entry = this.findQueuedEntry(); entry !== undefined; entry = this.findQueuedEntry()) {
        await this.sendEntry(entry);
      }
    } catch (error) {
      this.connection.handleRequestError(error);
      this.retryTimer = setTimeout(() => void this.flushEntries(), RETRY_DELAY_MS);
    }
    this.isFlushing = false;
  }

  private findQueuedEntry(): OutboxEntry | undefined {
    return this.store.getState().outbox.find(({ failure }) => failure === null);
  }

  /** Throws only an error that a retry can fix. */
  private async sendEntry(entry: OutboxEntry): Promise<void> {
    try {
      const message = await this.postMessage(entry);
      this.store.updateState({ ...mergeMessages(this.store.getState(), [message]), connection: 'online' });
    } catch (error) {
      const errorCode = getApiError(error)?.code;
      if (errorCode === undefined || RETRYABLE_ERROR_CODES.includes(errorCode)) {
        throw error;
      }
      this.setFailure(entry.clientId, failuresByErrorCode[errorCode] ?? 'rejected');
    }
  }

  private async postMessage({ clientId, content, profile }: OutboxEntry): Promise<VisitorMessage> {
    const visitorToken = await this.connection.getVisitorToken();
    const fields = content.kind === 'text' ? content : await this.api.uploadFile(visitorToken, content.file);
    return this.api.sendMessage(visitorToken, { ...fields, clientId, profile });
  }

  private setFailure(clientId: string, failure: SendFailure | null): void {
    const { outbox } = this.store.getState();
    this.store.updateState({
      outbox: outbox.map((entry) => (entry.clientId === clientId ? { ...entry, failure } : entry)),
    });
  }
}
