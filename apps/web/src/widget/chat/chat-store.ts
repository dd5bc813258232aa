import type { WidgetStorage } from '../widget-storage';
import type { ChatState, OutboxEntry } from './chat-state';

export interface ChatStore {
  getState: () => ChatState;
  updateState: (changes: Partial<ChatState>) => void;
  subscribe: (listener: () => void) => () => void;
}

/** Persists the read position and unsent text. A file cannot be stored, so it is lost with the page. */
export function createChatStore(storage: WidgetStorage): ChatStore {
  const listeners = new Set<() => void>();
  let state: ChatState = {
    messages: [],
    outbox: JSON.parse(storage.getItem('outbox') ?? '[]') as OutboxEntry[],
    nextCursor: null,
    staffReadSequence: 0,
    lastReadSequence: Number(storage.getItem('lastReadSequence')),
    connection: storage.getItem('visitorToken') === null ? 'online' : 'loading',
    isStaffTyping: false,
  };

  /** Writes only what has changed, so that an idle tab does not overwrite the values of an active one. */
  function persistChanges(previousState: ChatState): void {
    if (serializeOutbox(state) !== serializeOutbox(previousState)) {
      storage.setItem('outbox', serializeOutbox(state));
    }
    if (state.lastReadSequence !== previousState.lastReadSequence) {
      storage.setItem('lastReadSequence', String(state.lastReadSequence));
    }
  }

  return {
    getState: () => state,
    updateState(changes) {
      const previousState = state;
      state = { ...state, ...changes };
      persistChanges(previousState);
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function serializeOutbox({ outbox }: ChatState): string {
  return JSON.stringify(outbox.filter(({ content }) => content.kind === 'text'));
}
