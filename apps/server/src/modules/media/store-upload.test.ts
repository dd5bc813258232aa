import { existsSync } from 'node:fs';
import { BYTES_PER_MEGABYTE } from '@inbox/domain';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import {
  ARABIC_FILE_NAME,
  createJpegFile,
  createPdfFile,
  sendMediaMessage,
  uploadFile,
} from '../../../test/media-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';

const server = await setUpTestServer();

async function createConversationFixture(type = 'webchat') {
  const workspace = await createTestWorkspace(server);
  const channel = await createTestChannel(server, workspace.workspaceId, { type });
  const { id: conversationId, contactId } = await createTestConversation(server, channel);
  return { ...workspace, conversationId, contactId };
}

describe('POST /media', () => {
  it('detects the type from the bytes', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await uploadFile(server, agent, { ...createPdfFile(), fileName: 'a.jpg', mime: 'image/jpeg' });

    expect(response).toMatchObject({
      status: 201,
      body: { kind: 'document', mime: 'application/pdf', sizeBytes: 1000 },
    });
  });

  it('reports the upright size of a rotated photo', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await uploadFile(
      server,
      agent,
      await createJpegFile({ width: 1600, height: 1200, orientation: 6 }),
    );

    expect(response.body).toMatchObject({ kind: 'image', width: 1200, height: 1600 });
  });

  it('reports the dominant color of a photo', async () => {
    const { agent } = await createTestWorkspace(server);

    const response = await uploadFile(server, agent, await createJpegFile());

    expect(response.body.placeholderColor).toBe('#a85818');
  });

  it.each([
    [ARABIC_FILE_NAME, ARABIC_FILE_NAME],
    ['../../invoice.pdf', 'invoice.pdf'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
    ['invoice', 'invoice.pdf'],
    ['..', 'document.pdf'],
  ])('stores the file name %j as %j', async (fileName, expectedFileName) => {
    const { agent } = await createTestWorkspace(server);

    const response = await uploadFile(server, agent, createPdfFile(), { fileName });

    expect(response.body.fileName).toBe(expectedFileName);
  });

  it.each([
    ['whatsapp', 'image', 5],
    ['whatsapp', 'video', 16],
    ['instagram', 'document', 25],
  ])('limits a %s %s to %i MB', async (channelType, kind, maxMegabytes) => {
    const { agent, conversationId } = await createConversationFixture(channelType);
    const maxBytes = maxMegabytes * BYTES_PER_MEGABYTE;

    const response = await uploadFile(server, agent, createPdfFile({ sizeBytes: maxBytes + 1 }), {
      conversationId,
      kind,
    });

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'file_too_large', details: { maxBytes } } } });
  });

  it('accepts a file of exactly the limit', async () => {
    const { agent, conversationId } = await createConversationFixture('instagram');
    const file = createPdfFile({ sizeBytes: 25 * BYTES_PER_MEGABYTE });

    const response = await uploadFile(server, agent, file, { conversationId });

    expect(response.status).toBe(201);
  });

  it.each([
    ['a text document on Instagram', 'document', 'Hello'],
    ['markup as an image', 'image', '<svg></svg>'],
    ['text as a voice message', 'voice', 'Hello'],
  ])('refuses %s', async (_description, kind, content) => {
    const { agent, conversationId } = await createConversationFixture('instagram');

    const response = await uploadFile(server, agent, { bytes: content, fileName: 'file' }, { conversationId, kind });

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'file_type_not_supported' } } });
  });

  it('refuses an empty file', async () => {
    const { agent, conversationId } = await createConversationFixture('whatsapp');

    const response = await uploadFile(
      server,
      agent,
      { bytes: '', fileName: 'invoice.pdf' },
      { conversationId, kind: 'document' },
    );

    expect(response).toMatchObject({ status: 400, body: { error: { code: 'file_empty' } } });
  });

  it.each([
    ['JSON', 'application/json', '{}'],
    ['no file', 'multipart/form-data; boundary=b', '--b--\r\n'],
    [
      'a truncated file',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\nHello',
    ],
  ])('refuses a body with %s', async (_description, contentType, body) => {
    const { agent } = await createTestWorkspace(server);
    const headers = { ...agent.headers, 'Content-Type': contentType };

    const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body });

    expect(response.status).toBe(400);
  });
});

describe('attaching an upload', () => {
  it('adds the media to the message', async () => {
    const { agent, conversationId } = await createConversationFixture();
    const { body: media } = await uploadFile(server, agent, await createJpegFile());

    const response = await sendMediaMessage(agent, conversationId, media);

    expect(response.body).toMatchObject({ mediaId: media.id, attachments: [media] });
  });

  it('applies the limits of the message’s channel', async () => {
    const { agent, conversationId } = await createConversationFixture('instagram');
    const { body: media } = await uploadFile(server, agent, { bytes: 'Hello', fileName: 'note.txt' });

    const response = await sendMediaMessage(agent, conversationId, media);

    expect(response.body.error.code).toBe('file_type_not_supported');
  });

  it('refuses the upload of a colleague', async () => {
    const { admin, agent, conversationId } = await createConversationFixture();
    const { body: media } = await uploadFile(server, admin, createPdfFile());

    const response = await sendMediaMessage(agent, conversationId, media);

    expect(response.body.error.code).toBe('media_unavailable');
  });

  it('refuses an upload that another message has', async () => {
    const { agent, conversationId } = await createConversationFixture();
    const { body: media } = await uploadFile(server, agent, createPdfFile());
    await sendMediaMessage(agent, conversationId, media);

    const response = await sendMediaMessage(agent, conversationId, media);

    expect(response.body.error.code).toBe('media_unavailable');
  });
});

describe('periodic cleanup', () => {
  const hasFiles = (media) => existsSync(server.context.mediaStorage.getDirectory(media.id));

  it.each([
    ['keeps', 23, true],
    ['deletes', 25, false],
  ])('%s an unattached upload after %i hours', async (_action, hourCount, expectedHasFiles) => {
    const { agent } = await createTestWorkspace(server);
    const { body: media } = await uploadFile(server, agent, createPdfFile());

    await server.advanceClock(hoursToMilliseconds(hourCount));

    expect(hasFiles(media)).toBe(expectedHasFiles);
  });

  it('keeps an attachment', async () => {
    const { agent, conversationId } = await createConversationFixture();
    const { body: media } = await uploadFile(server, agent, createPdfFile());
    await sendMediaMessage(agent, conversationId, media);

    await server.advanceClock(hoursToMilliseconds(25));

    expect(hasFiles(media)).toBe(true);
  });

  it('deletes the attachments of a deleted contact', async () => {
    const { agent, conversationId, contactId } = await createConversationFixture();
    const { body: media } = await uploadFile(server, agent, createPdfFile());
    await sendMediaMessage(agent, conversationId, media);
    await server.waitForJobs();
    await server.database.deleteFrom('contacts').where('id', '=', contactId).execute();

    await server.advanceClock(0);

    expect(hasFiles(media)).toBe(false);
  });
});
