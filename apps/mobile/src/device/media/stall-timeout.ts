import type { TransferRequest } from './media-device';

/** Also covers the wait for the response, during which the server may convert a video. */
export const STALL_TIMEOUT_MS = 60_000;

/** Aborts a transfer only when its progress stops, so a large file on a slow connection has no time limit. */
export async function runWithStallTimeout<Result>(
  request: TransferRequest,
  runTransfer: (request: Required<TransferRequest>) => Promise<Result>,
): Promise<Result> {
  const stallController = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> => setTimeout(() => stallController.abort(), STALL_TIMEOUT_MS);
  let timer = startTimer();

  try {
    return await runTransfer({
      ...request,
      signal: request.signal ? AbortSignal.any([request.signal, stallController.signal]) : stallController.signal,
      onProgress(transferredBytes) {
        clearTimeout(timer);
        timer = startTimer();
        request.onProgress?.(transferredBytes);
      },
    });
  } finally {
    clearTimeout(timer);
  }
}
