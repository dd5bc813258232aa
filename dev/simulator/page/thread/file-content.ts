import type { SendRequest } from '../../src/control/control-routes';
import type { MediaKind } from '../../src/schemas';

const kindsByMime: Record<string, MediaKind> = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'video/mp4': 'video',
  'audio/ogg': 'voice',
};

export async function createFileContent(file: File): Promise<SendRequest['content']> {
  const binaryText = Array.from(new Uint8Array(await file.arrayBuffer()), (byte) => String.fromCharCode(byte)).join('');
  return {
    kind: kindsByMime[file.type] ?? 'document',
    file: { bytes: btoa(binaryText), mime: file.type || 'application/octet-stream', fileName: file.name },
  };
}
