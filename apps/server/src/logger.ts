import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export type Logger = FastifyBaseLogger;

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { req: serializeRequest, err: serializeError, error: serializeError } },
    destination,
  );
}

/** Logs the route pattern, because a URL can contain search text, a verify token or a signature. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits every other property, because database and HTTP client errors carry row values and request headers. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
