import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { assertFileSize } from './media-limits';
import type { MediaVariant } from './media-variants';

/** Keeps the files of each media row in one directory, on a volume that all replicas share. */
export class MediaStorage {
  constructor(private readonly rootDirectory: string) {}

  getDirectory(mediaId: string): string {
    return join(this.rootDirectory, mediaId.slice(0, 2), mediaId);
  }

  getFilePath(mediaId: string, variant: MediaVariant = 'original'): string {
    return join(this.getDirectory(mediaId), variant);
  }

  hasFile(mediaId: string, variant: MediaVariant = 'original'): boolean {
    return existsSync(this.getFilePath(mediaId, variant));
  }

  async getSizeBytes(mediaId: string): Promise<number> {
    const { size } = await stat(this.getFilePath(mediaId));
    return size;
  }

  /** Throws `file_too_large` as soon as `stream` exceeds `maxBytes`. */
  async saveStream(mediaId: string, stream: AsyncIterable<Uint8Array>, maxBytes: number): Promise<void> {
    await this.saveFile(mediaId, 'original', (outputPath) =>
      pipeline(limitStreamSize(stream, maxBytes), createWriteStream(outputPath, { flush: true })),
    );
  }

  /** `writeFile` gets a temporary path, so that a reader never sees a partial file. */
  async saveFile(
    mediaId: string,
    variant: MediaVariant,
    writeFile: (outputPath: string) => Promise<unknown>,
  ): Promise<void> {
    const filePath = this.getFilePath(mediaId, variant);
    const temporaryPath = `${filePath}-${randomUUID()}`;
    await mkdir(dirname(filePath), { recursive: true });
    try {
      await writeFile(temporaryPath);
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async deleteFiles(mediaId: string): Promise<void> {
    await rm(this.getDirectory(mediaId), { recursive: true, force: true });
  }
}

async function* limitStreamSize(stream: AsyncIterable<Uint8Array>, maxBytes: number): AsyncIterable<Uint8Array> {
  let sizeBytes = 0;
  for await (const chunk of stream) {
    sizeBytes += chunk.length;
    assertFileSize(sizeBytes, maxBytes);
    yield chunk;
  }
}
