import { randomUUID } from 'node:crypto';
import { expect } from './fixtures';

async function listItems(member, path) {
  return (await member.get(path)).body.items;
}

/** Returns an assertion that requests the list at `path` until it passes. */
export function pollItems(member, path) {
  return expect.poll(() => listItems(member, path));
}

/** Waits for the only conversation that `member` sees. `sendReply` writes in it as `member`. */
export async function waitForConversation(member) {
  await pollItems(member, '/conversations').toHaveLength(1);
  const [conversation] = await listItems(member, '/conversations');
  const conversationId = conversation.id;
  return {
    ...conversation,
    listMessages: () => listItems(member, `/conversations/${conversationId}/messages`),
    sendReply: (body, fields = {}) =>
      member.post('/messages', { conversationId, clientId: randomUUID(), kind: 'text', body, ...fields }),
  };
}
