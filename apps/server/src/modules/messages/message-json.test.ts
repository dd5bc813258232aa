import { messageSchema } from '@inbox/domain';
import { describe, expect, it } from 'vitest';
import { createJpegFile, uploadFile } from '../../../test/media-fixtures';
import { setUpMessagingServer } from '../../../test/messaging-server';

const { server, createThread, createThreadWithTexts } = await setUpMessagingServer();

async function createImageReply() {
  const { agent, getMessages, getMessage, deliverMessage } = await createThread();
  const [quotedMessage] = await getMessages();
  const { body: media } = await uploadFile(server, agent, await createJpegFile());
  const { id } = await deliverMessage({ kind: 'image', mediaId: media.id, replyToId: quotedMessage.id });
  return { quotedMessage, media, reply: await getMessage(id) };
}

describe('an item of GET /conversations/:id/messages', () => {
  it.each(['quotedMessage', 'reply'])('has exactly the fields of messageSchema for the %s', async (messageName) => {
    const message = (await createImageReply())[messageName];

    expect(message).toEqual(messageSchema.parse(message));
  });

  it('includes its attachment', async () => {
    const { reply, media } = await createImageReply();

    expect(reply).toMatchObject({ mediaId: media.id, attachments: [media] });
  });

  it('includes the message that it quotes', async () => {
    const { reply, quotedMessage } = await createImageReply();

    expect(reply.replyTo).toMatchObject({ id: quotedMessage.id, senderType: 'customer', kind: 'text', body: 'Hello' });
  });

  it.each(['"},{"id":null}]', 'C:\\new\\u0041', 'line\nbreak\ttab\u0007', 'مرحبا 👩‍👩‍👧 \u2028 end'])(
    'keeps the text %j',
    async (text) => {
      const { getMessages } = await createThreadWithTexts([text]);

      expect((await getMessages()).at(-1).body).toBe(text);
    },
  );
});
