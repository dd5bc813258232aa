import type { TransferRequest } from './media-device';

/** Also covers the wait for the response, during which the server may convert a video. */
export const STALL_TIMEOUT_MS = 60_000;
const CHECK_INTERVAL_MS = 1000;

/** Aborts a transfer only when its progress stops, so a large file on a slow connection has no time limit. */
export async function runWithStallTimeout<Result>(
  request: TransferRequest,
  runTransfer: (request: Required<TransferRequest>) => Promise<Result>,
): Promise<Result> {
  const stallController = new AbortController();
  let stallDurationMs = 0;
  // A transfer continues while the app is suspended. A single timeout would count that time, and abort it on resume.
  const timer = setInterval(() => {
    stallDurationMs += CHECK_INTERVAL_MS;
    if (stallDurationMs >= STALL_TIMEOUT_MS) {
      stallController.abort();
    }
  }, CHECK_INTERVAL_MS);

  try {
    return await runTransfer({
      ...request,
      signal: request.signal ? AbortSignal.any([request.signal, stallController.signal]) : stallController.signal,
      onProgress(transferredBytes) {
        stallDurationMs = 0;
        request.onProgress?.(transferredBytes);
      },
    });
  } finally {
    clearInterval(timer);
  }
}
