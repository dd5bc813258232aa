import type { ErrorCode, ErrorDetails } from '@inbox/domain';

/** An error that is returned to the client. Every other error becomes a 500 response without details. */
export abstract class ApiError extends Error {
  abstract readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export class InvalidRequestError extends ApiError {
  readonly statusCode = 400;
}

export class UnauthorizedError extends ApiError {
  readonly statusCode = 401;
}

export class ForbiddenError extends ApiError {
  readonly statusCode = 403;
}

/** Also thrown for a record that the caller may not see, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
  readonly statusCode = 404;
}

export class ConflictError extends ApiError {
  readonly statusCode = 409;
}

export class PayloadTooLargeError extends ApiError {
  readonly statusCode = 413;
}

export class RateLimitError extends ApiError {
  readonly statusCode = 429;

  constructor(readonly retryAfterSec: number) {
    super('rate_limited', `Rate limit exceeded: retryAfterSec=${retryAfterSec}`, { retryAfterSec });
  }
}

export class BadGatewayError extends ApiError {
  readonly statusCode = 502;
}

export class ServiceUnavailableError extends ApiError {
  readonly statusCode = 503;
}
