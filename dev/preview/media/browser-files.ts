import type {
  LocalFile,
  MediaFiles,
  TransferRequest,
  UploadResponse,
} from '@inbox/mobile/src/device/media/media-device';
import { MissingAttachmentError } from '@inbox/mobile/src/device/media/missing-attachment-error';
import { runWithStallTimeout } from '@inbox/mobile/src/device/media/stall-timeout';

/** Cache Storage keeps attachments across reloads, as the document directory does on a phone. */
const ATTACHMENT_STORE_NAME = 'attachments';

const objectUrlsByCacheKey = new Map<string, string>();

export const browserFiles: MediaFiles = {
  async storeAttachment({ uri, ...details }) {
    const fileKey = crypto.randomUUID();
    const attachmentStore = await caches.open(ATTACHMENT_STORE_NAME);
    const response = await fetch(uri);
    await attachmentStore.put(`/${fileKey}`, new Response(await response.blob()));
    return { ...details, fileKey };
  },

  getAttachmentUri,

  async deleteAttachment(fileKey) {
    const attachmentStore = await caches.open(ATTACHMENT_STORE_NAME);
    await attachmentStore.delete(`/${fileKey}`);
  },

  async uploadAttachment({ fileKey }, request) {
    const blob = await readAttachment(fileKey);
    if (blob === undefined) {
      throw new MissingAttachmentError(fileKey);
    }
    return runWithStallTimeout(request, (timedRequest) => uploadBlob(blob, timedRequest));
  },

  async cacheAttachment({ fileKey }, cacheKey) {
    const uri = await getAttachmentUri(fileKey);
    if (uri !== null) {
      objectUrlsByCacheKey.set(cacheKey, uri);
    }
  },

  async downloadToCache({ cacheKey }, { url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (response.ok) {
      objectUrlsByCacheKey.set(cacheKey, URL.createObjectURL(await response.blob()));
    }
    return { status: response.status };
  },

  getCachedUri: (cacheKey) => objectUrlsByCacheKey.get(cacheKey) ?? null,

  clearCache() {
    objectUrlsByCacheKey.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    objectUrlsByCacheKey.clear();
    return Promise.resolve();
  },

  shareFile: saveFile,
  openFile: saveFile,
};

function saveFile({ uri, fileName }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

async function readAttachment(fileKey: string): Promise<Blob | undefined> {
  const response = await caches.match(`/${fileKey}`, { cacheName: ATTACHMENT_STORE_NAME });
  return response?.blob();
}

async function getAttachmentUri(fileKey: string): Promise<string | null> {
  const blob = await readAttachment(fileKey);
  return blob === undefined ? null : URL.createObjectURL(blob);
}

/** `fetch` reports no upload progress. */
function uploadBlob(
  blob: Blob,
  { url, headers, signal, onProgress }: Required<TransferRequest>,
): Promise<UploadResponse> {
  const body = new FormData();
  body.append('file', blob);

  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The upload failed with a network error'));
    request.onabort = () => reject(new Error('The upload was aborted'));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
