import { MAX_FIELD_TIME_COUNT } from '../domain/limits';

/**
 * @typedef {Record<string, string>} FieldTimes A record's `changedAtByField`: when each value was
 *   last entered, by the keys of ./fieldValues. A record that was never edited stores `{}`.
 */

/** The key of the time of all values without their own: the creation, or the last format 2 save. */
export const INITIAL_KEY = '*';

/** The key of the time at which the actor restored or recreated a deleted record. */
export const RESTORED_KEY = 'deletedAt';

/** Returns the FieldTimes of a stored version, with INITIAL_KEY. */
export function getFieldTimes({ updatedAt, changedAtByField }) {
  return { [INITIAL_KEY]: updatedAt, ...changedAtByField };
}

function listNewestFirst({ [INITIAL_KEY]: _initialTime, ...times }) {
  return Object.entries(times).sort(
    ([, first], [, second]) => Date.parse(second) - Date.parse(first),
  );
}

/** Returns `times` with the `[key, instant]` pairs set. Past the limit, the oldest are dropped. */
export function setFieldTimes(times, pairs) {
  const newestPairs = listNewestFirst({ ...times, ...Object.fromEntries(pairs) });
  return {
    [INITIAL_KEY]: times[INITIAL_KEY],
    ...Object.fromEntries(newestPairs.slice(0, MAX_FIELD_TIME_COUNT - 1)),
  };
}

/**
 * Returns true if `times` has a later entry of `key` than `otherTimes`. An edited value is later
 * than one that has no time of its own, unless the limit may have dropped that time.
 */
export function isEnteredLater(key, times, otherTimes) {
  if (key in otherTimes) {
    return key in times && times[key] > otherTimes[key];
  }
  if (!(key in times)) {
    return times[INITIAL_KEY] > otherTimes[INITIAL_KEY];
  }
  const isFull = Object.keys(otherTimes).length === MAX_FIELD_TIME_COUNT;
  return !isFull || times[key] > listNewestFirst(otherTimes).at(-1)[1];
}
