import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { createFfmpegConverter } from '../src/modules/media/processing/ffmpeg-converter';

export const ARABIC_FILE_NAME = 'فاتورة رقم ١٢٣ (نهائي).pdf';

export function createPdfFile({ fileName = 'invoice.pdf', sizeBytes = 1000 } = {}) {
  const bytes = Buffer.alloc(sizeBytes, ' ');
  bytes.write('%PDF-1.4\n');
  return { bytes, fileName, mime: 'application/pdf' };
}

export async function createJpegFile({ width = 1600, height = 1200, orientation = 1 } = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: '#a85818' } });
  return {
    bytes: await image.withMetadata({ orientation }).jpeg().toBuffer(),
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
  };
}

export async function postFile(url, headers, { bytes, fileName, mime }) {
  const body = new FormData();
  body.append('file', new Blob([bytes], { type: mime }), fileName);
  const response = await fetch(url, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

export function uploadFile(server, member, file, query = {}) {
  return postFile(`${server.url}/media?${new URLSearchParams(query)}`, member.headers, file);
}

/** Sends the access token of `member`, if given, but no workspace header. */
export async function downloadFile(url, member = null, headers = {}) {
  const authorization = member && { Authorization: `Bearer ${member.accessToken}` };
  const response = await fetch(url, { headers: { ...authorization, ...headers } });
  return { status: response.status, headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

export function sendMediaMessage(member, conversationId, { id: mediaId, kind }) {
  return member.post('/messages', { conversationId, clientId: randomUUID(), kind, mediaId });
}

/** A `beforeEach` hook. In CI nothing is skipped, so a missing ffmpeg fails the tests. */
export async function skipWithoutFfmpeg({ skip }) {
  skip(!process.env.CI && (await createFfmpegConverter()) === null, 'ffmpeg is not installed');
}

/** Runs ffmpeg with `options`. The extension of `fileName` selects the container. */
export async function generateFile(fileName, mime, options) {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'inbox-fixture-'));
  try {
    await execa('ffmpeg', [...options.split(' '), fileName], { cwd: outputDirectory, stdin: 'ignore' });
    return { fileName, mime, bytes: await readFile(join(outputDirectory, fileName)) };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

export async function probeBytes(bytes) {
  const options = '-v error -show_format -show_streams -of json pipe:0'.split(' ');
  const { stdout } = await execa('ffprobe', options, { input: bytes });
  return JSON.parse(stdout);
}
