import { compareStrings } from '../collections';

// Sorts after every clock time.
const UNKNOWN_CALL_SORT_KEY = '24:00';

/** Ascending comparator by date, then call time. An unknown call time sorts last. */
export function compareCalls(first, second) {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(
      first.callTime ?? UNKNOWN_CALL_SORT_KEY,
      second.callTime ?? UNKNOWN_CALL_SORT_KEY,
    )
  );
}

/** Ascending comparator by call, then id, so that every device sorts shoots in the same order. */
export function compareShoots(first, second) {
  return compareCalls(first, second) || compareStrings(first.id, second.id);
}

/** Ascending comparator for Days, in the order of `compareShoots`. */
export function compareDays(first, second) {
  return compareShoots(first.shoot, second.shoot);
}
