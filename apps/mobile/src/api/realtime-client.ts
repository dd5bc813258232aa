import type { ClientFrame, ServerFrame } from '@inbox/domain';
import { getBackoffDelayMs } from './backoff';
import type { Session } from './token-storage';

const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;

type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;
export type SocketFactory = (url: string) => Socket;

interface RealtimeSubscription {
  /** Its tokens change on refresh, so each socket reads the access token when it opens. */
  session: Session;
  workspaceId: string;
  onFrame: (frame: ServerFrame) => void;
  /** `closeCode` is null when the client ended the connection. */
  onDisconnect: (closeCode: number | null) => void;
}

/** Keeps one WebSocket subscribed to a workspace, and replaces it when it closes or stops responding. */
export class RealtimeClient {
  private subscription: RealtimeSubscription | null = null;
  private socket: Socket | null = null;
  private isSubscribed = false;
  private retryCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private responseTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly createSocket: SocketFactory) {}

  connect(subscription: RealtimeSubscription): void {
    this.disconnect();
    this.subscription = subscription;
    this.retryCount = 0;
    this.openSocket(subscription);
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.closeSocket(null);
    this.subscription = null;
  }

  /** Discards the frame while there is no subscribed socket. */
  sendFrame(frame: ClientFrame): void {
    if (this.isSubscribed) {
      this.socket?.send(JSON.stringify(frame));
    }
  }

  sendHeartbeat(): void {
    if (this.isSubscribed) {
      this.startResponseTimer();
      this.sendFrame({ type: 'ping' });
    }
  }

  private openSocket({ session, workspaceId }: RealtimeSubscription): void {
    const socket = this.createSocket(`${session.serverUrl.replace(/^http/, 'ws')}/ws`);
    this.socket = socket;
    this.startResponseTimer();

    socket.onopen = () => {
      const frame: ClientFrame = { type: 'subscribe', channel: `ws:${workspaceId}`, accessToken: session.accessToken };
      socket.send(JSON.stringify(frame));
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => this.handleFrame(JSON.parse(data) as ServerFrame);
    socket.onclose = ({ code }) => this.scheduleReconnect(code);
  }

  private handleFrame(frame: ServerFrame): void {
    this.clearResponseTimer();
    if (frame.type === 'subscribed') {
      this.isSubscribed = true;
      this.retryCount = 0;
      this.heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    }
    this.subscription?.onFrame(frame);
  }

  /** A mobile network can drop a connection without a close event, so a response timeout counts as a disconnect. */
  private startResponseTimer(): void {
    this.responseTimer ??= setTimeout(() => this.scheduleReconnect(null), RESPONSE_TIMEOUT_MS);
  }

  private clearResponseTimer(): void {
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }

  private scheduleReconnect(closeCode: number | null): void {
    const { subscription } = this;
    if (subscription) {
      this.reconnectTimer = setTimeout(() => this.openSocket(subscription), getBackoffDelayMs(this.retryCount));
      this.retryCount += 1;
    }
    this.closeSocket(closeCode);
  }

  private closeSocket(closeCode: number | null): void {
    const { socket } = this;
    if (!socket) {
      return;
    }
    clearInterval(this.heartbeatTimer);
    this.clearResponseTimer();
    this.socket = null;
    this.isSubscribed = false;

    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    this.subscription?.onDisconnect(closeCode);
  }
}
