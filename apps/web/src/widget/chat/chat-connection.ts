import type { VisitorServerFrame } from '@inbox/domain';
import { getApiError } from '../../api/api-error';
import type { WidgetStorage } from '../widget-storage';
import { mergeMessages, replaceHistory, selectLastReplySequence } from './chat-state';
import type { ChatStore } from './chat-store';
import type { VisitorApi } from './visitor-api';
import { connectVisitorSocket, type VisitorSocket } from './visitor-socket';

/** Staff repeat their typing frame every five seconds. */
const STAFF_TYPING_TIMEOUT_MS = 12_000;

/** Keeps the store's messages equal to the server's. */
export class ChatConnection {
  private session: { visitorToken: string; socket: VisitorSocket } | null = null;
  private staffTypingTimer: number | undefined;

  constructor(
    private readonly serverUrl: string,
    private readonly api: VisitorApi,
    private readonly storage: WidgetStorage,
    private readonly store: ChatStore,
  ) {}

  /** Has no effect for a visitor who has never written. */
  connect(): void {
    const visitorToken = this.storage.getItem('visitorToken');
    if (this.session !== null) {
      this.session.socket.reconnect();
    } else if (visitorToken !== null) {
      this.openSession(visitorToken);
    }
  }

  /** Starts a session at the first message, so that browsing a website stores nothing on the server. */
  async getVisitorToken(): Promise<string> {
    if (this.session !== null) {
      return this.session.visitorToken;
    }
    const visitorToken = this.storage.getItem('visitorToken') ?? (await this.api.createSession()).visitorToken;
    this.storage.setItem('visitorToken', visitorToken);
    this.openSession(visitorToken);
    return visitorToken;
  }

  async loadOlderMessages(): Promise<void> {
    const cursor = this.store.getState().nextCursor ?? undefined;
    try {
      const { items, nextCursor } = await this.api.fetchHistory(await this.getVisitorToken(), cursor);
      this.store.updateState({ ...mergeMessages(this.store.getState(), items), nextCursor, connection: 'online' });
    } catch (error) {
      this.handleRequestError(error);
    }
  }

  markRepliesRead(): void {
    this.store.updateState({ lastReadSequence: selectLastReplySequence(this.store.getState()) });
    this.sendReceipt();
  }

  sendTyping(isTyping: boolean): void {
    this.session?.socket.sendFrame({ type: 'typing', isTyping });
  }

  handleRequestError(error: unknown): void {
    switch (getApiError(error)?.code) {
      case 'invalid_access_token':
        this.discardSession();
        return;
      case 'channel_inactive':
      case 'origin_not_allowed':
        this.store.updateState({ connection: 'unavailable' });
        return;
      default:
        this.store.updateState({ connection: 'offline' });
    }
  }

  private openSession(visitorToken: string): void {
    const socket = connectVisitorSocket(this.serverUrl, visitorToken, {
      onFrame: (frame) => this.handleFrame(frame),
      // The request tells why the socket closed, and polls for replies on a network that blocks WebSockets.
      onDisconnect: () => void this.refreshHistory(),
    });
    this.session = { visitorToken, socket };
  }

  private discardSession(): void {
    this.session?.socket.close();
    this.session = null;
    this.storage.setItem('visitorToken', '');
    const emptyHistory = { messages: [], nextCursor: null, staffReadSequence: 0, lastReadSequence: 0 };
    this.store.updateState({ ...emptyHistory, connection: 'online' });
  }

  private handleFrame(frame: VisitorServerFrame): void {
    switch (frame.type) {
      case 'subscribed':
        void this.refreshHistory();
        return;
      case 'message.updated':
        this.store.updateState(mergeMessages(this.store.getState(), [frame.payload]));
        if (frame.payload.sender !== 'visitor') {
          this.setStaffTyping(false);
          this.sendReceipt();
        }
        return;
      case 'readState.updated':
        this.store.updateState(frame.payload);
        return;
      case 'typing.updated':
        this.setStaffTyping(frame.payload.isTyping);
        return;
      case 'pong':
        return;
    }
  }

  private async refreshHistory(): Promise<void> {
    const staleMessages = this.store.getState().messages;
    try {
      const history = await this.api.fetchHistory(await this.getVisitorToken());
      this.store.updateState({
        ...replaceHistory(this.store.getState(), history, staleMessages),
        connection: 'online',
      });
      this.sendReceipt();
    } catch (error) {
      this.handleRequestError(error);
    }
  }

  /** The server ignores a receipt that changes nothing. */
  private sendReceipt(): void {
    const state = this.store.getState();
    const sequence = selectLastReplySequence(state);
    const status = state.lastReadSequence >= sequence ? 'read' : 'delivered';
    this.session?.socket.sendFrame({ type: 'receipt', status, sequence });
  }

  private setStaffTyping(isStaffTyping: boolean): void {
    clearTimeout(this.staffTypingTimer);
    this.store.updateState({ isStaffTyping });
    if (isStaffTyping) {
      this.staffTypingTimer = window.setTimeout(() => this.setStaffTyping(false), STAFF_TYPING_TIMEOUT_MS);
    }
  }
}
