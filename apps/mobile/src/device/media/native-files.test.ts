import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createAttachment } from '../../../test/fake-media-device';
import { MissingAttachmentError } from './missing-attachment-error';
import { nativeFiles } from './native-files';
import { STALL_TIMEOUT_MS } from './stall-timeout';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const request = { url: 'https://inbox.example/media', headers: { Authorization: 'Bearer token' } };
const cacheEntry = { cacheKey: 'media-1', fileName: 'invoice.pdf' };

afterEach(async () => {
  jest.restoreAllMocks();
  await nativeFiles.clearCache();
});

/** The temporary file is deleted afterwards, as the system may do. */
async function storePhoto() {
  const temporaryFile = new File(Paths.cache, 'picked.jpg');
  temporaryFile.write('photo bytes');
  const attachment = await nativeFiles.storeAttachment(createAttachment({ uri: temporaryFile.uri }));
  temporaryFile.delete();
  return attachment;
}

describe('a stored attachment', () => {
  it('outlives its temporary file', async () => {
    const { fileKey } = await storePhoto();

    const uri = await nativeFiles.getAttachmentUri(fileKey);

    expect(await new File(uri).text()).toBe('photo bytes');
  });

  it('is found after the document directory has moved', async () => {
    const { fileKey } = await storePhoto();
    const movedDirectory = new Directory(Paths.bundle, 'documents');
    movedDirectory.create();
    await new Directory(Paths.document, 'attachments').move(movedDirectory);
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

    const uri = await nativeFiles.getAttachmentUri(fileKey);

    expect(uri).toContain(movedDirectory.uri);
  });

  it('is kept when the cache is cleared', async () => {
    const { fileKey } = await storePhoto();

    await nativeFiles.clearCache();

    expect(await nativeFiles.getAttachmentUri(fileKey)).not.toBeNull();
  });

  it('remains in the cache after it was sent', async () => {
    const attachment = await storePhoto();

    await nativeFiles.cacheAttachment(attachment, 'media-1');
    await nativeFiles.deleteAttachment(attachment.fileKey);

    expect(await new File(nativeFiles.getCachedUri('media-1')).text()).toBe('photo bytes');
  });
});

it('deletes the copy of a picked document with the cache', async () => {
  const pickedFile = new File(Paths.cache, 'DocumentPicker', 'offer.pdf');
  pickedFile.create({ intermediates: true });

  await nativeFiles.clearCache();

  expect(pickedFile.exists).toBe(false);
});

describe('uploadAttachment', () => {
  /** Returns the options of a native upload that never completes. */
  async function startUpload(signal) {
    const attachment = await storePhoto();
    const upload = jest.spyOn(File.prototype, 'upload').mockReturnValue(new Promise(() => undefined));
    nativeFiles.uploadAttachment(attachment, { ...request, signal });
    return upload.mock.lastCall[1];
  }

  it('sends an authorized multipart request', async () => {
    const options = await startUpload();

    expect(options).toMatchObject({ uploadType: UploadType.MULTIPART, fieldName: 'file', headers: request.headers });
  });

  it('aborts when progress stops', async () => {
    const { signal } = await startUpload();

    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(signal.aborted).toBe(true);
  });

  it('has no time limit while progress continues', async () => {
    const { signal, onProgress } = await startUpload();

    for (let bytesSent = 1; bytesSent <= 10; bytesSent++) {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS / 2);
      onProgress({ bytesSent });
    }

    expect(signal.aborted).toBe(false);
  });

  it('aborts when the caller cancels', async () => {
    const controller = new AbortController();
    const { signal } = await startUpload(controller.signal);

    controller.abort();

    expect(signal.aborted).toBe(true);
  });

  it('rejects when the file is gone', async () => {
    const attachment = await storePhoto();
    await nativeFiles.deleteAttachment(attachment.fileKey);

    await expect(nativeFiles.uploadAttachment(attachment, request)).rejects.toThrow(MissingAttachmentError);
  });
});

describe('downloadToCache', () => {
  it('sends the authorization header', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    await nativeFiles.downloadToCache(cacheEntry, request);

    expect(download).toHaveBeenCalledWith(
      request.url,
      expect.any(File),
      expect.objectContaining({ headers: request.headers }),
    );
  });

  it.each([
    ['فاتورة رقم ١٢٣ (نهائي).pdf', 'فاتورة رقم ١٢٣ (نهائي).pdf'],
    ['offer [2] a/b.pdf', 'offer _2_ a_b.pdf'],
  ])('names the local copy of %j %j', async (fileName, expectedFileName) => {
    await nativeFiles.downloadToCache({ ...cacheEntry, fileName }, request);

    expect(new File(nativeFiles.getCachedUri(cacheEntry.cacheKey)).name).toBe(expectedFileName);
  });

  it.each(['response has status 401', 'response has status: 401'])(
    'reads the status from the error %j',
    async (reason) => {
      jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

      expect(await nativeFiles.downloadToCache(cacheEntry, request)).toEqual({ status: 401 });
    },
  );

  it('caches no partial file', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
      file.write('partial');
      throw new Error('Connection reset');
    });

    await expect(nativeFiles.downloadToCache(cacheEntry, request)).rejects.toThrow('Connection reset');

    expect(nativeFiles.getCachedUri(cacheEntry.cacheKey)).toBeNull();
  });
});

describe('openFile', () => {
  const file = { uri: 'file:///cache/invoice.pdf', fileName: 'invoice.pdf', mime: 'application/pdf' };

  it('uses the platform’s way to open a file', async () => {
    await nativeFiles.openFile(file);

    expect(Platform.select({ android: startActivityAsync, ios: shareAsync })).toHaveBeenCalledTimes(1);
  });

  it('shares a file that no app can show', async () => {
    startActivityAsync.mockRejectedValueOnce(new Error('No Activity found'));

    await nativeFiles.openFile(file);

    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: file.mime });
  });
});
