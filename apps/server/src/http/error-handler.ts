import type { ErrorResponse } from '@inbox/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, RateLimitError } from './api-errors';

export function handleError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof RateLimitError) {
    reply.header('Retry-After', error.retryAfterSec);
  }
  if (error instanceof ApiError) {
    sendError(reply, error.statusCode, { code: error.code, message: error.message, details: error.details });
    return;
  }

  // Fastify and its plugins set a 4xx status on errors from request parsing and validation.
  const { statusCode = 500, message } = error;
  if (statusCode < 500) {
    sendError(reply, statusCode, { code: statusCode === 413 ? 'payload_too_large' : 'invalid_request', message });
    return;
  }

  request.log.error({ error }, 'Request failed');
  sendError(reply, 500, { code: 'internal_error', message: `Internal server error: requestId=${request.id}` });
}

function sendError(reply: FastifyReply, statusCode: number, error: ErrorResponse['error']): void {
  reply.status(statusCode).send({ error });
}
