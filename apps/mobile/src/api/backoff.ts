const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff. Half of the delay is random, so that clients do not all retry together after an outage. */
export function getBackoffDelayMs(retryIndex: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryIndex, MAX_DELAY_MS);
  return (delayMs / 2) * (1 + Math.random());
}
