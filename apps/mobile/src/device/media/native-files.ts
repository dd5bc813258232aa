import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { CacheEntry, MediaFiles } from './media-device';
import { MissingAttachmentError } from './missing-attachment-error';
import { openFile, shareFile } from './native-sharing';
import { runWithStallTimeout } from './stall-timeout';

const ATTACHMENT_DIRECTORY_NAME = 'attachments';
const CACHE_DIRECTORY_NAME = 'media';
/** Where the recorder, the camera and the pickers write temporary attachments, which they never delete. */
const TEMPORARY_DIRECTORY_NAMES = ['Audio', 'Camera', 'DocumentPicker', 'ExpoAudio', 'ImageManipulator', 'ImagePicker'];
/** A file name holds at most 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 63;
/** Path separators, and the characters that expo-file-system leaves unescaped although Android's URI parser refuses them. */
const UNSAFE_FILE_NAME_PATTERN = /[/\\:*?"<>|[\]{}^`]/g;
/** expo-file-system reports the HTTP status of a failed download only in its error message. */
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

export const nativeFiles: MediaFiles = {
  async storeAttachment({ uri, ...details }) {
    // The iOS players choose a decoder by the extension.
    const extension = /\.\w{1,8}$/.exec(details.fileName)?.[0] ?? '';
    const fileKey = `${randomUUID()}${extension}`;
    await new File(uri).copy(createParentDirectory(getAttachmentFile(fileKey)));
    return { ...details, fileKey };
  },

  getAttachmentUri(fileKey) {
    const file = getAttachmentFile(fileKey);
    return Promise.resolve(file.exists ? file.uri : null);
  },

  deleteAttachment(fileKey) {
    deleteIfExists(getAttachmentFile(fileKey));
    return Promise.resolve();
  },

  async uploadAttachment({ fileKey, mime }, request) {
    const file = getAttachmentFile(fileKey);
    if (!file.exists) {
      throw new MissingAttachmentError(fileKey);
    }
    return runWithStallTimeout(request, ({ url, headers, signal, onProgress }) =>
      file.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: mime,
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      }),
    );
  },

  async cacheAttachment({ fileKey, fileName }, cacheKey) {
    // After a failure, such as a full disk, the file is downloaded when it is needed.
    await addToCache({ cacheKey, fileName }, (file) => getAttachmentFile(fileKey).copy(file)).catch(() => undefined);
  },

  async downloadToCache(entry, request) {
    try {
      await addToCache(entry, (file) =>
        runWithStallTimeout(request, ({ url, headers, signal, onProgress }) =>
          File.downloadFileAsync(url, file, {
            headers,
            signal,
            onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
          }),
        ),
      );
      return { status: 200 };
    } catch (error) {
      const status = DOWNLOAD_STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) {
        throw error;
      }
      return { status: Number(status) };
    }
  },

  getCachedUri(cacheKey) {
    const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME, cacheKey);
    return directory.exists ? (directory.list()[0]?.uri ?? null) : null;
  },

  clearCache() {
    for (const directoryName of [CACHE_DIRECTORY_NAME, ...TEMPORARY_DIRECTORY_NAMES]) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
    return Promise.resolve();
  },

  shareFile,
  openFile,
};

function getAttachmentFile(fileKey: string): File {
  return new File(Paths.document, ATTACHMENT_DIRECTORY_NAME, fileKey);
}

/** `writeFile` gets a temporary file, because Android leaves a partial file behind when a download fails. */
async function addToCache(entry: CacheEntry, writeFile: (file: File) => Promise<unknown>): Promise<void> {
  const temporaryFile = new File(Paths.cache, randomUUID());
  const cachedFile = new File(Paths.cache, CACHE_DIRECTORY_NAME, entry.cacheKey, toLocalFileName(entry.fileName));
  try {
    await writeFile(temporaryFile);
    await temporaryFile.move(createParentDirectory(cachedFile), { overwrite: true });
  } catch (error) {
    deleteIfExists(temporaryFile);
    throw error;
  }
}

/** Keeps the end of a long name, which has the extension. */
function toLocalFileName(fileName: string): string {
  return Array.from(fileName.replace(UNSAFE_FILE_NAME_PATTERN, '_')).slice(-MAX_FILE_NAME_LENGTH).join('');
}

function createParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
