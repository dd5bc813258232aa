import { createWaveform } from '@inbox/domain';
import type { MediaRow } from '../../../database/tables/media';
import type { MediaStorage } from '../media-storage';
import type { MediaConverter } from './ffmpeg-converter';
import { replaceExtension } from './file-names';
import type { MediaFile } from './process-media-file';

const BYTES_PER_SAMPLE = 2;

/** Stores audio as AAC in M4A, which both phone platforms play and every channel accepts. */
export async function processAudio(
  mediaStorage: MediaStorage,
  mediaConverter: MediaConverter,
  { mediaId, fileName, fileType }: MediaFile,
): Promise<Pick<MediaRow, 'mime' | 'fileName' | 'durationSec' | 'waveform'>> {
  const filePath = mediaStorage.getFilePath(mediaId);
  const waveform = createWaveform(parseSamples(await mediaConverter.decodeSamples(filePath)));

  let probe = await mediaConverter.probeFile(filePath);
  const isAacInMp4 = fileType.mime.endsWith('/mp4') && probe.audioCodec === 'aac' && probe.videoCodec === null;
  if (!isAacInMp4) {
    await mediaStorage.saveFile(mediaId, 'original', async (outputPath) => {
      await mediaConverter.convertToAac(filePath, outputPath);
      // A file that was recorded as a stream has no duration in its header.
      probe = await mediaConverter.probeFile(outputPath);
    });
  }

  return {
    mime: 'audio/mp4',
    fileName: replaceExtension(fileName, 'm4a'),
    durationSec: probe.durationSec,
    waveform,
  };
}

function parseSamples(bytes: Buffer): Int16Array {
  const sampleCount = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  return new Int16Array(sampleCount).map((_, index) => bytes.readInt16LE(index * BYTES_PER_SAMPLE));
}
