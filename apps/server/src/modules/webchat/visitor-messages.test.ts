import { randomUUID } from 'node:crypto';
import { BYTES_PER_MEGABYTE } from '@inbox/domain';
import { describe, expect, it } from 'vitest';
import { createDefaultFlow, createQuestionStep } from '../../../test/flow-fixtures';
import { ARABIC_FILE_NAME, createPdfFile, downloadFile, uploadFile } from '../../../test/media-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestVisitor, createWebchatConversation, createWebchatFixture } from '../../../test/visitor-fixtures';

const server = await setUpTestServer();

async function listBodies(visitor) {
  return (await visitor.listMessages()).map(({ body }) => body);
}

function markMessageFailed({ id }) {
  return server.database
    .updateTable('messages')
    .set({ status: 'failed', errorCode: 'cancelled' })
    .where('id', '=', id)
    .execute();
}

describe('a visitor’s message', () => {
  it('creates a contact from the profile', async () => {
    const { agent, visitor } = await createWebchatFixture(server);
    const profile = { name: 'ليلى حداد', email: 'layla@example.com' };

    await visitor.sendText('Hello', { profile });

    expect((await agent.get('/contacts')).body.items).toMatchObject([profile]);
  });

  it('never joins the contact that has the typed email', async () => {
    const { agent, visitor } = await createWebchatFixture(server);
    const { body: savedContact } = await agent.post('/contacts', { name: 'Layla', email: 'layla@example.com' });

    await visitor.sendText('Hello', { profile: { email: savedContact.email } });

    const [conversation] = (await agent.get('/conversations')).body.items;
    expect(conversation.contact.id).not.toBe(savedContact.id);
  });

  it('is stored once when its request is repeated in parallel', async () => {
    const { visitor } = await createWebchatFixture(server);
    const clientId = randomUUID();

    await Promise.all([visitor.sendText('Hello', { clientId }), visitor.sendText('Hello', { clientId })]);

    expect(await visitor.listMessages()).toMatchObject([{ clientId }]);
  });

  it('can have the clientId of another visitor’s message', async () => {
    const { channel, visitor } = await createWebchatFixture(server);
    const { clientId } = (await visitor.sendText('First')).body;
    const otherVisitor = await createTestVisitor(server, channel);

    expect((await otherVisitor.sendText('Second', { clientId })).body.body).toBe('Second');
  });

  it.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(4097)],
  ])('is refused when it is %s', async (_description, body) => {
    const { visitor } = await createWebchatFixture(server);

    expect((await visitor.sendText(body)).status).toBe(400);
  });
});

describe('a visitor’s attachment', () => {
  async function sendDocument(file) {
    const { visitor } = await createWebchatFixture(server);
    const { body: upload } = await visitor.uploadFile('document', file);
    return { visitor, upload, message: (await visitor.sendMessage(upload)).body };
  }

  it('keeps its Arabic file name', async () => {
    const { message } = await sendDocument(createPdfFile({ fileName: ARABIC_FILE_NAME }));

    expect(message.attachment.fileName).toBe(ARABIC_FILE_NAME);
  });

  it('downloads from its signed URL', async () => {
    const file = createPdfFile();
    const { message } = await sendDocument(file);

    expect((await downloadFile(message.attachment.url)).bytes).toEqual(file.bytes);
  });

  it('returns the stored message when its request is repeated', async () => {
    const { visitor, upload, message } = await sendDocument(createPdfFile());

    expect((await visitor.sendMessage({ ...upload, clientId: message.clientId })).body.id).toBe(message.id);
  });

  it('is refused above 16 MB', async () => {
    const { visitor } = await createWebchatFixture(server);

    const response = await visitor.uploadFile('document', createPdfFile({ sizeBytes: 17 * BYTES_PER_MEGABYTE }));

    expect(response.body.error.code).toBe('file_too_large');
  });

  it('cannot be a file that staff uploaded', async () => {
    const { agent, visitor } = await createWebchatFixture(server);
    const { body: media } = await uploadFile(server, agent, createPdfFile());

    const response = await visitor.sendMessage({ kind: 'document', mediaId: media.id });

    expect(response.body.error.code).toBe('media_unavailable');
  });
});

describe('a visitor’s history', () => {
  it('holds only the allowed fields of a reply', async () => {
    const { visitor, sendReply } = await createWebchatConversation(server);

    const { id, sequence, createdAt } = await sendReply('On its way');

    expect((await visitor.listMessages())[0]).toEqual({
      id,
      sequence,
      createdAt,
      clientId: null,
      sender: 'staff',
      senderName: 'Sara',
      body: 'On its way',
      choices: [],
      attachment: null,
      quote: null,
      isEdited: false,
      version: expect.any(Number),
    });
  });

  it('omits private notes', async () => {
    const { visitor, sendReply } = await createWebchatConversation(server);

    await sendReply('Difficult customer', { kind: 'note' });

    expect(await listBodies(visitor)).toEqual(['Where is my order?']);
  });

  it('omits system messages', async () => {
    const { agent, visitor, conversation } = await createWebchatConversation(server);

    await agent.patch(`/conversations/${conversation.id}`, { status: 'resolved' });

    expect(await listBodies(visitor)).toEqual(['Where is my order?']);
  });

  it('omits a failed reply even where it is quoted', async () => {
    const { visitor, sendReply } = await createWebchatConversation(server);
    const failedReply = await sendReply('Wrong price');
    await sendReply('Correction', { replyToId: failedReply.id });

    await markMessageFailed(failedReply);

    expect(await visitor.listMessages()).toMatchObject([{ body: 'Correction', quote: null }, { sender: 'visitor' }]);
  });

  it('omits the messages of other visitors', async () => {
    const { channel } = await createWebchatConversation(server);
    const otherVisitor = await createTestVisitor(server, channel);

    await otherVisitor.sendText('Hello');

    expect(await listBodies(otherVisitor)).toEqual(['Hello']);
  });

  it('shows the text that a reply quotes', async () => {
    const { visitor, conversation, sendReply } = await createWebchatConversation(server);

    await sendReply('On its way', { replyToId: conversation.lastMessage.id });

    expect((await visitor.listMessages())[0].quote).toEqual({ body: 'Where is my order?' });
  });

  it('lists the choices of a flow question', async () => {
    const { visitor, ...fixture } = await createWebchatFixture(server);
    await createDefaultFlow(fixture, [createQuestionStep('Which one?', ['Latest', 'Older'])]);

    await visitor.sendText('Hello');

    await expect
      .poll(async () => (await visitor.listMessages())[0])
      .toMatchObject({ sender: 'bot', choices: ['Latest', 'Older'] });
  });

  it('continues at nextCursor', async () => {
    const { visitor, sendReply } = await createWebchatConversation(server);
    await sendReply('On its way');
    const { nextCursor } = (await visitor.get('/webchat/messages?limit=1')).body;

    const response = await visitor.get(`/webchat/messages?limit=1&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ body: 'Where is my order?' }], nextCursor: null });
  });
});
