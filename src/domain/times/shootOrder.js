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
  // The same result as `compareCalls`, inlined because every edit sorts all shoots.
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return compareCalls(first, second) || compareStrings(first.id, second.id);
}

/** Ascending comparator for Days, in the order of `compareShoots`. */
export function compareDays(first, second) {
  return compareShoots(first.shoot, second.shoot);
}

/** Returns the number of `sortedDays` before `date`, by binary search. */
export function countDaysBefore(sortedDays, date) {
  let startIndex = 0;
  let endIndex = sortedDays.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    if (sortedDays[middleIndex].shoot.date < date) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

/** Returns the `sortedDays` from `firstDate` through `lastDate`. */
export function listDaysBetween(sortedDays, firstDate, lastDate) {
  const startIndex = countDaysBefore(sortedDays, firstDate);
  let endIndex = startIndex;
  while (endIndex < sortedDays.length && sortedDays[endIndex].shoot.date <= lastDate) {
    endIndex += 1;
  }
  return sortedDays.slice(startIndex, endIndex);
}

export function listDaysOnDate(sortedDays, date) {
  return listDaysBetween(sortedDays, date, date);
}
