/** The instant at which each test's fake clock starts. */
export const DEFAULT_NOW = '2027-01-19T12:00:00-08:00';

/** Runs the pending promise callbacks and the fake timers that are due. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
