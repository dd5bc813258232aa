import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import type { MediaRow } from '../../database/tables/media';
import { InvalidRequestError } from '../../http/api-errors';
import type { ApiServer } from '../../http/api-server';
import { storeUpload, type Upload } from './store-upload';

/** The parser also treats an `application/octet-stream` part without a name as a file, which its types omit. */
interface FilePart {
  file: AsyncIterable<Uint8Array>;
  filename?: string;
}

export async function registerUploadParser(app: ApiServer): Promise<void> {
  // The parser would truncate a file at `fileSize`. `storeUpload` refuses it instead, with the channel's limit.
  await app.register(multipart, { limits: { fileSize: Infinity, parts: 10, fieldSize: 1024 } });
}

/** Stores the first file of a multipart request. The route's scope must have called `registerUploadParser`. */
export async function receiveUpload(
  context: ServerContext,
  request: FastifyRequest,
  upload: Omit<Upload, 'stream' | 'fileName'> & { fileName?: string },
): Promise<MediaRow> {
  try {
    const part: FilePart | undefined = await request.file().catch(() => undefined);
    if (part === undefined) {
      throw new InvalidRequestError('invalid_request', 'Expected multipart/form-data with the field "file"');
    }
    const fileName = upload.fileName ?? part.filename ?? '';
    return await storeUpload(context, { ...upload, fileName, stream: readFilePart(part.file) });
  } finally {
    // Phones read the response only after they have sent the whole body, so the rest of a refused file is discarded.
    request.raw.unpipe().resume();
  }
}

/** Reports an empty, malformed or aborted body as the client's error. */
async function* readFilePart(file: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  let sizeBytes = 0;
  try {
    for await (const chunk of file) {
      sizeBytes += chunk.length;
      yield chunk;
    }
  } catch {
    throw new InvalidRequestError(
      'invalid_request',
      `The multipart body ended inside the file: sizeBytes=${sizeBytes}`,
    );
  }
  if (sizeBytes === 0) {
    throw new InvalidRequestError('file_empty', 'The file is empty: sizeBytes=0');
  }
}
