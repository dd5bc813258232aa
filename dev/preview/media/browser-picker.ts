import type { Picker, TemporaryAttachment } from '@inbox/mobile/src/device/media/media-device';
import { encodePhoto } from './encode-photo';

export const browserPicker: Picker = {
  async pickPhotosOrVideos(kinds, maxCount) {
    const files = await selectFiles({ accept: kinds.map((kind) => `${kind}/*`).join(), multiple: maxCount > 1 });
    return Promise.all(files.slice(0, maxCount).map(toPhotoOrVideo));
  },

  async pickDocuments({ allowsMultiple }) {
    const files = await selectFiles({ multiple: allowsMultiple });
    return files.map((file) => toAttachment(file, 'document'));
  },
};

function selectFiles(attributes: { accept?: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function toPhotoOrVideo(file: File): Promise<TemporaryAttachment> {
  return file.type.startsWith('video/') ? toAttachment(file, 'video') : encodePhoto(file);
}

function toAttachment(file: File, kind: 'video' | 'document'): TemporaryAttachment {
  const details = { kind, fileName: file.name, mime: file.type, sizeBytes: file.size };
  return { ...details, uri: URL.createObjectURL(file), width: null, height: null, durationSec: null, waveform: null };
}
