import { MS_PER_SECOND } from '../domain/dates';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Returns an exponential delay. Jitter of up to 50% keeps devices from retrying together. */
export function getBackoffDelayMs(failureCount) {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Returns the backoff delay, or the Retry-After of `error` if that is longer. */
export function getRetryDelayMs(error, failureCount) {
  return Math.max((error.retryAfterSeconds ?? 0) * MS_PER_SECOND, getBackoffDelayMs(failureCount));
}
