import type { VisitorClientFrame, VisitorServerFrame } from '@inbox/domain';
import ReconnectingWebSocket from 'partysocket/ws';

const HEARTBEAT_INTERVAL_MS = 15_000;
const MIN_RECONNECT_DELAY_MS = 1000;

export interface VisitorSocket {
  /** Discards `frame` while disconnected. */
  sendFrame: (frame: VisitorClientFrame) => void;
  reconnect: () => void;
  close: () => void;
}

interface SocketHandlers {
  onFrame: (frame: VisitorServerFrame) => void;
  onDisconnect: () => void;
}

export function connectVisitorSocket(
  serverUrl: string,
  visitorToken: string,
  { onFrame, onDisconnect }: SocketHandlers,
): VisitorSocket {
  const socketUrl = `${serverUrl.replace(/^http/, 'ws')}/webchat/ws`;
  const options = { minReconnectionDelay: MIN_RECONNECT_DELAY_MS, maxEnqueuedMessages: 0 };
  const socket = new ReconnectingWebSocket(socketUrl, [], options);
  let isAwaitingPong = false;

  function sendFrame(frame: VisitorClientFrame): void {
    socket.send(JSON.stringify(frame));
  }

  // A connection can stall without a close event.
  const heartbeatTimer = setInterval(() => {
    if (isAwaitingPong) {
      socket.reconnect();
    }
    isAwaitingPong = true;
    sendFrame({ type: 'ping' });
  }, HEARTBEAT_INTERVAL_MS);

  socket.onopen = () => sendFrame({ type: 'subscribe', visitorToken });
  socket.onclose = onDisconnect;
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    isAwaitingPong = false;
    onFrame(JSON.parse(data) as VisitorServerFrame);
  };

  return {
    sendFrame,
    reconnect: () => socket.reconnect(),
    close: () => {
      clearInterval(heartbeatTimer);
      socket.onclose = null;
      socket.close();
    },
  };
}
