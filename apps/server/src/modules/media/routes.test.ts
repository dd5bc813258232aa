import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createTestChannel } from '../../../test/channel-fixtures';
import { createTestConversation } from '../../../test/conversation-fixtures';
import {
  createJpegFile,
  createPdfFile,
  downloadFile,
  sendMediaMessage,
  uploadFile,
} from '../../../test/media-fixtures';
import { setUpTestServer } from '../../../test/test-server';
import { createTestWorkspace } from '../../../test/test-workspace';
import { eraseAttachments } from './attachments';
import { createSignedMediaUrl } from './media-urls';

const server = await setUpTestServer();

/** The administrator sends `file`, and thereby becomes the assignee. */
async function createAttachmentFixture({ file = createPdfFile(), agentVisibility = 'all' } = {}) {
  const { admin, agent, workspaceId } = await createTestWorkspace(server, { agentVisibility });
  const channel = await createTestChannel(server, workspaceId, { type: 'webchat' });
  const conversation = await createTestConversation(server, channel);
  const { body: media } = await uploadFile(server, admin, file);
  const { body: message } = await sendMediaMessage(admin, conversation.id, media);
  return { agent, media, message, file };
}

describe('GET /media/:id', () => {
  it('returns the bytes to a colleague of the sender', async () => {
    const { agent, media, file } = await createAttachmentFixture();

    const response = await downloadFile(media.url, agent);

    expect(response.bytes).toEqual(file.bytes);
  });

  it('returns the requested range', async () => {
    const { agent, media } = await createAttachmentFixture();

    const response = await downloadFile(media.url, agent, { Range: 'bytes=1-3' });

    expect(response).toMatchObject({ status: 206, bytes: Buffer.from('PDF') });
  });

  it('refuses a range beyond the end', async () => {
    const { agent, media } = await createAttachmentFixture();

    const response = await downloadFile(media.url, agent, { Range: 'bytes=5000-' });

    expect(response.status).toBe(416);
  });

  it('allows only private caches', async () => {
    const { agent, media } = await createAttachmentFixture();

    const { headers } = await downloadFile(media.url, agent);

    expect(headers.get('Cache-Control')).toMatch(/^private, max-age=\d+/);
  });

  it('serves markup as an inert download', async () => {
    const file = { bytes: '<html><p>Hello</p></html>', fileName: 'page.html', mime: 'text/html' };
    const { agent, media } = await createAttachmentFixture({ file });

    const { headers } = await downloadFile(media.url, agent);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'text/plain',
      'content-disposition': expect.stringMatching(/^attachment;/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  it('refuses a request without credentials', async () => {
    const { media } = await createAttachmentFixture();

    expect(await downloadFile(media.url)).toMatchObject({ status: 401 });
  });

  it('refuses a member of another workspace', async () => {
    const { media } = await createAttachmentFixture();
    const otherWorkspace = await createTestWorkspace(server);

    expect(await downloadFile(media.url, otherWorkspace.admin)).toMatchObject({ status: 404 });
  });

  it('refuses an agent who cannot see the conversation', async () => {
    const { agent, media } = await createAttachmentFixture({ agentVisibility: 'own_and_unassigned' });

    expect(await downloadFile(media.url, agent)).toMatchObject({ status: 404 });
  });

  it('refuses the unattached upload of a colleague', async () => {
    const { admin, agent } = await createTestWorkspace(server);
    const { body: media } = await uploadFile(server, agent, createPdfFile());

    expect(await downloadFile(media.url, admin)).toMatchObject({ status: 404 });
  });
});

describe('GET /media/:id/thumbnail', () => {
  it('returns a reduced image', async () => {
    const { agent, media } = await createAttachmentFixture({ file: await createJpegFile() });

    const { bytes } = await downloadFile(media.thumbnailUrl, agent);

    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'webp', width: 720, height: 540 });
  });

  it('returns 404 for a document', async () => {
    const { agent, media } = await createAttachmentFixture();

    expect(await downloadFile(`${media.url}/thumbnail`, agent)).toMatchObject({ status: 404 });
  });
});

describe('a signed URL', () => {
  const signUrl = (media) => createSignedMediaUrl(server.context, media.id, 'original');

  it('needs no access token', async () => {
    const { media } = await createAttachmentFixture();

    expect(await downloadFile(signUrl(media))).toMatchObject({ status: 200 });
  });

  it('expires', async () => {
    const { media } = await createAttachmentFixture();
    const signedUrl = signUrl(media);

    await server.advanceClock(hoursToMilliseconds(24));

    expect(await downloadFile(signedUrl)).toMatchObject({ status: 401 });
  });

  it('is invalid for another file', async () => {
    const { media } = await createAttachmentFixture();
    const { media: otherMedia } = await createAttachmentFixture();

    expect(await downloadFile(signUrl(media).replace(media.id, otherMedia.id))).toMatchObject({ status: 401 });
  });

  it('is refused once the attachment is erased', async () => {
    const { media, message } = await createAttachmentFixture();

    await eraseAttachments(server.database, message.id);

    expect(await downloadFile(signUrl(media))).toMatchObject({ status: 404 });
  });
});
