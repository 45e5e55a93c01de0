import { getRetryDelayMs } from './backoff';
import { createSerialQueue } from '../store/createSerialQueue';

/**
 * Wraps a background operation. Runs never overlap, requests made during a run share one further
 * run, and a failed run is repeated with backoff for as long as the device is online.
 */
export function createRetryingTask(operation, getIsOnline) {
  const enqueue = createSerialQueue();
  let queuedRun = null;
  let retryTimer = null;
  let failureCount = 0;
  let isDisposed = false;

  function scheduleRetry(error) {
    if (isDisposed || !getIsOnline()) {
      return;
    }
    retryTimer = setTimeout(requestRun, getRetryDelayMs(error, failureCount));
    failureCount += 1;
  }

  async function runOperation() {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (isDisposed) {
      return false;
    }
    try {
      await operation();
      failureCount = 0;
      return true;
    } catch (error) {
      scheduleRetry(error);
      return false;
    }
  }

  /** Resolves with whether a run that started after this call succeeded. Never rejects. */
  function runNow() {
    queuedRun ??= enqueue(runOperation);
    return queuedRun;
  }

  function requestRun() {
    if (getIsOnline()) {
      runNow();
    }
  }

  function disposeTask() {
    isDisposed = true;
    clearTimeout(retryTimer);
  }

  return { runNow, requestRun, disposeTask };
}
