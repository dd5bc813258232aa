import { useRef } from 'react';
import { useChat } from './chat-context';

const TYPING_FRAME_INTERVAL_MS = 3000;
const TYPING_IDLE_TIMEOUT_MS = 5000;

/** Returns a function to call at every change of the draft. It throttles the frames that staff receive. */
export function useTypingSignal(): (isTyping: boolean) => void {
  const { connection } = useChat();
  const lastFrameAtMs = useRef(0);
  const idleTimer = useRef<number>(undefined);

  return function signalTyping(isTyping) {
    clearTimeout(idleTimer.current);
    if (!isTyping) {
      lastFrameAtMs.current = 0;
      connection.sendTyping(false);
      return;
    }
    idleTimer.current = window.setTimeout(() => signalTyping(false), TYPING_IDLE_TIMEOUT_MS);
    if (Date.now() - lastFrameAtMs.current >= TYPING_FRAME_INTERVAL_MS) {
      lastFrameAtMs.current = Date.now();
      connection.sendTyping(true);
    }
  };
}
