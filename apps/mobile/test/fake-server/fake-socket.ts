import type { ClientFrame, ServerFrame } from '@inbox/domain';

/** The client's end of a WebSocket. Its `receiveFrame` and `closeFromServer` methods act as the server's end. */
export class FakeSocket {
  onopen = null;
  onmessage = null;
  onclose = null;
  sentFrames: ClientFrame[] = [];
  isClosed = false;
  /** A stalled socket delivers nothing and reports no close. */
  isStalled = false;
  workspaceId: string | null = null;

  constructor(private readonly handleFrame: (frame: ClientFrame, socket: FakeSocket) => void) {
    void Promise.resolve().then(() => this.onopen?.());
  }

  send(data: string) {
    const frame = JSON.parse(data);
    this.sentFrames.push(frame);
    void Promise.resolve().then(() => this.handleFrame(frame, this));
  }

  close() {
    this.isClosed = true;
  }

  receiveFrame(frame: ServerFrame) {
    if (!this.isClosed && !this.isStalled) {
      this.onmessage?.({ data: JSON.stringify(frame) });
    }
  }

  closeFromServer(code = 1006) {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
