import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Logs one line for each request at the `info` level, where Fastify's default writes two. */
export class RequestLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'Request received');
  }

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = { req: request, statusCode: reply.statusCode, durationMs: reply.elapsedTime };
    if (error) {
      request.log.error({ ...fields, error }, 'Response failed');
    } else {
      request.log.info(fields, 'Request completed');
    }
  }
}
