const RETRY_DELAYS_MS = [30, 2 * 60, 10 * 60, 30 * 60].map((seconds) => seconds * 1000);

export const MIN_RETRY_DELAY_MS = Math.min(...RETRY_DELAYS_MS);
export const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** Returns the delay after `failureCount` failures: 30 s, 2 min, 10 min, then always 30 min. */
export function getRetryDelay(failureCount) {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
