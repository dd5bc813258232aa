import { MAX_VISITOR_UPLOAD_BYTES, type VisitorUpload } from '@inbox/domain';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { InvalidRequestError } from '../../http/api-errors';
import { assertFileSize } from '../media/media-limits';
import { receiveUpload } from '../media/receive-upload';
import type { Visitor } from './visitor-sessions';

const MAX_MULTIPART_OVERHEAD_BYTES = 4096;

/** Refuses an oversized file by its `Content-Length`, before any of it is written to disk. */
export async function receiveVisitorUpload(
  context: ServerContext,
  { channel }: Visitor,
  request: FastifyRequest,
  kind: VisitorUpload['kind'],
): Promise<VisitorUpload> {
  const contentLength = request.headers['content-length'];
  if (contentLength === undefined) {
    throw new InvalidRequestError('invalid_request', 'Expected a Content-Length header');
  }
  assertFileSize(Number(contentLength) - MAX_MULTIPART_OVERHEAD_BYTES, MAX_VISITOR_UPLOAD_BYTES);

  const upload = { workspaceId: channel.workspaceId, uploaderUserId: null, channelType: channel.type, kind };
  const media = await receiveUpload(context, request, upload);
  return { mediaId: media.id, kind };
}
