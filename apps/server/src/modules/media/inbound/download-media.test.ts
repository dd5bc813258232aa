import { PassThrough, Readable } from 'node:stream';
import { BYTES_PER_MEGABYTE } from '@inbox/domain';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { sql } from 'kysely';
import { beforeEach, expect, it, vi } from 'vitest';
import { createTestChannel } from '../../../../test/channel-fixtures';
import { appendTestMessage, createTestConversation } from '../../../../test/conversation-fixtures';
import { createPdfFile, downloadFile } from '../../../../test/media-fixtures';
import { subscribeSocket } from '../../../../test/socket-client';
import { setUpTestServer } from '../../../../test/test-server';
import { createTestWorkspace } from '../../../../test/test-workspace';
import { UrlNotAllowedError } from '../../../network/public-addresses';
import { createInboundAttachments, eraseAttachments } from '../attachments';
import { DOWNLOAD_MEDIA_JOB } from './download-job';

const { bytes: pdfBytes } = createPdfFile();
const downloadMedia = vi.fn();
const server = await setUpTestServer({
  dependencies: { channelAdapters: { whatsapp: { downloadMedia } } },
});

beforeEach(() => {
  downloadMedia.mockReset().mockImplementation(async () => Readable.from([pdfBytes]));
});

async function receiveAttachment(kind = 'document') {
  const { agent, workspaceId } = await createTestWorkspace(server);
  const conversation = await createTestConversation(server, await createTestChannel(server, workspaceId));
  const { messageId } = await appendTestMessage(server, conversation.id, { kind });
  await createInboundAttachments(server.database, { workspaceId, messageId }, [{ kind, providerReference: '1' }]);

  async function getMedia() {
    const { body } = await agent.get(`/conversations/${conversation.id}/messages`);
    return body.items[0].attachments[0];
  }
  return { agent, messageId, getMedia };
}

/** The download runs until the test calls the returned function. */
function suspendNextDownload() {
  const stream = new PassThrough();
  downloadMedia.mockResolvedValueOnce(stream);
  return function finishDownload() {
    stream.end(pdfBytes);
    return server.waitForJobs();
  };
}

it('copies the provider’s bytes', async () => {
  const { agent, getMedia } = await receiveAttachment();

  await server.waitForJobs();

  expect(await downloadFile((await getMedia()).url, agent)).toMatchObject({ bytes: pdfBytes });
});

it('lists the message during the download', async () => {
  const finishDownload = suspendNextDownload();
  const { getMedia } = await receiveAttachment();

  const media = await getMedia();

  await finishDownload();
  expect(media.state).toBe('downloading');
});

it('publishes the message when its attachment is ready', async () => {
  const finishDownload = suspendNextDownload();
  const { agent } = await receiveAttachment();
  const socket = await subscribeSocket(server, agent);

  await finishDownload();

  await expect.poll(() => socket.getPayloads('message.updated')).toMatchObject([{ attachments: [{ state: 'ready' }] }]);
});

it('stores a file that is not of its declared kind as a document', async () => {
  const { getMedia } = await receiveAttachment('image');

  await server.waitForJobs();

  expect(await getMedia()).toMatchObject({ kind: 'document', mime: 'application/pdf' });
});

it.each([
  ['a failed request', () => Promise.reject(new Error('status=503'))],
  ['a connection reset', async () => new PassThrough().destroy(new Error('ECONNRESET'))],
])('retries after %s', async (_description, failDownload) => {
  downloadMedia.mockImplementationOnce(failDownload);
  const { getMedia } = await receiveAttachment();
  await server.waitForJobs();

  await server.advanceClock(minutesToMilliseconds(1));

  expect(await getMedia()).toMatchObject({ state: 'ready' });
});

it.each([
  ['no longer exists', async () => null],
  ['has a private address', () => Promise.reject(new UrlNotAllowedError())],
  ['exceeds 100 MB', async () => Readable.from(Array(101).fill(Buffer.alloc(BYTES_PER_MEGABYTE)))],
])('marks a file that %s unavailable at once', async (_description, failDownload) => {
  downloadMedia.mockImplementationOnce(failDownload);
  const { getMedia } = await receiveAttachment();

  await server.waitForJobs();

  expect(await getMedia()).toMatchObject({ state: 'unavailable' });
});

it('marks a file unavailable after the last retry', async () => {
  downloadMedia.mockRejectedValue(new Error('status=503'));
  const { getMedia } = await receiveAttachment();
  await server.waitForJobs();

  for (let retryCount = 1; retryCount <= 9; retryCount++) {
    await server.advanceClock(hoursToMilliseconds(2));
  }

  expect(await getMedia()).toMatchObject({ state: 'unavailable' });
});

it('recovers a download whose job was lost', async () => {
  downloadMedia.mockRejectedValueOnce(new Error('status=503'));
  const { getMedia } = await receiveAttachment();
  await server.waitForJobs();
  const jobKey = `${DOWNLOAD_MEDIA_JOB}:${(await getMedia()).id}`;
  await sql`select graphile_worker.remove_job(${jobKey})`.execute(server.database);

  await server.advanceClock(minutesToMilliseconds(7));

  expect(await getMedia()).toMatchObject({ state: 'ready' });
});

it('keeps no file of a message that was unsent during the download', async () => {
  const finishDownload = suspendNextDownload();
  const { messageId, getMedia } = await receiveAttachment();
  const media = await getMedia();
  await expect.poll(() => downloadMedia).toHaveBeenCalled();

  await eraseAttachments(server.database, messageId);
  await finishDownload();

  expect(server.context.mediaStorage.hasFile(media.id)).toBe(false);
});
