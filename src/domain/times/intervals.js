// An interval is `{ startMinute, endMinute }` and excludes its end.
import { sumBy } from '../collections';

export function countIntervalMinutes({ startMinute, endMinute }) {
  return endMinute - startMinute;
}

export function sumIntervalMinutes(intervals) {
  return sumBy(intervals, countIntervalMinutes);
}

/** Returns the non-empty part of each interval within the bounds, keeping its other fields. */
export function clipIntervals(intervals, startMinute, endMinute) {
  return intervals
    .map((interval) => ({
      ...interval,
      startMinute: Math.max(interval.startMinute, startMinute),
      endMinute: Math.min(interval.endMinute, endMinute),
    }))
    .filter((interval) => interval.endMinute > interval.startMinute);
}

/** Returns the intervals, empty ones included, around sorted `intervals` from 0 to `endMinute`. */
export function invertIntervals(intervals, endMinute) {
  const startMinutes = [0, ...intervals.map((interval) => interval.endMinute)];
  return startMinutes.map((startMinute, index) => ({
    startMinute,
    endMinute: intervals[index]?.startMinute ?? endMinute,
  }));
}
