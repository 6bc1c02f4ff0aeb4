import { LiveThrottledError } from './service';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that phones do not all return to a restarted server at once. */
export function getBackoffMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof LiveThrottledError ? error.retryAfterMs : 0;
}
