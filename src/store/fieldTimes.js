import { MAX_FIELD_TIME_COUNT } from '../domain/limits';

/**
 * @typedef {Record<string, string>} FieldTimes A record's `changedAtByField`: the ISO instant at
 *   which the actor last changed each value, by ValueKey (see fieldValues.js). A record that was
 *   never edited stores `{}`. Saving a shoot's child sets a time under the child's collection.
 *
 * @typedef {[key: string, changedAt: string]} KeyTime One item of a FieldTimes.
 */

/** The key of the time of every value without its own: the creation, or the last format 2 save. */
export const INITIAL_TIME_KEY = '*';

/** The key of the time at which the actor restored or recreated a deleted record. */
export const RESTORE_TIME_KEY = 'deletedAt';

/** Returns the FieldTimes of `record`. The initial time defaults to its `updatedAt`. */
export function getFieldTimes({ updatedAt, changedAtByField }) {
  return { [INITIAL_TIME_KEY]: updatedAt, ...changedAtByField };
}

/** Returns the KeyTimes of `times` without the initial time, newest first. */
function listNewestFirst({ [INITIAL_TIME_KEY]: _initialTime, ...times }) {
  return Object.entries(times).sort(
    ([, first], [, second]) => Date.parse(second) - Date.parse(first),
  );
}

/** Returns `times` with `keyTimes` set. Beyond MAX_FIELD_TIME_COUNT, the oldest are dropped. */
export function setFieldTimes(times, keyTimes) {
  const sortedKeyTimes = listNewestFirst({ ...times, ...Object.fromEntries(keyTimes) });
  return {
    [INITIAL_TIME_KEY]: times[INITIAL_TIME_KEY],
    ...Object.fromEntries(sortedKeyTimes.slice(0, MAX_FIELD_TIME_COUNT - 1)),
  };
}

/**
 * Returns true if the value `key` was changed later according to `times` than to `otherTimes`. A
 * value with a time of its own is later than one that has only the initial time.
 */
export function isChangedLater(key, times, otherTimes) {
  if (key in otherTimes) {
    return key in times && times[key] > otherTimes[key];
  }
  if (!(key in times)) {
    return times[INITIAL_TIME_KEY] > otherTimes[INITIAL_TIME_KEY];
  }
  if (Object.keys(otherTimes).length !== MAX_FIELD_TIME_COUNT) {
    return true;
  }
  // A full `otherTimes` may have dropped `key`, whose time was then at most its oldest one.
  const [, oldestTime] = listNewestFirst(otherTimes).at(-1);
  return times[key] > oldestTime;
}
