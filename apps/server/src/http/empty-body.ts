import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';

/** Many HTTP clients send `Content-Type: application/json` on every request, which Fastify refuses without a body. */
export function ignoreContentTypeWithoutBody(
  { headers }: FastifyRequest,
  _reply: FastifyReply,
  done: HookHandlerDoneFunction,
): void {
  const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
  if (!hasBody) {
    delete headers['content-type'];
  }
  done();
}
