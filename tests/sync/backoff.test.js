import { getBackoffDelayMs } from '../../src/sync/backoff';

test.each([
  { failureCount: 0, maxDelayMs: 1000 },
  { failureCount: 3, maxDelayMs: 8000 },
  { failureCount: 5000, maxDelayMs: 60_000 },
])(
  'getBackoffDelayMs lies in the upper half of $maxDelayMs ms after $failureCount failures',
  ({ failureCount, maxDelayMs }) => {
    const delayMs = getBackoffDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  },
);
