import { createSampleFile } from '@inbox/simulator';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  ARABIC_FILE_NAME,
  createPdfFile,
  downloadFile,
  generateFile,
  probeBytes,
  sendMediaMessage,
  skipWithoutFfmpeg,
  uploadFile,
} from '../../../../test/media-fixtures';
import { setUpSimulatedChannels } from '../../../../test/simulated-channels';
import { createTestWorkspace } from '../../../../test/test-workspace';
import { createMediaServices } from '../media-services';

const { server, simulator } = await setUpSimulatedChannels();
const recording = await createSampleFile('audio');

/** A customer starts a conversation by sending `content`. */
async function receiveMessage(type, content) {
  const { admin, agent } = await createTestWorkspace(server);
  const customer = (await simulator.connectAccount(admin, { type })).createCustomer({});
  await customer.sendMessage(content);
  await server.waitForJobs();
  const [conversation] = (await agent.get('/conversations')).body.items;
  const [message] = (await agent.get(`/conversations/${conversation.id}/messages`)).body.items;
  return { agent, customer, conversation, media: message.attachments[0] };
}

/** Returns the file that the provider received. */
async function deliverFile(type, kind, file) {
  const { agent, customer, conversation } = await receiveMessage(type, { kind: 'text', text: 'Hello' });
  const { body: media } = await uploadFile(server, agent, file, { kind });
  await sendMediaMessage(agent, conversation.id, media);
  await expect.poll(() => customer.receivedMessages).toHaveLength(1);
  return customer.receivedMessages[0].file;
}

describe('an Arabic file name', () => {
  const file = createPdfFile({ fileName: ARABIC_FILE_NAME });

  it.each(['whatsapp', 'telegram'])('reaches %s', async (type) => {
    expect(await deliverFile(type, 'document', file)).toMatchObject({ fileName: ARABIC_FILE_NAME });
  });

  it.each(['whatsapp', 'telegram'])('arrives from %s', async (type) => {
    const { media } = await receiveMessage(type, { kind: 'document', file });

    expect(media.fileName).toBe(ARABIC_FILE_NAME);
  });

  it('names the download', async () => {
    const { agent, media } = await receiveMessage('whatsapp', { kind: 'document', file });

    const { headers } = await downloadFile(media.url, agent);

    expect(decodeURIComponent(headers.get('Content-Disposition'))).toContain(`filename*=UTF-8''${ARABIC_FILE_NAME}`);
  });
});

describe('voice conversion', () => {
  beforeEach(skipWithoutFfmpeg);

  it('keeps the duration of an inbound Ogg/Opus voice note', async () => {
    const file = await generateFile('voice.ogg', 'audio/ogg; codecs=opus', '-f lavfi -i sine=d=40 -c:a libopus');

    const { media } = await receiveMessage('whatsapp', { kind: 'voice', file });

    expect(media).toMatchObject({ kind: 'voice', mime: 'audio/mp4', durationSec: 40 });
  });

  it('serves an inbound voice note as AAC to a range request', async () => {
    const { agent, media } = await receiveMessage('whatsapp', { kind: 'voice' });

    const { status, bytes } = await downloadFile(media.url, agent, { Range: 'bytes=0-19999' });

    expect({ status, ...(await probeBytes(bytes)) }).toMatchObject({ status: 206, streams: [{ codec_name: 'aac' }] });
  });

  it('derives the waveform from the loudness', async () => {
    const file = await generateFile('voice.ogg', 'audio/ogg', '-f lavfi -i sine=d=2 -af apad=pad_dur=2 -c:a libopus');

    const { media } = await receiveMessage('whatsapp', { kind: 'voice', file });

    expect(media.waveform.map((amplitude) => amplitude > 50)).toEqual([
      ...Array(24).fill(true),
      ...Array(24).fill(false),
    ]);
  });

  it.each([
    ['whatsapp', 'ogg', 'opus'],
    ['instagram', 'm4a', 'aac'],
  ])('sends a recording to %s as mono %s/%s', async (type, container, codec) => {
    const { bytes } = await deliverFile(type, 'voice', recording);

    expect(await probeBytes(bytes)).toMatchObject({
      format: { format_name: expect.stringContaining(container) },
      streams: [{ codec_name: codec, channels: 1 }],
    });
  });

  it('refuses a recording of more than five minutes', async () => {
    const { agent } = await createTestWorkspace(server);
    const file = await generateFile('voice.m4a', 'audio/mp4', '-f lavfi -i anullsrc=r=8000:cl=mono -t 310');

    const response = await uploadFile(server, agent, file, { kind: 'voice' });

    expect(response.body.error.code).toBe('voice_too_long');
  });

  it('keeps a voice note that cannot be decoded', async () => {
    const sample = await createSampleFile('voice');
    const file = { ...sample, bytes: sample.bytes.subarray(0, 40) };

    const { media } = await receiveMessage('whatsapp', { kind: 'voice', file });

    expect(media).toMatchObject({ state: 'ready', mime: 'audio/ogg', sizeBytes: 40 });
  });
});

describe('video conversion', () => {
  beforeEach(skipWithoutFfmpeg);

  function generateMov(codecOptions) {
    const inputOptions = '-f lavfi -i testsrc=s=180x320:d=1:r=10 -f lavfi -i sine=d=1 -pix_fmt yuv420p';
    return generateFile(
      'IMG_1.mov',
      'video/quicktime',
      `${inputOptions} -metadata location=+24.7+046.6/ ${codecOptions}`,
    );
  }

  it.each(['-c:v libx265', '-c:v libx264 -bf 2', '-c:v libx264 -bf 0'])(
    'sends a MOV that was encoded with "%s" as H.264 without B-frames',
    async (codecOptions) => {
      const { mime, bytes } = await deliverFile('whatsapp', 'video', await generateMov(codecOptions));

      expect({ mime, ...(await probeBytes(bytes)) }).toMatchObject({
        mime: 'video/mp4',
        streams: [{ codec_name: 'h264', has_b_frames: 0, width: 180, height: 320 }, { codec_name: 'aac' }],
      });
    },
  );

  it('removes the location from a sent video', async () => {
    const { bytes } = await deliverFile('whatsapp', 'video', await generateMov('-c:v libx264 -bf 0'));

    expect((await probeBytes(bytes)).format.tags).not.toHaveProperty('location');
  });

  it('gives an inbound video a poster', async () => {
    const { media } = await receiveMessage('whatsapp', { kind: 'video', file: await generateMov('-c:v libx264') });

    expect(media).toMatchObject({ thumbnailUrl: `${media.url}/thumbnail`, width: 180, height: 320 });
  });
});

describe('without ffmpeg', () => {
  afterEach(() => {
    vi.unstubAllEnvs();
    vi.restoreAllMocks();
  });

  it('logs one warning at startup', async () => {
    const logger = { warn: vi.fn() };
    vi.stubEnv('PATH', server.context.configuration.MEDIA_DIRECTORY);

    await createMediaServices(server.context.configuration, logger);

    expect(logger.warn).toHaveBeenCalledOnce();
  });

  it('sends a recording to WhatsApp unconverted', async () => {
    vi.spyOn(server.context, 'mediaConverter', 'get').mockReturnValue(null);

    const { bytes } = await deliverFile('whatsapp', 'voice', recording);

    expect(bytes.equals(recording.bytes)).toBe(true);
  });
});
