import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { CustomerContent, MediaKind, SimulatedFile } from '../schemas';
import { createPdf } from './pdf-document';
import { drawPerfumeBottle } from './perfume-bottle';

const HEART_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="512" height="512">
    <path d="M256 450C90 335 40 255 40 180a116 116 0 0 1 216-58 116 116 0 0 1 216 58c0 75-50 155-216 270z"
      fill="#F0506E" stroke="#FFF" stroke-width="24" stroke-linejoin="round"/>
    <path d="M98 180a60 60 0 0 1 56-58" fill="none" stroke="#FFC2CD" stroke-width="22" stroke-linecap="round"/>
  </svg>`;

const samples: Record<MediaKind, { mime: string; fileName: string; createBytes: () => Promise<Buffer> | Buffer }> = {
  image: { mime: 'image/jpeg', fileName: 'photo.jpg', createBytes: () => drawPerfumeBottle('amber') },
  video: { mime: 'video/mp4', fileName: 'video.mp4', createBytes: () => readSampleAsset('video.mp4') },
  voice: { mime: 'audio/ogg; codecs=opus', fileName: 'voice.ogg', createBytes: () => readSampleAsset('voice.ogg') },
  audio: { mime: 'audio/mp4', fileName: 'audio.m4a', createBytes: () => readSampleAsset('voice.m4a') },
  document: {
    mime: 'application/pdf',
    fileName: 'receipt.pdf',
    createBytes: () => createPdf('Receipt', ['Order SA-1042', 'Amber, 100 ml', 'Total: SAR 420.00']),
  },
  sticker: {
    mime: 'image/webp',
    fileName: 'sticker.webp',
    createBytes: () => sharp(Buffer.from(HEART_SVG)).webp().toBuffer(),
  },
};

export function isMediaContent(content: CustomerContent): content is Extract<CustomerContent, { kind: MediaKind }> {
  return content.kind in samples;
}

export async function createSampleFile(kind: MediaKind): Promise<SimulatedFile> {
  const { mime, fileName, createBytes } = samples[kind];
  return { mime, fileName, bytes: await createBytes() };
}

/** Audio and video are stored already encoded, so that the simulator and the demo data need no ffmpeg. */
function readSampleAsset(fileName: 'video.mp4' | 'voice.m4a' | 'voice.ogg'): Promise<Buffer> {
  return readFile(new URL(`../../assets/${fileName}`, import.meta.url));
}
