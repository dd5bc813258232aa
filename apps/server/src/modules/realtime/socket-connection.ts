import { socketCloseCodes } from '@inbox/domain';
import type { WebSocket } from '@fastify/websocket';
import type { z } from 'zod';
import { ApiError } from '../../http/api-errors';
import type { Logger } from '../../logger';

const HEARTBEAT_INTERVAL_MS = 30_000;
const FIRST_FRAME_TIMEOUT_MS = 10_000;
const MAX_FRAMES_PER_HEARTBEAT = 300;
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

const closeCodesByHttpStatus: Partial<Record<number, number>> = {
  400: socketCloseCodes.invalidFrame,
  401: socketCloseCodes.invalidAccessToken,
  404: socketCloseCodes.workspaceNotFound,
};

type WritableSocket = Pick<WebSocket, 'bufferedAmount' | 'send' | 'terminate'>;

interface FrameHandlers<Frame> {
  frameSchema: z.ZodType<Frame>;
  /** Receives frames one at a time, in order. An error closes the socket. */
  onFrame: (frame: Frame) => Promise<void>;
  /** Runs after the last `onFrame` call has settled. */
  onClose: () => Promise<void>;
}

/** Parses the frames of `socket`. Closes it when its peer sends no first frame, is unreachable or exceeds the frame rate. */
export function receiveFrames<Frame>(
  socket: WebSocket,
  logger: Logger,
  { frameSchema, onFrame, onClose }: FrameHandlers<Frame>,
): void {
  let frameCount = 0;
  let isAwaitingPong = false;
  let lastTask = Promise.resolve();

  const firstFrameTimer = setTimeout(() => socket.close(socketCloseCodes.invalidFrame), FIRST_FRAME_TIMEOUT_MS);
  const heartbeatTimer = setInterval(() => {
    if (isAwaitingPong) {
      socket.terminate();
      return;
    }
    frameCount = 0;
    isAwaitingPong = true;
    socket.ping();
  }, HEARTBEAT_INTERVAL_MS);

  function enqueueTask(task: () => Promise<void>): void {
    lastTask = lastTask.then(task).catch((error: unknown) => {
      const closeCode = error instanceof ApiError ? closeCodesByHttpStatus[error.statusCode] : undefined;
      if (closeCode === undefined) {
        logger.warn({ error }, 'WebSocket handler failed');
      }
      socket.close(closeCode ?? socketCloseCodes.serviceRestart);
    });
  }

  socket.on('pong', () => {
    isAwaitingPong = false;
  });
  socket.on('message', (data: Buffer) => {
    clearTimeout(firstFrameTimer);
    frameCount += 1;
    const frame = parseFrame(data, frameSchema);
    if (frame === undefined || frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      socket.close(socketCloseCodes.invalidFrame);
    } else if (socket.readyState === socket.OPEN) {
      enqueueTask(() => onFrame(frame));
    }
  });
  socket.on('close', () => {
    clearTimeout(firstFrameTimer);
    clearInterval(heartbeatTimer);
    enqueueTask(onClose);
  });
}

export function sendFrame(socket: WritableSocket, frame: object): void {
  sendEncodedFrame(socket, encodeFrame(frame));
}

export function encodeFrame(frame: object): Buffer {
  return Buffer.from(JSON.stringify(frame));
}

/** Disconnects a client that reads too slowly, so that it cannot exhaust memory. It refetches when it reconnects. */
export function sendEncodedFrame(socket: WritableSocket, encodedFrame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
    return;
  }
  socket.send(encodedFrame, { binary: false });
}

function parseFrame<Frame>(data: Buffer, frameSchema: z.ZodType<Frame>): Frame | undefined {
  try {
    return frameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}
