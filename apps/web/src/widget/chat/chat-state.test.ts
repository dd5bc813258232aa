import { describe, expect, it } from 'vitest';
import { mergeMessages, replaceHistory, selectUnreadCount } from './chat-state';

const emptyState = { messages: [], outbox: [], staffReadSequence: 0, lastReadSequence: 0 };
const emptyHistory = { items: [], nextCursor: null, staffReadSequence: 0 };

function createMessage(sequence, fields = {}) {
  return { id: `message-${sequence}`, clientId: null, sender: 'staff', version: 1, sequence, ...fields };
}

describe('mergeMessages', () => {
  it('keeps the higher version', () => {
    const editedMessage = createMessage(1, { version: 2 });

    const { messages } = mergeMessages({ ...emptyState, messages: [editedMessage] }, [createMessage(1)]);

    expect(messages).toEqual([editedMessage]);
  });

  it('orders messages by sequence', () => {
    const { messages } = mergeMessages(emptyState, [createMessage(5), createMessage(2)]);

    expect(messages.map(({ sequence }) => sequence)).toEqual([2, 5]);
  });

  it('removes the outbox entry of a stored message', () => {
    const state = { ...emptyState, outbox: [{ clientId: 'stored' }, { clientId: 'queued' }] };

    expect(mergeMessages(state, [createMessage(1, { clientId: 'stored' })]).outbox).toEqual([{ clientId: 'queued' }]);
  });
});

describe('replaceHistory', () => {
  const state = { ...emptyState, messages: [createMessage(9)], lastReadSequence: 9 };

  it('keeps a message that arrived during the request', () => {
    expect(replaceHistory(state, emptyHistory, []).messages).toEqual(state.messages);
  });

  it('resets a conversation that was deleted', () => {
    expect(replaceHistory(state, emptyHistory, state.messages)).toMatchObject({ messages: [], lastReadSequence: 0 });
  });
});

it('counts the replies after the read position as unread', () => {
  const messages = [createMessage(1), createMessage(2, { sender: 'visitor' }), createMessage(3, { sender: 'bot' })];

  expect(selectUnreadCount({ messages, lastReadSequence: 1 })).toBe(1);
});
