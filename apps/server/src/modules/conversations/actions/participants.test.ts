import { describe, expect, it } from 'vitest';
import { createErrorResponse, setUpMessagingServer } from '../../../../test/messaging-server';

const { createThread } = await setUpMessagingServer();

describe('participants', () => {
  async function createThreadWithParticipant() {
    const thread = await createThread();
    const participantId = (await thread.agent.post('/contacts', { name: 'Noura Saleh' })).body.id;
    const participantPath = `${thread.path}/participants/${participantId}`;
    await thread.agent.put(participantPath);
    return { ...thread, participantId, participantPath };
  }

  it('appear on the conversation', async () => {
    const { getConversation, participantId } = await createThreadWithParticipant();

    expect(await getConversation()).toMatchObject({ participants: [{ id: participantId, name: 'Noura Saleh' }] });
  });

  it('have the conversation on their own contact card', async () => {
    const { agent, conversationId, participantId } = await createThreadWithParticipant();

    const response = await agent.get(`/conversations?contactId=${participantId}`);

    expect(response.body.items).toMatchObject([{ id: conversationId }]);
  });

  it('are announced once when added twice', async () => {
    const { agent, participantPath, getSystemEvents } = await createThreadWithParticipant();

    await agent.put(participantPath);

    expect(await getSystemEvents()).toEqual([{ type: 'participant_added', contactName: 'Noura Saleh' }]);
  });

  it('can be removed', async () => {
    const { agent, participantPath } = await createThreadWithParticipant();

    const response = await agent.delete(participantPath);

    expect(response.body.participants).toEqual([]);
  });

  it('exclude the customer', async () => {
    const { agent, path, contactId } = await createThread();

    const response = await agent.put(`${path}/participants/${contactId}`);

    expect(response).toMatchObject(createErrorResponse(400, 'invalid_request'));
  });

  it('exclude a contact of another workspace', async () => {
    const { agent, path } = await createThread();
    const otherThread = await createThread();

    const response = await agent.put(`${path}/participants/${otherThread.contactId}`);

    expect(response).toMatchObject(createErrorResponse(404, 'not_found'));
  });
});
